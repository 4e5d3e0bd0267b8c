// After an alert with no ticket is posted, those of the same rule and site wait out a minute.
import { wakeSender } from '../outbox/entries.js';
import { removeWhere, rowWith, updateWhere } from './queries.js';

const HOLD_MS = 60_000;

export async function beginHold(tx, platform, topic) {
  const hold = { platform, topic, endsAt: tx.now + HOLD_MS };
  await tx.insert('chat_holds', [hold], (clash) => clash.doNothing());
  await updateWhere(tx, 'chat_outbox', { platform, topic }, { kind: 'more_alerts', held: 1 });
}

export async function endHold(tx, { platform, topic }) {
  await removeWhere(tx, 'chat_holds', { platform, topic });
  await updateWhere(tx, 'chat_outbox', { platform, topic }, { held: 0 });
  const waiting = await rowWith(tx, 'chat_outbox', { platform, topic });
  if (waiting) wakeSender(tx, waiting);
}
