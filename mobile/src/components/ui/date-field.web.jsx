import { View } from 'react-native';
import { useScheme } from '@/theme';
import { Field, fieldBox, INPUT_TEXT } from './field';

export function DateField({ label, value, onChange, min, max, error, className }) {
  return (
    <Field label={label} error={error} className={className}>
      <View className={`${fieldBox({ error })} focus-within:border-accent`}>
        <input
          type="date"
          aria-label={label}
          value={value ?? ''}
          min={min ?? undefined}
          max={max ?? undefined}
          onChange={(event) => onChange(event.target.value || null)}
          className={`${INPUT_TEXT} bg-transparent`}
          style={{ colorScheme: useScheme() }}
        />
      </View>
    </Field>
  );
}
