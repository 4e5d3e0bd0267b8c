import { Switch } from 'react-native';
import { useColours } from '@/theme';

export function Toggle({ label, value, onChange }) {
  const colours = useColours();
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colours['field-line'], true: colours.primary }}
      thumbColor="white"
    />
  );
}
