// What notifications say and where they lead.
import { plural } from '@domain/text';
import { searchableTitle } from '@domain/tickets';
import { alertLink, ticketLink } from '@/utils/links';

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
    link: alerts > 0 ? '/alerts' : { pathname: '/tickets', params: { segment: 'mine' } },
  };
}
