import { queueForChat } from '../chat/outbox.js';
import { newRisingId } from '../ids.js';
import { selectEvents, toEvent } from './timeline.js';

/**
 * Every ticket change passes through here, whether from the app, a rule or chat.
 * An entry is `{ ticket, kind, text?, from?, to? }` with `ticket` as it is after the change.
 * `author` is `{ userId, requestId? }`, `{ source, chatAuthor }`, or `{}` for a rule.
 */
export async function recordEvents(tx, entries, author) {
  const rows = entries.map(({ ticket, kind, text = null, from = null, to = null }) => ({
    id: newRisingId('e', tx.now),
    seq: tx.next('lastEventSeq'),
    ticketId: ticket.id,
    kind,
    authorId: author.userId ?? null,
    chatAuthor: author.chatAuthor ?? null,
    source: author.source ?? 'app',
    requestId: author.requestId ?? null,
    text,
    from,
    to,
    at: tx.now,
  }));
  await tx.insert('ticket_events', rows);
  await queueForChat(tx, rows);

  const events = (await withNames(tx, rows)).map(toEvent);
  for (const [index, event] of events.entries()) {
    tx.announce('event:new', event, [entries[index].ticket.assigneeId]);
  }
  return events;
}

function withNames(tx, rows) {
  if (!rows.some((row) => row.authorId || row.from || row.to)) return rows;
  const ids = rows.map((row) => row.id);
  return selectEvents(tx).where('id', 'in', ids).orderBy('seq').execute();
}
