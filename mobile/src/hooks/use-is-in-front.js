import { useNavigation } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';

/** Like useIsFocused, but renders after the screens have switched, so the switch is not held up. */
export function useIsInFront() {
  const navigation = useNavigation();
  const [isInFront, setInFront] = useState(() => navigation.isFocused());
  useEffect(() => {
    const check = () => startTransition(() => setInFront(navigation.isFocused()));
    check();
    const stops = ['focus', 'blur'].map((event) => navigation.addListener(event, check));
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
  return isInFront;
}
