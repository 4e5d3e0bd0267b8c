// Follows `records:changed`, which names kinds of record and carries none.
import { onHint } from '@/data/realtime/hints';

const TICKETS = ['tickets', 'ticket', 'response-tickets', 'timeline', 'ticket-summary'];
const ALERTS = ['alerts', 'unread'];
const ANSWERS = ['responses', 'response', 'ticket-answers', 'kpis'];

/** Other queries that show a kind of record, or its name, than those under the kind's own key. */
const ALSO_SHOWN_IN = {
  sites: ['surveys', 'rules', 'members', 'invites', ...ANSWERS, ...TICKETS, ...ALERTS],
  regions: ['sites', 'rules', 'members', 'invites', 'integrations', 'kpis'],
  surveys: ['sites', 'rules', ...ANSWERS, ...ALERTS],
  members: TICKETS,
  tickets: TICKETS,
  alerts: ALERTS,
  responses: [...ANSWERS, 'imports'],
};

/** `refreshSoon` takes the first part of a query key. */
export const followChangedRecords = (refreshSoon) =>
  onHint('records:changed', (changes) => {
    const kinds = changes.flatMap((change) => change.kinds);
    new Set(kinds.flatMap((kind) => [kind, ...(ALSO_SHOWN_IN[kind] ?? [])])).forEach(refreshSoon);
  });
