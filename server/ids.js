import { customAlphabet } from 'nanoid';

const random = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz');

export const newId = (prefix, length = 12) => `${prefix}_${random(length)}`;

/** For the large tables: ids that rise with time keep each insert at the end of the index. */
export const newRisingId = (prefix, now) =>
  `${prefix}_${Math.floor(now).toString(36)}${random(10)}`;

/** A code to read out or retype, so it has no 0, O, 1, I or L. */
export const newCode = customAlphabet('23456789ABCDEFGHJKMNPQRSTUVWXYZ', 8);
