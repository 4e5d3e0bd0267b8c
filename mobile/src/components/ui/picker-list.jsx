import { useMemo } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeScope, useColours } from '@/theme';
import { IconButton } from './button';
import { Icon, Spinner } from './icon';
import { nameDialog } from './name-dialog';
import { Text } from './text';
import { SearchField } from './text-field';

/**
 * The list hangs from the top of the window, where a keyboard cannot cover its first rows. It is
 * placed absolutely, as on what the library takes for a tablet it gets only the room beside its field.
 */
function usePanelStyle() {
  const colours = useColours();
  const window = useWindowDimensions();
  return {
    position: 'absolute',
    left: 'auto',
    alignSelf: 'center',
    top: useSafeAreaInsets().top + 28,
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
        <Text variant={chosen ? 'strong' : 'body'} tone={chosen ? 'accent' : 'ink'}>
          {label}
        </Text>
        {Boolean(hint) && (
          <Text variant="detail" tone="quiet">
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

const ownHint = (option) => option.hint;

// Getters, so that a long list works out the hints of only the rows that it draws.
const rowOf = (option, hintOf, chosenValue) =>
  Object.defineProperties(
    { ...option },
    {
      hint: { get: () => hintOf(option) },
      // A phone's screen reader gets this one text from the library, and no role or state.
      spoken: {
        get: () =>
          [option.label, hintOf(option), option.value === chosenValue && 'selected']
            .filter(Boolean)
            .join(', '),
      },
    },
  );

/** A picker's list. `dropdown` is a ref whose `open()` shows it. */
export function PickerList({
  dropdown,
  label,
  value,
  onChange,
  options,
  hintOf = ownHint,
  noneLabel,
  search = '',
  onSearch,
  onEndReached,
  onOpen,
  loading = false,
  loadError,
  endNote,
}) {
  const colours = useColours();
  // The library writes to the rows it is given, so it gets copies.
  const rows = useMemo(() => {
    const none =
      noneLabel && !search ? [rowOf({ value: null, label: noneLabel }, ownHint, value)] : [];
    return [...none, ...options.map((option) => rowOf(option, hintOf, value))];
  }, [options, hintOf, noneLabel, search, value]);

  return (
    // The library's own button has no role for a screen reader, so ours opens the list instead.
    // It stays shut if it measures under 1 wide, which 1 px can after rounding to a phone's pixels.
    <View aria-hidden className="absolute h-1 w-1 opacity-0 web:invisible">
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
        itemAccessibilityLabelField="spoken"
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
          onScrollBeginDrag: () => Keyboard.dismiss(),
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
}
