import { oneLine, plural } from '../../domain/text.js';
import { describeEvent, PLATFORM_NAMES } from '../../domain/ticket-events.js';
import { PRIORITIES, PRIORITY_LABELS } from '../../domain/tickets.js';

// A message is `lines` of ours, which may name people and titles, over a `quote` of somebody's text.
const message = (lines, quote) => ({ lines: lines.filter(Boolean).map(oneLine), quote });

/** Release 0.1.0 put an employee's score in the title and description of their ticket. */
const withoutScore = (text) => text?.replace(/eNPS score \d+\/10/gi, 'eNPS answer');

export function threadOpening(ticket, event) {
  const site = ticket.siteName ? ` · Site: ${ticket.siteName}` : '';
  return message(
    [
      `Ticket #${ticket.number}: ${withoutScore(ticket.title)}`,
      `Priority: ${PRIORITY_LABELS[ticket.priority]}${site}`,
      event?.kind === 'created' && describeEvent(event),
    ],
    withoutScore(ticket.description),
  );
}

export function threadUpdate(event) {
  // A display name in chat proves nothing, so a relayed comment says where it was written.
  const place = event.source === 'app' ? '' : ` in ${PLATFORM_NAMES[event.source]}`;
  const newDescription = event.kind === 'edit' && event.text === 'description' ? event.to : null;
  return message(
    [withoutScore(describeEvent(event)) + place + (event.edited ? ' (edited)' : '')],
    event.kind === 'comment' ? event.text : withoutScore(newDescription),
  );
}

export const alertPost = (alert) => message([`Alert: ${withoutScore(alert.message)}`]);

export const moreAlertsPost = (latest, count) =>
  message([`${plural(count, 'more alert')} from the same rule. The latest: ${latest.message}`]);

export const botSays = (text) => message([text]);

export const MOVED = 'This ticket has moved out of this channel. Replies here no longer reach it.';
export const NOT_ADDED =
  'That was not added, as this ticket has moved. Write it in the app, or in its new thread if it has one.';
export const CLOSED_MEANWHILE = 'This ticket has since been closed.';

const HOW_TO_LINK = 'link your account in the app, under Settings › With the app closed';
export const LINK_FIRST = `Nothing changed. To use commands, ${HOW_TO_LINK}.`;
export const WHICH_PRIORITY = `Write !priority and one of ${PRIORITIES.join(', ')}`;
export const HELP =
  `Start a reply with !take, !start, !done, !reopen, !close or !priority ${PRIORITIES.join('/')}. ` +
  `Any words after it become a comment. First ${HOW_TO_LINK}.`;

/** Takes the place of a message that the platform will not accept. It holds nobody's text. */
export const refusalNotice = (ticket) =>
  botSays(
    ticket
      ? `Ticket #${ticket.number} has an update that could not be posted here. Read it in the app.`
      : 'An alert could not be posted here. Read it in the app.',
  );

export function testMessage(organisation, regionName) {
  const whose = regionName ? `${organisation.name} in ${regionName}` : organisation.name;
  return botSays(`Test message from Survey Feedback. Tickets of ${whose} will appear here.`);
}
