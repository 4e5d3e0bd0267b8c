import { View } from 'react-native';
import { classes, TONES } from '@/theme';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** A fact in a pill. It cannot be tapped. */
export function Badge({ label, icon, tone = 'quiet', className }) {
  return (
    <View
      className={classes(
        'max-w-full shrink flex-row items-center gap-1 rounded-[14px] px-2.5 py-1',
        TONES[tone].tint,
        className,
      )}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="caption" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** A pill to tap, drawn 36 px high inside a 44 px target. */
export function Chip({ label, icon, trailingIcon, selected = false, className, ...props }) {
  const tone = selected ? 'accent' : 'ink';
  return (
    <Touchable className={classes('min-h-11 max-w-full justify-center py-1', className)} {...props}>
      <View
        className={classes(
          'min-h-9 flex-row items-center gap-1.5 rounded-[18px] border px-3 py-1.5',
          selected ? 'border-accent bg-accent-tint' : 'border-line bg-card',
        )}
      >
        {icon && <Icon name={icon} size={16} tone={selected ? 'accent' : 'quiet'} />}
        {/* On a phone, text that grows would stretch the chip across its whole row. */}
        <Text variant="label" tone={tone} className="mr-auto shrink">
          {label}
        </Text>
        {trailingIcon && (
          <Icon name={trailingIcon} size={16} tone={selected ? 'accent' : 'quiet'} />
        )}
      </View>
    </Touchable>
  );
}
