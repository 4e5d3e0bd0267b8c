// Hermes has no list of zones, and Intl's has no countries or cities to search by.
import ZONES from '@vvo/tzdb/raw-time-zones.json';
import { clockAt, isTimeZone } from '@domain/calendar';
import { fold, keywordsOf } from '@domain/keywords';

const UTC = { name: 'UTC', countryName: 'Coordinated Universal Time' };

/** "America/New York" */
export const zoneLabel = (name) => name.replaceAll('_', ' ');

/** "14:05 now", unless this device lacks the zone. */
export const timeThere = (name) => (isTimeZone(name) ? `${clockAt(Date.now(), name)} now` : null);

const searchable = (...names) => fold(zoneLabel(names.flat().join(' ')));

function optionOf({ name, countryName, ...zone }) {
  const places = searchable(name, countryName, zone.mainCities, zone.group);
  const times = searchable(zone.alternativeName, zone.abbreviation, zone.dstAbbreviation);
  return { value: name, label: zoneLabel(name), countryName, places, text: `${places} ${times}` };
}

export const zoneOptions = () =>
  [UTC, ...ZONES].map(optionOf).sort((a, b) => (a.label < b.label ? -1 : 1));

/** Places named in full come first: India before Indiana, and before others on India's time. */
export function searchZones(options, search) {
  const keywords = keywordsOf(zoneLabel(search));
  const isExact = ({ places }) => keywords.every((word) => places.split(/[ /]/).includes(word));
  const found = options.filter(({ text }) => keywords.every((word) => text.includes(word)));
  return [...found.filter(isExact), ...found.filter((option) => !isExact(option))];
}
