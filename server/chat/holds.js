// After an alert with no ticket is posted, those of the same rule and site wait out a minute.
import { removeWhere, rowWith, updateWhere } from '../db/by-values.js';
import { unindexedNumber, withEqual } from '../db/filters.js';
import { overwriting } from '../db/rows.js';
import { wakeSender } from '../outbox/entries.js';

const HOLD_MS = 60_000;

/** Narrows a query of the outbox to the alerts that an attempt's post counts. */
export const countedBy = (query, platform, { topic, throughSeq }) =>
  withEqual(query, { platform, topic }).where(unindexedNumber('seq'), '<=', throughSeq);

export async function beginHold(tx, platform, topic) {
  const hold = { platform, topic, endsAt: tx.now + HOLD_MS };
  await tx.insert('chat_holds', [hold], overwriting(['endsAt'], 'platform', 'topic'));
  await updateWhere(tx, 'chat_outbox', { platform, topic }, { kind: 'more_alerts', held: 1 });
}

/** Unless it has begun again since it was read. */
export async function endHold(tx, { platform, topic, endsAt }) {
  if (!(await rowWith(tx, 'chat_holds', { platform, topic, endsAt }))) return;
  await removeWhere(tx, 'chat_holds', { platform, topic });
  await updateWhere(tx, 'chat_outbox', { platform, topic }, { held: 0 });
  const waiting = await rowWith(tx, 'chat_outbox', { platform, topic });
  if (waiting) wakeSender(tx, waiting);
}
