// What notifications say and where they lead.
import { plural } from '@domain/text';
import { searchableTitle } from '@domain/tickets';
import { alertLink, ticketLink } from '@/utils/links';

const ALERTS = '/alerts';
const MY_TICKETS = { pathname: '/tickets', params: { segment: 'mine' } };

export const alertNotice = (alert) => ({
  id: `alert-${alert.id}`,
  alertId: alert.id,
  title: 'New alert',
  body: alert.message,
  link: alertLink(alert),
});

export const assignmentNotice = ({ ticket, event }) => ({
  id: `assignment-${event.id}`,
  title: 'Ticket assigned to you',
  body: searchableTitle(ticket),
  link: ticketLink(ticket.id),
});

export function summaryNotice({ id, alerts, assignments, latest, missed }) {
  const counts = [
    alerts > 0 && plural(alerts, 'new alert'),
    assignments > 0 && `${plural(assignments, 'ticket')} assigned to you`,
  ];
  return {
    id,
    title: counts.filter(Boolean).join(' and '),
    body: `${missed ? 'While you were away. ' : ''}Latest: ${latest.body}`,
    link: alerts > 0 ? ALERTS : MY_TICKETS,
  };
}

/** Stands for notices that may quote an erased answer. It gives no count, as some may be gone. */
export const wordlessNotice = (notices) => ({
  id: 'recent-activity',
  title: 'Recent activity',
  body: 'Open the app to see your alerts and tickets.',
  link: notices.some(({ alertId, link }) => alertId || link === ALERTS) ? ALERTS : MY_TICKETS,
});
