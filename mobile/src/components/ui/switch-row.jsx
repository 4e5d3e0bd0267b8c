import { View } from 'react-native';
import { IconTile } from './icon';
import { Text } from './text';
import { Toggle } from './toggle';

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
