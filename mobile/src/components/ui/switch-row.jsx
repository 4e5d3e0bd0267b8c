import { Switch, View } from 'react-native';
import { useColours } from '@/theme';
import { IconTile } from './icon';
import { Text } from './text';

export function Toggle({ label, value, onChange, disabled }) {
  const colours = useColours();
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={{ false: colours['field-line'], true: colours.primary }}
      thumbColor="white"
      activeThumbColor="white"
      className="web:h-6 web:w-11"
    />
  );
}

/** A row of a Card or CardGroup. */
export function SwitchRow({ icon, label, hint, ...toggle }) {
  return (
    <View className="min-h-16 flex-row items-center gap-3 px-3.5 py-3">
      {icon && <IconTile name={icon} />}
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{label}</Text>
        {Boolean(hint) && (
          <Text variant="detail" tone="quiet">
            {hint}
          </Text>
        )}
      </View>
      <Toggle label={label} {...toggle} />
    </View>
  );
}
