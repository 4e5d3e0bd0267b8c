import { View } from 'react-native';
import { classes } from '@/theme';
import { Text } from './text';
import { Touchable } from './touchable';

const LOOKS = {
  page: { track: 'bg-quiet-tint', thumb: 'bg-primary', on: 'white', off: 'quiet' },
  gradient: { track: 'bg-deep', thumb: 'bg-white', on: 'primary', off: 'white' },
};

/** One of a few choices. `options` are `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange, on = 'page' }) {
  const look = LOOKS[on];
  // Four labels fit a small phone only if each is as wide as its words need.
  const isTight = options.length > 3;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={classes('flex-row rounded-full', isTight && 'px-1', look.track)}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={classes('min-h-11 p-1', isTight ? '-mx-1 flex-auto' : 'flex-1')}
          >
            <View
              // Android flattens a view with no colour, and forgets its radius when it gains one.
              collapsable={false}
              className={classes(
                'grow items-center justify-center rounded-full px-1',
                chosen && look.thumb,
              )}
            >
              <Text variant="label" tone={chosen ? look.on : look.off} className="text-center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
