// From what the rules found to tickets and alerts.
import { addAlerts, newAlertId } from '../alerts/store.js';
import { linkToTickets } from '../responses/record.js';
import { BY_RULE } from '../tickets/events.js';
import { newTicketId, openTickets } from '../tickets/open.js';

/**
 * @typedef {object} Finding What judging a rule gives. Each becomes one alert.
 * @property {object} rule
 * @property {string} message
 * @property {object} about Its survey and site, with their names, and any response or ticket.
 * @property {{ title: string, description: string }} [draft] The ticket that would suit it.
 */

/** Gives each finding its `about.ticketId`, and keeps the `draft` of those that open that ticket. */
export function chooseTickets(tx, findings) {
  // A response gets one ticket at most, whatever the rules.
  const subjectOf = (finding) => finding.about.responseId ?? finding;
  const tickets = new Map();
  for (const opener of findings.filter(({ rule, draft }) => rule.autoTicket && draft)) {
    if (!tickets.has(subjectOf(opener)))
      tickets.set(subjectOf(opener), { opener, id: newTicketId(tx) });
  }
  return findings.map((finding) => {
    const { opener, id: ticketId = finding.about.ticketId } = tickets.get(subjectOf(finding)) ?? {};
    const draft = opener === finding ? finding.draft : undefined;
    const ticket = opener && {
      ticketTitle: opener.draft.title,
      offeredSiteId: opener.about.siteId,
    };
    return { ...finding, draft, about: { ...finding.about, ...ticket, ticketId } };
  });
}

/** Takes what `chooseTickets` gave. */
export async function fileFindings(tx, findings) {
  const alerts = findings.map(({ rule, message, about, draft }) => ({
    ...about,
    id: newAlertId(tx),
    ruleId: rule.id,
    type: rule.type,
    message,
    openedTicket: Number(Boolean(draft)),
  }));
  const drafts = findings.flatMap(({ draft }, index) => {
    if (!draft) return [];
    const { id: alertId, ticketId: id, surveyId, siteId, siteName } = alerts[index];
    return { ...draft, id, alertId, surveyId, siteId, siteName, priority: 'high' };
  });
  await openTickets(tx, drafts, BY_RULE);
  const links = drafts.map(({ id, responseId }) => ({ responseId, ticketId: id }));
  await linkToTickets(
    tx,
    links.filter(({ responseId }) => responseId),
  );
  await addAlerts(tx, alerts);
}
