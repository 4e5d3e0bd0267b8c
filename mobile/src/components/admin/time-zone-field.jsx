import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { newTimeZone } from '@domain/inputs/accounts';
import { Chip, Picker } from '@/components/ui';
import { deviceTimeZone } from '@/utils/dates';
import { searchZones, timeThere, zoneLabel, zoneOptions } from '@/utils/time-zones';

const inOneLine = (...parts) => parts.filter(Boolean).join(' · ');

export function TimeZoneField({ value, onChange, error }) {
  const [zones] = useState(zoneOptions);
  const [search, setSearch] = useState('');
  const options = useMemo(() => searchZones(zones, search), [zones, search]);
  const deviceZone = newTimeZone.safeParse(deviceTimeZone()).data;
  const time = timeThere(value);
  return (
    <View className="gap-2">
      <Picker
        label="Time zone"
        icon="earth"
        hint={`${time ? `It is ${time}. ` : ''}The zone decides where each day starts, so changing it moves every figure.`}
        value={value}
        valueLabel={zoneLabel(value)}
        onChange={onChange}
        options={options}
        hintOf={(option) => inOneLine(timeThere(option.value), option.countryName)}
        search={search}
        onSearch={setSearch}
        error={error}
      />
      {Boolean(deviceZone) && deviceZone !== value && (
        <Chip
          icon="cellphone"
          label={`Use this device’s: ${zoneLabel(deviceZone)}`}
          className="self-start"
          onPress={() => onChange(deviceZone)}
        />
      )}
    </View>
  );
}
