// Ticket numbers at a bit each. Every step of a job reads and rewrites its task, and as a JSON list
// 100,000 numbers take 590 KB, against 17 KB.

/** `numbers` are distinct and rising. */
export function packNumbers(numbers) {
  const [first = 0, last = 0] = [numbers[0], numbers.at(-1)];
  const bytes = Buffer.alloc(((last - first) >> 3) + 1);
  for (const number of numbers) bytes[(number - first) >> 3] |= 1 << ((number - first) & 7);
  return { count: numbers.length, first, last, bits: bytes.toString('base64') };
}

/** The first `wanted` numbers of the set that are above `after`. */
export function numbersAfter({ first, last, bits }, after, wanted) {
  const bytes = Buffer.from(bits, 'base64');
  const found = [];
  for (
    let at = Math.max(0, after + 1 - first);
    first + at <= last && found.length < wanted;
    at += 1
  ) {
    if (bytes[at >> 3] & (1 << (at & 7))) found.push(first + at);
  }
  return found;
}
