import { View } from 'react-native';
import { CardGroup } from './card';
import { Icon } from './icon';
import { ListRow } from './list-row';

/** One of a few choices that each need a line of explanation: `{ value, label, hint, icon }`. */
export function ChoiceList({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label}>
      <CardGroup>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <ListRow
              key={option.value}
              bare
              role="radio"
              aria-checked={chosen}
              icon={option.icon}
              tone={chosen ? 'accent' : 'quiet'}
              title={option.label}
              subtitle={option.hint}
              onPress={() => onChange(option.value)}
              trailing={
                <Icon
                  name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
                  size={22}
                  tone={chosen ? 'accent' : 'quiet'}
                />
              }
            />
          );
        })}
      </CardGroup>
    </View>
  );
}
