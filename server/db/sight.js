// The rule of who sees what (domain/sight.js), as SQL.
import { sql } from 'kysely';
import { sightOf } from '../../domain/sight.js';
import { unindexed } from './filters.js';

/** @typedef {Object<string, string[]>} Part The rows that have one of the values of each fact. */

const KIND_IN = {
  sites: 'site',
  responses: 'response',
  day_counts: 'response',
  month_counts: 'response',
  hour_counts: 'response',
  tickets: 'ticket',
  alerts: 'ticket',
};
const SEEN_WITH_TICKET = ['ticket_events', 'ticket_wordings', 'response_tickets'];

const columnFor = (table, fact) => `${table}.${table === 'sites' ? 'id' : fact}`;

const sightIn = (viewer, table) => viewer && KIND_IN[table] && sightOf(viewer, KIND_IN[table]);

/** The values that both lists have, where no list stands for every value. */
export function inBoth(some, others) {
  if (!some || !others) return some ?? others;
  const allowed = new Set(others);
  return some.filter((value) => allowed.has(value));
}

/** Splits what the viewer sees of `part` so that each piece has an index. Pieces may overlap. */
export function partsInSight(viewer, table, part) {
  const sight = sightIn(viewer, table);
  const narrowed = ([fact, values]) => ({ ...part, [fact]: inBoth(part[fact], values) });
  const parts = sight ? Object.entries(sight).map(narrowed) : [part];
  return parts.filter((one) => Object.values(one).every((values) => values?.length !== 0));
}

function withinPart(query, table, part, refer) {
  function narrow(narrowed, [fact, values]) {
    const column = refer(columnFor(table, fact), values);
    return narrowed.where(column, ...(values.length === 1 ? ['=', values[0]] : ['in', values]));
  }
  return Object.entries(part)
    .filter(([, values]) => values)
    .reduce(narrow, query);
}

/**
 * Makes a handle's `select` from one that gives all the organisation's rows. With `unindexed` for
 * `refer`, the part is checked row by row.
 */
export const selectInSight = (selectAny, viewer) =>
  function select(table, part = {}, refer = sql.ref) {
    const query = withinPart(selectAny(table), table, part, refer);
    if (SEEN_WITH_TICKET.includes(table) && sightIn(viewer, 'tickets')) {
      const ticket = select('tickets').whereRef('tickets.id', '=', `${table}.ticketId`);
      return query.where(ticket.select('tickets.id'), 'is not', null);
    }
    const sight = sightIn(viewer, table);
    if (!sight) return query;
    const ways = Object.entries(sight);
    const coversPart = ([fact, values]) => inBoth(part[fact], values).length === part[fact]?.length;
    if (ways.some(coversPart)) return query;
    // Unindexed, so that a scope never changes the plan of the query that it guards.
    const hasOne = (eb, [fact, values]) => eb(unindexed(columnFor(table, fact)), 'in', values);
    return query.where((eb) => eb.or(ways.map((way) => hasOne(eb, way))));
  };
