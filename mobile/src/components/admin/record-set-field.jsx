import { useState } from 'react';
import { View } from 'react-native';
import { Button, Chip } from '@/components/ui';

const BATCH = 30;

/** Several records, as `{ id, name }`: a picker that adds, and chips that remove. */
export function RecordSetField({ picker: Picker, value: records, onChange, ...pickerProps }) {
  const [shown, setShown] = useState(BATCH);
  const without = ({ id }) => records.filter((record) => record.id !== id);
  return (
    <View className="gap-1">
      <Picker
        {...pickerProps}
        value={null}
        onChange={(record) => onChange([record, ...without(record)])}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {records.slice(0, shown).map((record) => (
          <Chip
            key={record.id}
            selected
            label={record.name}
            aria-label={`Remove ${record.name}`}
            trailingIcon="close"
            onPress={() => onChange(without(record))}
          />
        ))}
        {records.length > shown && (
          <Button
            compact
            variant="plain"
            label={`${records.length - shown} more`}
            onPress={() => setShown(shown + BATCH)}
          />
        )}
      </View>
    </View>
  );
}
