import { useRef } from 'react';
import { View } from 'react-native';
import { Chip } from './chip';
import { Field } from './field';
import { PickerList } from './picker-list';
import { SelectBox } from './select-box';

/**
 * Chooses one of `options` (`{ value, label, hint }`). It filters nothing itself: the caller answers
 * `onSearch` and `onEndReached` with new options. `noneLabel` adds a first option that gives null.
 * `hintOf(option)` is for hints that cost too much to work out for every option.
 */
export function Picker({
  label,
  value = null,
  valueLabel,
  options,
  noneLabel,
  placeholder = noneLabel ?? 'Choose',
  icon,
  chip = false,
  hint,
  error,
  className,
  ...listProps
}) {
  const dropdown = useRef(null);
  const text =
    value === null
      ? null
      : (options.find((option) => option.value === value)?.label ?? valueLabel ?? '…');
  const open = () => dropdown.current.open();

  const list = (
    <PickerList
      dropdown={dropdown}
      label={label}
      value={value}
      options={options}
      noneLabel={noneLabel}
      {...listProps}
    />
  );

  return chip ? (
    <View className={className}>
      <Chip
        aria-label={`${label}: ${text ?? placeholder}`}
        label={text ?? placeholder}
        icon={icon}
        trailingIcon="chevron-down"
        selected={value !== null}
        onPress={open}
      />
      {list}
    </View>
  ) : (
    <Field label={label} hint={hint} error={error} className={className}>
      <SelectBox
        label={label}
        text={text}
        placeholder={placeholder}
        icon={icon}
        error={error}
        onPress={open}
      />
      {list}
    </Field>
  );
}
