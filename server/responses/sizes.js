// Answers can be long, up to 250 KB from 0.1.0, so they are measured before many are read at once.
import { inOrderAfter } from '../db/positions.js';

const PAGE_BYTES = 2 ** 20;
const STEP_BYTES = 4 * PAGE_BYTES;

export const selectSizes = (db) =>
  db
    .select('responses')
    .select((eb) => ['answeredAt', 'seq', eb.fn('octet_length', ['answers']).as('bytes')]);

/** How many of these sizes to read together, from the first: never none. */
export function countThatFit(sizes, room = PAGE_BYTES) {
  let total = 0;
  return Math.max(1, sizes.filter(({ bytes }) => (total += bytes) <= room).length);
}

/** A job's step through the responses in the order of `columns`, with as many rows as fit. */
export async function fitStep(db, columns, { position, size }) {
  const sizes = await inOrderAfter(selectSizes(db), columns, 'asc', position).limit(size).execute();
  const count = countThatFit(sizes, STEP_BYTES);
  return { position, size: count < sizes.length ? count : size };
}
