import { fold } from './keywords.js';
import { oneLine } from './text.js';

/** Two names with the same key read as one. */
export const nameKeyOf = (name) => oneLine(fold(name));

/** In byte order these put Floor 2 before Floor 10, as each number is led by its length. */
export const sortKeyOf = (name) =>
  nameKeyOf(name).replace(
    /0*(\d+)/g,
    (_, digits) => String(digits.length).padStart(2, '0') + digits,
  );
