// Answers can be long, up to 250 KB from 0.1.0, so they are measured before many are read at once.
import { LIMITS } from '../../domain/limits.js';
import { inOrderAfter } from '../db/positions.js';

const PAGE_BYTES = 2 ** 20;
const SHORT_BYTES = Math.floor(PAGE_BYTES / LIMITS.page);
const STEP_BYTES = 4 * PAGE_BYTES;

const bytesOf = (eb) => eb.fn('octet_length', ['answers']);

/** The answers' size as `bytes`, and `answers` only if a page full of such would fit. */
export const answersIfShort = (eb) => [
  bytesOf(eb).as('bytes'),
  eb
    .case()
    .when(bytesOf(eb), '<=', eb.lit(SHORT_BYTES))
    .then(eb.ref('answers'))
    .end()
    .as('answers'),
];

/** How many of these sizes to read together, from the first: never none. */
export function countThatFit(sizes, room = PAGE_BYTES) {
  let total = 0;
  return Math.max(1, sizes.filter(({ bytes }) => (total += bytes) <= room).length);
}

/** A job's step through the responses in the order of `columns`, with as many rows as fit. */
export async function fitStep(db, columns, { position, size }) {
  const measuring = db.select('responses').select((eb) => bytesOf(eb).as('bytes'));
  const sizes = await inOrderAfter(measuring, columns, 'asc', position).limit(size).execute();
  const count = countThatFit(sizes, STEP_BYTES);
  return { position, size: count < sizes.length ? count : size };
}
