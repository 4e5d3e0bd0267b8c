import { useState } from 'react';
import { View } from 'react-native';
import { Button, Chip, Sheet, Text, Toggle } from '@/components/ui';

export function FilterButton({ count, onPress }) {
  return (
    <Button
      compact
      className="mr-2"
      icon="tune-variant"
      variant={count > 0 ? 'primary' : 'secondary'}
      label={count > 0 ? `Filters (${count})` : 'Filters'}
      onPress={onPress}
    />
  );
}

const fieldOf = ({ without }) => Object.keys(without)[0];

/**
 * `chips` are the filters that are on, as `{ label, without }`, where `without` is the change that
 * takes one off. `shortcuts` put one on in a tap: `{ label, icon, field, value }`. Each gives way to
 * its field's chip, in the same place.
 */
export function FilterChips({ chips, shortcuts = [], onChange, onClear, children }) {
  const shown = new Map();
  for (const { label, icon, field, value } of shortcuts) {
    const onPress = () => onChange({ [field]: value });
    shown.set(field, { label, icon, 'aria-label': `Add filter: ${label}`, onPress });
  }
  for (const chip of chips) {
    shown.set(fieldOf(chip), {
      selected: true,
      label: chip.label,
      'aria-label': `Remove filter: ${chip.label}`,
      trailingIcon: 'close',
      onPress: () => onChange(chip.without),
    });
  }
  if (shown.size === 0) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 px-4 pb-1">
      {[...shown].map(([field, props]) => (
        <Chip key={field} {...props} />
      ))}
      {chips.length > 0 && (
        <Button compact variant="plain" label="Clear all" className="-mx-2" onPress={onClear} />
      )}
      {children}
    </View>
  );
}

export function FilterSwitch({ label, value, onChange }) {
  return (
    <View className="min-h-11 flex-row items-center gap-3 px-1">
      <Text className="flex-1">{label}</Text>
      <Toggle label={label} value={Boolean(value)} onChange={onChange} />
    </View>
  );
}

/**
 * Edits a copy of `filter`, which applies only on "Show results". `children` is called with the
 * copy, a function that changes it, and what `problemsOf` finds wrong with it, by field.
 */
export function FilterSheet({ visible, filter, blank, problemsOf, onApply, onClose, children }) {
  const [changes, setChanges] = useState({});
  // A sheet that has never been opened adds nothing to the cost of its screen.
  const [wasOpened, setOpened] = useState(visible);
  if (visible && !wasOpened) setOpened(true);
  if (!wasOpened) return null;

  const draft = { ...filter, ...changes };
  const problems = problemsOf?.(draft) ?? {};

  function close() {
    setChanges({});
    onClose();
  }

  function apply() {
    onApply(draft);
    close();
  }

  return (
    <Sheet
      title="Filters"
      visible={visible}
      onClose={close}
      footer={
        <>
          <Button variant="secondary" label="Reset" onPress={() => setChanges(blank)} />
          <Button
            className="flex-1"
            label="Show results"
            disabled={Object.values(problems).some(Boolean)}
            onPress={apply}
          />
        </>
      }
    >
      {children(draft, (change) => setChanges((made) => ({ ...made, ...change })), problems)}
    </Sheet>
  );
}
