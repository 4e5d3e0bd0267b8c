import { oneLine } from '../../domain/text.js';
import { describeEvent, PLATFORM_NAMES } from '../../domain/ticket-events.js';
import { PRIORITY_LABELS } from '../../domain/tickets.js';

// A message is `lines` of ours, which may name people and titles, over a `quote` of somebody's text.
const message = (lines, quote) => ({ lines: lines.filter(Boolean).map(oneLine), quote });

export function threadOpening(ticket, event) {
  const site = ticket.siteName ? ` · Site: ${ticket.siteName}` : '';
  return message(
    [
      `Ticket #${ticket.number}: ${ticket.title}`,
      `Priority: ${PRIORITY_LABELS[ticket.priority]}${site}`,
      event.kind === 'created' && describeEvent(event),
    ],
    ticket.description,
  );
}

export function threadUpdate(event) {
  // A display name in chat proves nothing, so a relayed comment says where it was written.
  const place = event.source === 'app' ? '' : ` in ${PLATFORM_NAMES[event.source]}`;
  const newDescription = event.kind === 'edit' && event.text === 'description' ? event.to : null;
  return message(
    [describeEvent(event) + place],
    event.kind === 'comment' ? event.text : newDescription,
  );
}

/** Takes the place of a message that the platform will not accept. It holds nobody's text. */
export const refusalNotice = (ticket) =>
  message([
    `Ticket #${ticket.number} has an update that could not be posted here. Read it in the app.`,
  ]);

export const testMessage = (organisation) =>
  message([`Test message from Survey Feedback. Tickets of ${organisation.name} will appear here.`]);
