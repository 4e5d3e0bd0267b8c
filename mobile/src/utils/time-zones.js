// Hermes has no list of zones, and Intl's has no countries or cities to search by.
import ZONES from '@vvo/tzdb/raw-time-zones.json';
import { clockAt, isTimeZone } from '@domain/calendar';
import { fold, keywordsOf } from '@domain/keywords';

const UTC = { name: 'UTC', countryName: 'Coordinated Universal Time' };

/** "America/New York" */
export const zoneLabel = (name) => name.replaceAll('_', ' ');

/** "14:05 now", unless this device lacks the zone. */
export const timeThere = (name) => (isTimeZone(name) ? `${clockAt(Date.now(), name)} now` : null);

function optionOf({
  name,
  countryName,
  alternativeName,
  abbreviation,
  dstAbbreviation,
  mainCities,
  group,
}) {
  const known = [
    name,
    countryName,
    alternativeName,
    abbreviation,
    dstAbbreviation,
    mainCities,
    group,
  ];
  const text = fold(zoneLabel(known.flat().join(' ')));
  return { value: name, label: zoneLabel(name), countryName, text };
}

export const zoneOptions = () =>
  [UTC, ...ZONES].map(optionOf).sort((a, b) => (a.label < b.label ? -1 : 1));

/** Whole words come first, so that "India" gives India before Indiana and the Indian Ocean. */
export function searchZones(options, search) {
  const keywords = keywordsOf(zoneLabel(search));
  const isExact = ({ text }) => keywords.every((word) => text.split(/[ /]/).includes(word));
  const found = options.filter(({ text }) => keywords.every((word) => text.includes(word)));
  return [...found.filter(isExact), ...found.filter((option) => !isExact(option))];
}
