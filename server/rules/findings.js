// From what the rules found to tickets and alerts.
import { ticketFacts } from '../../domain/sight.js';
import { moreAnswers } from '../../domain/ticket-events.js';
import { addAlerts, newAlertId } from '../alerts/store.js';
import { allFinished } from '../db/all-finished.js';
import { nameOf } from '../db/rows.js';
import { groupBy } from '../group-by.js';
import { applyChanges } from '../tickets/apply.js';
import { BY_RULE } from '../tickets/events.js';
import { joinTickets, linkAnswers, newestInGroups } from '../tickets/groups.js';
import { newTicket, newTicketId, storeNewTickets } from '../tickets/open.js';
import { selectTickets } from '../tickets/queries.js';
import { chooseTickets, groupOf, isGrouping, raisesAlert, wantsTicket } from './choose.js';

/**
 * @typedef {object} Finding What judging a rule gives.
 * @property {object} rule
 * @property {string} message
 * @property {object} about Its survey and site, with their names, and any response's or ticket's id.
 * @property {object} [response] The answer that a score rule found.
 * @property {{ title: string, description: string }} [draft] The ticket that would suit it.
 */

async function peopleOfSites(tx, findings) {
  const assigning = findings.filter((finding) => wantsTicket(finding) && finding.rule.assign);
  const siteIds = assigning.map(({ about }) => about.siteId).filter(Boolean);
  if (siteIds.length === 0) return new Map();
  const sites = await tx
    .select('sites')
    .select(['id', 'assigneeId', nameOf(tx, 'members', 'sites.assigneeId').as('assigneeName')])
    .where('id', 'in', siteIds)
    .execute();
  return new Map(sites.map(({ id, ...person }) => [id, person]));
}

/** A figure with no site is placed by its region, and its rule may have covered another before. */
const poolOf = ({ response, about }) =>
  response || about.siteId ? undefined : (about.pooledRegionId ?? null);

async function storedGroups(tx, findings) {
  const pools = [...groupBy(findings.filter(isGrouping), poolOf)];
  const found = await allFinished(
    pools.map(([pool, own]) => newestInGroups(tx, own.map(groupOf), pool)),
  );
  return new Map(found.flatMap((groups) => [...groups]));
}

/** The findings as `chooseTickets` gives them. Nothing is stored yet. */
export async function withTickets(tx, findings) {
  const [groups, personAt] = await allFinished([
    storedGroups(tx, findings),
    peopleOfSites(tx, findings),
  ]);
  function ticketFor({ rule, draft, about }, { priority, assign }) {
    const { surveyId, siteId, siteName, regionId } = about;
    const origin = {
      ruleId: rule.id,
      alertId: newAlertId(tx),
      surveyId,
      siteId,
      siteName,
      regionId,
    };
    const person = assign && personAt.get(siteId);
    return newTicket(
      tx,
      { id: newTicketId(tx), priority, ...draft, ...origin, ...person },
      BY_RULE,
    );
  }
  return chooseTickets(findings, { groups, newTicket: ticketFor });
}

/** What an alert carries of its ticket: these decide who sees it, and in what words. */
function ofTicket(ticket) {
  const { assigneeId, offeredSiteId } = ticketFacts(ticket);
  return { ticketId: ticket.id, ticketTitle: ticket.title, assigneeId, offeredSiteId };
}

const alertFor = (tx, { rule, message, about, ticket, opens = false }) => ({
  id: opens ? ticket.alertId : newAlertId(tx),
  ruleId: rule.id,
  type: rule.type,
  message,
  openedTicket: Number(opens),
  ...about,
  ...(ticket && ofTicket(ticket)),
});

/**
 * Takes `{ ticket, answers, survey }`s, where `survey` has a `surveyName` and `kind`. Adds the
 * answers to their tickets, and gives an alert for each ticket whose `repeat` was due.
 */
export async function joinAndReport(tx, joins) {
  return (await joinTickets(tx, joins)).map(({ ticket, survey, reported }) => {
    const { surveyId, siteId, siteName, regionId } = ticket;
    return alertFor(tx, {
      rule: { id: ticket.ruleId, type: 'single_score_below' },
      message: `${moreAnswers(reported)} for ticket #${ticket.number}`,
      about: {
        surveyId,
        surveyName: survey.surveyName,
        kind: survey.kind,
        siteId,
        siteName,
        regionId,
      },
      ticket,
    });
  });
}

/** Maps the id of each ticket that an overdue rule found to the ticket, which is now marked. */
async function markOverdue(tx, findings) {
  const ids = findings.map(({ about }) => about.ticketId).filter(Boolean);
  if (ids.length === 0) return new Map();
  const tickets = await selectTickets(tx).where('id', 'in', ids).execute();
  await applyChanges(tx, tickets, { overdue: 1 }, BY_RULE);
  return new Map(tickets.map((ticket) => [ticket.id, ticket]));
}

/** Maps the id of each response that has a ticket to one of its findings. */
export const ticketedAnswers = (findings) =>
  new Map(
    findings
      .filter(({ response, ticket }) => response && ticket)
      .map((one) => [one.response.id, one]),
  );

/** Takes what `withTickets` gave. */
export async function fileFindings(tx, findings) {
  if (findings.length === 0) return;
  const opened = findings.filter(({ opens }) => opens).map(({ ticket }) => ticket);
  await storeNewTickets(tx, opened, BY_RULE);

  const links = [...ticketedAnswers(findings).values()];
  await linkAnswers(tx, links);
  const joining = groupBy(
    links.filter(({ joins }) => joins),
    ({ ticket }) => ticket,
  );
  const joins = [...joining].map(([ticket, own]) => ({
    ticket,
    answers: own.map(({ response }) => response),
    survey: own[0].about,
  }));
  const repeats = await joinAndReport(tx, joins);

  const overdue = await markOverdue(tx, findings);
  const alerts = findings
    .filter(raisesAlert)
    .map((finding) => alertFor(tx, { ticket: overdue.get(finding.about.ticketId), ...finding }));
  await addAlerts(tx, [...alerts, ...repeats]);
}
