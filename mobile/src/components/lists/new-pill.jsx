import { View } from 'react-native';
import { Button } from '@/components/ui';
import { classes } from '@/theme';

const ENDS = {
  top: { place: 'top-1', icon: 'arrow-up' },
  bottom: { place: 'bottom-2', icon: 'arrow-down' },
};

/** Floats over a list to say that something arrived at its other end. */
export function NewPill({ label, end = 'top', onPress }) {
  return (
    <View aria-live="polite" className={classes('absolute self-center', ENDS[end].place)}>
      <Button compact label={label} icon={ENDS[end].icon} onPress={onPress} />
    </View>
  );
}
