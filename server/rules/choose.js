// The one step from findings to tickets: which ticket, for whom and how urgent. It only decides.
import { PRIORITIES } from '../../domain/tickets.js';
import { groupBy } from '../group-by.js';
import { groupKeyOf } from '../tickets/columns.js';

export const wantsTicket = ({ rule, draft }) => rule.autoTicket && Boolean(draft);

export const isGrouping = (finding) => wantsTicket(finding) && finding.rule.groupTickets;

export const groupOf = ({ rule, about }) => groupKeyOf(rule.id, about);

/**
 * The most urgent rule decides, so that a milder one's ticket never swallows its answers. Among
 * equals it is one that groups, or later answers would have no ticket to join, and then the one that
 * asks for more or is kept for worse scores.
 */
const leaderFirst = ({ rule: a }, { rule: b }) =>
  PRIORITIES.indexOf(a.priority) - PRIORITIES.indexOf(b.priority) ||
  b.groupTickets - a.groupTickets ||
  b.assign - a.assign ||
  a.threshold - b.threshold;

/**
 * Gives each finding its `ticket`, if it has one, and says whether it `opens` or `joins` that.
 * `groups` maps keys to unresolved tickets, and `newTicket(finding, { priority, assign })` makes one.
 */
export function chooseTickets(findings, { groups: stored, newTicket }) {
  const groups = new Map(stored);

  function chooseFor(related) {
    const wanting = related.filter(wantsTicket);
    if (wanting.length === 0) return related;
    const [leader] = wanting.sort(leaderFirst);
    const joined = isGrouping(leader) && groups.get(groupOf(leader));
    if (joined) return related.map((finding) => ({ ...finding, ticket: joined, joins: true }));

    const assign = wanting.some(({ rule }) => rule.assign);
    const ticket = newTicket(leader, { priority: leader.rule.priority, assign });
    groups.set(groupOf(leader), ticket);
    return related.map((finding) => ({ ...finding, ticket, opens: finding === leader }));
  }

  // A response gets one ticket at most, whatever the rules.
  return [...groupBy(findings, (finding) => finding.response ?? finding).values()].flatMap(
    chooseFor,
  );
}

/** A rule that groups says nothing of an answer that joins. The ticket's `repeat` tells of it. */
export const raisesAlert = (finding) => !(finding.joins && finding.response && isGrouping(finding));
