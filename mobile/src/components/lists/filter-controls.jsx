import { useState } from 'react';
import { View } from 'react-native';
import { Button, Chip, Sheet } from '@/components/ui';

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

/** `chips` are `{ label, without }`, where `without` is the change that takes that filter off. */
export function FilterChips({ chips, onChange, onClear }) {
  if (chips.length === 0) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 px-4 pb-1">
      {chips.map(({ label, without }) => (
        <Chip
          key={Object.keys(without)[0]}
          selected
          label={label}
          aria-label={`Remove filter: ${label}`}
          trailingIcon="close"
          onPress={() => onChange(without)}
        />
      ))}
      <Button compact variant="plain" label="Clear all" className="-mx-2" onPress={onClear} />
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
