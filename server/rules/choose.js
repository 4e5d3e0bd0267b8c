// The one step from findings to tickets: which ticket, for whom and how urgent. It only decides.
import { PRIORITIES } from '../../domain/tickets.js';
import { groupBy } from '../group-by.js';
import { groupKeyOf } from '../tickets/columns.js';

export const wantsTicket = ({ rule, draft }) => rule.autoTicket && Boolean(draft);

export const isGrouping = (finding) => wantsTicket(finding) && finding.rule.groupTickets;

export const groupOf = ({ rule, about }) => groupKeyOf(rule.id, about);

/**
 * Gives each finding its `ticket`, if it has one, and says whether it `opens` or `joins` that.
 * `groups` maps keys to unresolved tickets, and `newTicket(finding, { priority, assign })` makes one.
 */
export function chooseTickets(findings, { groups: stored, newTicket }) {
  const groups = new Map(stored);

  function chooseFor(related) {
    const wanting = related.filter(wantsTicket);
    if (wanting.length === 0) return related;
    const grouping = wanting.filter(isGrouping);
    const joined = grouping.map((finding) => groups.get(groupOf(finding))).find(Boolean);
    if (joined) return related.map((finding) => ({ ...finding, ticket: joined, joins: true }));

    // The ticket is a grouping rule's if it can be, or later answers would have none to join.
    const opener = grouping[0] ?? wanting[0];
    const ticket = newTicket(opener, {
      priority: PRIORITIES.find((level) => wanting.some(({ rule }) => rule.priority === level)),
      assign: wanting.some(({ rule }) => rule.assign),
    });
    groups.set(groupOf(opener), ticket);
    return related.map((finding) => ({ ...finding, ticket, opens: finding === opener }));
  }

  // A response gets one ticket at most, whatever the rules.
  return [...groupBy(findings, (finding) => finding.response ?? finding).values()].flatMap(
    chooseFor,
  );
}

/** A rule that groups says nothing of an answer that joins. The ticket's `repeat` tells of it. */
export const raisesAlert = (finding) => !(finding.joins && finding.response && isGrouping(finding));
