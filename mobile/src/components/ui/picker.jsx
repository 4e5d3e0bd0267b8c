import { useMemo, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeScope, useColours } from '@/theme';
import { IconButton } from './button';
import { Chip } from './chip';
import { Field } from './field';
import { Icon, Spinner } from './icon';
import { nameDialog } from './name-dialog';
import { SelectBox } from './select-box';
import { Text } from './text';
import { SearchField } from './text-field';

/** The list hangs from the top of the window, where a keyboard cannot cover its first rows. */
function usePanelStyle() {
  const colours = useColours();
  const window = useWindowDimensions();
  return {
    left: 0,
    alignSelf: 'center',
    marginTop: useSafeAreaInsets().top + 28,
    marginBottom: 'auto',
    width: Math.min(window.width - 32, 440),
    maxHeight: window.height * 0.6,
    overflow: 'hidden',
    borderRadius: 20,
    borderColor: colours.line,
    backgroundColor: colours.card,
  };
}

function Option({ label, hint, chosen }) {
  return (
    <ThemeScope
      role="radio"
      aria-checked={chosen}
      className="min-h-12 flex-row items-center gap-3 px-5 py-2.5"
    >
      <View className="flex-1">
        <Text
          variant={chosen ? 'strong' : 'body'}
          tone={chosen ? 'accent' : 'ink'}
          numberOfLines={2}
        >
          {label}
        </Text>
        {Boolean(hint) && (
          <Text variant="detail" tone="quiet" numberOfLines={1}>
            {hint}
          </Text>
        )}
      </View>
      {chosen && <Icon name="check" tone="accent" />}
    </ThemeScope>
  );
}

function ListEnd({ loading, loadError, empty, endNote }) {
  const words = loadError?.message ?? (empty ? 'Nothing found' : endNote);
  return (
    <ThemeScope className="items-center px-5 pb-2">
      {loading ? (
        <Spinner className="py-3" />
      ) : (
        words && (
          <Text variant="detail" tone={loadError ? 'bad' : 'quiet'} className="py-3">
            {words}
          </Text>
        )
      )}
    </ThemeScope>
  );
}

/**
 * Chooses one of `options` (`{ value, label, hint }`). It filters nothing itself: the caller answers
 * `onSearch` and `onEndReached` with new options. `noneLabel` adds a first option that gives null.
 */
export function Picker({
  label,
  value = null,
  valueLabel,
  onChange,
  options,
  noneLabel,
  placeholder = noneLabel ?? 'Choose',
  icon,
  chip = false,
  search = '',
  onSearch,
  onEndReached,
  onOpen,
  loading = false,
  loadError,
  endNote,
  hint,
  error,
  className,
}) {
  const colours = useColours();
  const dropdown = useRef(null);
  // The library writes to the rows it is given, so it gets copies.
  const rows = useMemo(
    () => [
      ...(noneLabel && !search ? [{ value: null, label: noneLabel }] : []),
      ...options.map((option) => ({ ...option })),
    ],
    [options, noneLabel, search],
  );
  const text =
    value === null
      ? null
      : (options.find((option) => option.value === value)?.label ?? valueLabel ?? '…');
  const open = () => dropdown.current.open();

  const list = (
    // The library's own button has no role for a screen reader, so ours opens the list instead.
    // It stays shut if it measures under 1 wide, which 1 px can after rounding to a phone's pixels.
    <View aria-hidden className="absolute h-1 w-1 opacity-0 web:invisible web:fixed web:top-0">
      <Dropdown
        ref={dropdown}
        mode="modal"
        inverted={false}
        data={rows}
        labelField="label"
        valueField="value"
        value={value}
        autoScroll={false}
        accessibilityLabel={label}
        containerStyle={usePanelStyle()}
        backgroundColor={colours.scrim}
        activeColor={colours['accent-tint']}
        onFocus={onOpen}
        onBlur={() => onSearch?.('')}
        onChange={(row) => onChange(row.value, row)}
        search
        renderInputSearch={() => (
          <ThemeScope ref={nameDialog(label)} className="pb-2 pt-1.5">
            <View className="flex-row items-center pl-5 pr-1.5">
              <Text variant="heading" role="heading" aria-level={2} className="flex-1">
                {label}
              </Text>
              <IconButton
                icon="close"
                label="Close list"
                tone="quiet"
                onPress={() => dropdown.current.close()}
              />
            </View>
            {onSearch && (
              <SearchField label="Search" value={search} onChangeText={onSearch} className="px-3" />
            )}
          </ThemeScope>
        )}
        renderItem={(row) => (
          <Option label={row.label} hint={row.hint} chosen={row.value === value} />
        )}
        flatListProps={{
          role: 'group',
          accessibilityLabel: label,
          onEndReached,
          onEndReachedThreshold: 1,
          ListFooterComponent: (
            <ListEnd
              loading={loading}
              loadError={loadError}
              empty={options.length === 0}
              endNote={endNote}
            />
          ),
        }}
      />
    </View>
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
