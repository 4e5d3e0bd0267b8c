import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { IconButton } from './button';
import { Field } from './field';
import { SelectBox } from './select-box';

const dateOf = (day) => (day ? dayjs(day).toDate() : undefined);

/** Android's dialog goes back to its first day whenever `value` or `onChange` is a new one. */
function Calendar({ value, min, max, onChange }) {
  const [today] = useState(() => new Date());
  const latest = useRef(onChange);
  useEffect(() => {
    latest.current = onChange;
  });
  const report = useCallback((event, date) => latest.current(event, date), []);
  return (
    <DateTimePicker
      testID="calendar"
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={dateOf(value) ?? today}
      minimumDate={dateOf(min)}
      maximumDate={dateOf(max)}
      onChange={report}
    />
  );
}

/** `value`, `min` and `max` are YYYY-MM-DD. Clearing gives null. */
export function DateField({ label, value, onChange, min, max, error, className }) {
  const [open, setOpen] = useState(false);

  function choose(event, date) {
    setOpen(false);
    if (event.type === 'set') onChange(dayjs(date).format('YYYY-MM-DD'));
  }

  function toggle() {
    // The iOS calendar reports only a change, so the day it opens on must already be the value.
    if (!open && !value && Platform.OS === 'ios') onChange(max || dayjs().format('YYYY-MM-DD'));
    setOpen(!open);
  }

  return (
    <Field label={label} error={error} className={className}>
      <View className="flex-row items-center">
        <View className="flex-1">
          <SelectBox
            label={label}
            text={value ? dayjs(value).format('D MMM YYYY') : null}
            placeholder="Any day"
            icon="calendar-outline"
            error={error}
            onPress={toggle}
          />
        </View>
        {Boolean(value) && (
          <IconButton
            icon="close"
            label={`Clear ${label}`}
            tone="quiet"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {open && <Calendar value={value} min={min} max={max} onChange={choose} />}
    </Field>
  );
}
