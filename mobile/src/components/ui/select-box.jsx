import { View } from 'react-native';
import { fieldBox } from './field';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** Looks like a text field, and opens a list or a calendar. */
export function SelectBox({ label, text, placeholder, icon, error, ...props }) {
  return (
    <Touchable
      aria-label={`${label}: ${text ?? placeholder}`}
      className={fieldBox({ error })}
      {...props}
    >
      {icon && <Icon name={icon} />}
      <Text tone={text ? 'ink' : 'quiet'} className="mr-auto shrink py-2">
        {text ?? placeholder}
      </Text>
      <View className="pr-3">
        <Icon name="chevron-down" />
      </View>
    </Touchable>
  );
}
