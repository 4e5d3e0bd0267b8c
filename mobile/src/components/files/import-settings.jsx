import { useState } from 'react';
import { View } from 'react-native';
import { ALL_COLUMNS } from '@domain/inputs/files';
import { containsKeywords } from '@domain/keywords';
import { oneLine, shorten } from '@domain/text';
import { SIDE_BY_SIDE } from '@/components/pickers/record-pickers';
import { Button, CardGroup, ListRow, Picker, Sheet, SwitchRow, Text } from '@/components/ui';
import { searchZones, zoneLabel, zoneOptions } from '@/utils/time-zones';

const FIELDS = [
  { field: 'score', label: 'Score' },
  { field: 'answeredAt', label: 'Date' },
  { field: 'comment', label: 'Comment', noneLabel: 'None' },
  { field: 'site', label: 'Site', noneLabel: 'None' },
];
const DATE_ORDERS = [
  { value: 'dmy', label: 'Day first', hint: '03/04/25 is 3 April 2025' },
  { value: 'mdy', label: 'Month first', hint: '03/04/25 is 4 March 2025' },
  { value: 'ymd', label: 'Year first', hint: '03/04/25 is 25 April 2003' },
];
const ENCODINGS = Object.entries({
  'UTF-8': 'Unicode',
  'windows-1252': 'Western',
  macintosh: 'Western, Mac',
  'windows-1250': 'Central European',
  'windows-1257': 'Baltic',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1254': 'Turkish',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
  'windows-874': 'Thai',
  'windows-1258': 'Vietnamese',
  Shift_JIS: 'Japanese',
  'EUC-KR': 'Korean',
  GB18030: 'Chinese, simplified',
  Big5: 'Chinese, traditional',
}).map(([value, label]) => ({ value, label, hint: value }));
const MANY_COLUMNS = 12;

// Questions that differ often do so only at the end.
const columnLabel = (name) =>
  name.length > 120
    ? oneLine(`${shorten(name, 70)} ${[...name].slice(-40).join('')}`)
    : oneLine(name);

function ColumnPicker({ columns, ...picker }) {
  const [search, setSearch] = useState('');
  const options = columns
    .filter((name) => containsKeywords(name, search))
    .map((name) => ({ value: name, label: columnLabel(name) }));
  const searching = columns.length > MANY_COLUMNS && { search, onSearch: setSearch };
  return <Picker options={options} className={SIDE_BY_SIDE} {...searching} {...picker} />;
}

function ZonePicker({ value, onChange }) {
  const [zones] = useState(zoneOptions);
  const [search, setSearch] = useState('');
  return (
    <Picker
      label="Time zone"
      hint="Used where the file’s times don’t give one."
      className={SIDE_BY_SIDE}
      value={value}
      valueLabel={zoneLabel(value)}
      options={searchZones(zones, search)}
      search={search}
      onSearch={setSearch}
      onChange={onChange}
    />
  );
}

/** The file is checked again only when the sheet closes, since that sends all of it. */
function OtherColumns({ columns, omit, onChange }) {
  const [choice, setChoice] = useState(null);
  const kept = omit.includes(ALL_COLUMNS) ? [] : columns.filter((name) => !omit.includes(name));
  const shown = choice ?? kept;
  const keep = (name, wanted) =>
    setChoice(columns.filter((one) => (one === name ? wanted : shown.includes(one))));

  function close() {
    setChoice(null);
    if (shown.join() === kept.join()) return;
    onChange(shown.length > 0 ? columns.filter((name) => !shown.includes(name)) : [ALL_COLUMNS]);
  }

  return (
    <>
      <ListRow
        icon="table-column"
        title="Other columns"
        subtitle={`${kept.length} of ${columns.length} kept as answers`}
        onPress={() => setChoice(kept)}
      />
      <Sheet
        title="Other columns"
        visible={choice !== null}
        onClose={close}
        footer={
          <>
            <Button
              className="flex-1"
              variant="secondary"
              label={shown.length > 0 ? 'Keep none' : 'Keep all'}
              onPress={() => setChoice(shown.length > 0 ? [] : columns)}
            />
            <Button className="flex-1" label="Done" onPress={close} />
          </>
        }
      >
        <Text tone="quiet" className="px-1">
          Managers can read what is kept. Leave out names, emails and IP addresses that you don’t
          need.
        </Text>
        <CardGroup>
          {columns.map((name) => (
            <SwitchRow
              key={name}
              label={columnLabel(name)}
              value={shown.includes(name)}
              onChange={(wanted) => keep(name, wanted)}
            />
          ))}
        </CardGroup>
      </Sheet>
    </>
  );
}

export function ImportSettings({ preview, settings, onChange }) {
  const { columns, otherColumns, needsDateOrder, needsEncoding, isUnicode } = preview;

  /** A column holds one thing, so whatever had it lets go. */
  function give(field, column) {
    const holder = FIELDS.find((other) => column && settings[other.field] === column);
    onChange({ ...(holder && { [holder.field]: null }), [field]: column });
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        {FIELDS.map(({ field, ...picker }) => (
          <ColumnPicker
            key={field}
            columns={columns}
            value={settings[field]}
            onChange={(column) => give(field, column)}
            {...picker}
          />
        ))}
        {(needsDateOrder || Boolean(settings.dateOrder)) && (
          <Picker
            label="Order of dates"
            className={SIDE_BY_SIDE}
            options={DATE_ORDERS}
            value={settings.dateOrder}
            error={settings.dateOrder ? undefined : 'Does the day or the month come first?'}
            onChange={(dateOrder) => onChange({ dateOrder })}
          />
        )}
        <ZonePicker
          value={settings.timeZone ?? preview.mapping.timeZone}
          onChange={(timeZone) => onChange({ timeZone })}
        />
        {!isUnicode && (
          <Picker
            label="Encoding"
            className={SIDE_BY_SIDE}
            options={ENCODINGS}
            value={settings.encoding}
            valueLabel={settings.encoding}
            error={needsEncoding ? 'Which script is the file in?' : undefined}
            onChange={(encoding) => onChange({ encoding })}
          />
        )}
      </View>
      {otherColumns.length > 0 && (
        <OtherColumns
          columns={otherColumns}
          omit={settings.omit ?? []}
          onChange={(omit) => onChange({ omit })}
        />
      )}
    </>
  );
}
