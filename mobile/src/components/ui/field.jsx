import { View } from 'react-native';
import { classes } from '@/theme';
import { Text } from './text';

export const fieldBox = ({ error, focused }) =>
  classes(
    'min-h-[50px] flex-row items-center gap-2.5 rounded-card border bg-card pl-3.5',
    error ? 'border-bad' : focused ? 'border-accent' : 'border-field-line',
  );

export const INPUT_TEXT =
  'min-w-0 flex-1 py-3 pr-3.5 font-regular text-[16px] text-ink web:outline-none';

/** The label above a control, and its error or hint below. */
export function Field({ label, hint, error, className, children }) {
  return (
    <View className={classes('gap-1.5', className)}>
      {Boolean(label) && (
        <Text variant="label" className="px-1">
          {label}
        </Text>
      )}
      {children}
      {Boolean(error || hint) && (
        <Text
          variant="detail"
          tone={error ? 'bad' : 'quiet'}
          role={error ? 'alert' : undefined}
          className="px-1"
        >
          {error || hint}
        </Text>
      )}
    </View>
  );
}
