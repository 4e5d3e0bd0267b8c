// After an alert with no ticket is posted, those of the same rule and site wait out a minute.
import { overwriting } from '../db/rows.js';
import { wakeSender } from '../outbox/entries.js';
import { matching, removeWhere, rowWith, updateWhere } from './queries.js';

const HOLD_MS = 60_000;

/** The sum keeps the planner on the topic's index. */
export const seqOfEntry = (eb) => eb('seq', '+', eb.lit(0));

/** Narrows a query of the outbox to the alerts that an attempt's post counts. */
export const countedBy = (query, platform, { topic, throughSeq }) =>
  matching(query, { platform, topic }).where(seqOfEntry, '<=', throughSeq);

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
