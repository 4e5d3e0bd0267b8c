// What makes a write with a requestId safe to repeat.
import { digest } from '../digest.js';
import { Problem } from '../problems.js';
import { rowsWhereIn } from './rows.js';

const withSortedKeys = (_key, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

/**
 * `ownerId` is the survey or member whose ids must not clash. Without `content` nothing is kept of
 * what was sent, and the id alone makes a repeat.
 */
export const describeRequest = (ownerId, requestId, content) => ({
  requestKey: `${ownerId}:${requestId}`,
  fingerprint: content ? digest(JSON.stringify(content, withSortedKeys)).slice(0, 22) : '',
});

/** Loads what is known of these requests. Call `save` before the transaction ends. */
export async function openRequestLog(tx, requests) {
  const keys = requests.map((request) => request.requestKey);
  const rows = await rowsWhereIn(tx.select('requests').selectAll(), 'requestKey', keys);
  const known = new Map(rows.map((row) => [row.requestKey, row]));
  const added = [];

  return {
    /** The id of the record that this request wrote before, if it is a repeat. */
    earlierRecordId({ requestKey, fingerprint }) {
      const earlier = known.get(requestKey);
      if (!earlier || !fingerprint || earlier.fingerprint === fingerprint) return earlier?.recordId;
      throw new Problem('request_reused', 'This requestId was already used with different content');
    },
    remember(request, recordId) {
      added.push({ ...request, recordId });
      known.set(request.requestKey, added.at(-1));
    },
    save: () => tx.insert('requests', added),
  };
}
