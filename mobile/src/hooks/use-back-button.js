import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { useIsInFront } from '@/hooks/use-is-in-front';

/** While there is an `onBack` and the screen is in front, Android's Back calls it and stays here. */
export function useBackButton(onBack) {
  const isInFront = useIsInFront();
  useEffect(() => {
    if (!onBack || !isInFront) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack, isInFront]);
}
