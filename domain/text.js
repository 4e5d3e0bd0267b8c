const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Text as typed, less what no database can hold: NUL and half of a surrogate pair. */
export const storable = (text) =>
  text.replaceAll('\0', '').replace(SURROGATES, (found) => (found.length === 2 ? found : '\ufffd'));

export const lengthOf = (text) => text.replace(SURROGATES, '.').length;

export const isBlank = (text) => text.trim() === '';

/** At most `max` code points, ending in an ellipsis if anything was cut. */
export function shorten(text, max) {
  if (lengthOf(text) <= max) return text;
  return `${[...text].slice(0, max - 1).join('')}…`;
}

export const oneLine = (text) => text.trim().replace(/\s+/g, ' ');

export const plural = (count, noun) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

/** A count that stops at `limit`, such as 99+. */
export const cappedCount = (count, limit) => (count < limit ? String(count) : `${limit - 1}+`);
