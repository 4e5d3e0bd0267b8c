// What notifications say and where they lead.
import { plural } from '@domain/text';
import { authorOf } from '@domain/ticket-events';
import { searchableTitle } from '@domain/tickets';
import { alertLink, ticketLink } from '@/utils/links';

const ALERTS = '/alerts';
const MY_TICKETS = { pathname: '/tickets', params: { segment: 'mine' } };

export const alertNotice = (alert) => ({
  id: `alert-${alert.id}`,
  kind: 'alert',
  alertId: alert.id,
  title: 'New alert',
  body: alert.message,
  link: alertLink(alert),
});

const TICKET_WORDS = {
  assign: (name) => ({ title: 'Ticket assigned to you', body: name }),
  status: (name, event) => ({ title: `${authorOf(event)} reopened your ticket`, body: name }),
  comment: (name, event) => ({ title: name, body: `${authorOf(event)}: ${event.text}` }),
};

export const ticketNotice = ({ ticket, event }) => ({
  id: `event-${event.id}`,
  kind: event.kind,
  ...TICKET_WORDS[event.kind](searchableTitle(ticket), event),
  link: ticketLink(ticket.id),
});

const COUNTED = {
  alert: (count) => plural(count, 'new alert'),
  assign: (count) => `${plural(count, 'ticket')} assigned to you`,
  status: (count) => `${plural(count, 'ticket')} reopened`,
  comment: (count) => plural(count, 'new comment'),
};

/** `counts` is by kind of notice, and `isOneSubject` says that they all lead to the same screen. */
export function summaryNotice({ id, counts, latest, isOneSubject, missed }) {
  const parts = Object.keys(COUNTED)
    .filter((kind) => counts[kind])
    .map((kind) => COUNTED[kind](counts[kind]));
  const tickets = isOneSubject ? latest.link : MY_TICKETS;
  return {
    id,
    title: [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and '),
    body: `${missed ? 'While you were away. ' : ''}Latest: ${latest.body}`,
    link: counts.alert ? ALERTS : tickets,
  };
}

/** Stands for notices that may quote an erased answer. It gives no count, as some may be gone. */
export const wordlessNotice = (notices) => ({
  id: 'recent-activity',
  title: 'Recent activity',
  body: 'Open the app to see your alerts and tickets.',
  link: notices.some(({ alertId, link }) => alertId || link === ALERTS) ? ALERTS : MY_TICKETS,
});
