// The lists that can be exported, each as a Sheet for export.js.
import { timeSpanOf } from '../../domain/responses.js';
import { FORMER_MEMBER } from '../../domain/roles.js';
import { rowsAt } from '../db/candidates.js';
import { nameOf, rowsWhereIn } from '../db/rows.js';
import { findResponses } from '../responses/search.js';
import { answersIfShort, countThatFit } from '../responses/sizes.js';
import { feedPosition, spanOf } from '../responses/spans.js';
import { sitesInView } from '../sites/scopes.js';
import { findTickets } from '../tickets/list.js';
import { guard, RESPONSE_COLUMNS, writeAnswers } from './own-format.js';
import { clocksOf } from './zones.js';

const TICKET_COLUMNS = [
  ...['id', 'number', 'title', 'description', 'status', 'priority', 'overdue', 'assignee'],
  ...['site', 'region', 'responseCount', 'createdAt', 'updatedAt', 'resolvedAt'],
];

/** Gives a function that maps the ids in some rows' `column` to records, reading each only once. */
function lookUp(records, column) {
  const known = new Map([[null, {}]]);
  return async (rows) => {
    const ids = new Set(rows.map((row) => row[column]).filter((id) => !known.has(id)));
    for (const record of await rowsWhereIn(records, 'id', [...ids])) known.set(record.id, record);
    return known;
  };
}

const lookUpSites = (db) =>
  lookUp(
    db.unscoped
      .select('sites')
      .select(['id', 'name', nameOf(db, 'regions', 'sites.regionId').as('regionName')]),
    'siteId',
  );

const placeOf = ({ name, regionName }) => [guard(name), guard(regionName)];

const selectForExport = (responses) =>
  responses
    .select(['id', 'seq', 'surveyId', 'siteId', 'score', 'comment', 'questions', 'answeredAt'])
    .select(answersIfShort);

/** Reads the answers that were too long to come with their rows. One erased since then is left out. */
async function withLongAnswers(db, rows) {
  const seqs = rows.filter(({ answers }) => answers === null).map(({ seq }) => seq);
  if (seqs.length === 0) return rows;
  const long = await rowsAt(db.select('responses').select(['seq', 'answers']), 'seq', seqs);
  const longOf = new Map(long.map((row) => [row.seq, row]));
  return rows.map((row) => ({ ...row, ...longOf.get(row.seq) })).filter(({ answers }) => answers);
}

export async function responseSheet({ db, organisation, query }) {
  const filter = { ...query, siteIds: await sitesInView(db, query) };
  const times = timeSpanOf(query, organisation.timeZone);
  const clocks = clocksOf(organisation.timeZone);
  const surveysOf = lookUp(db.select('surveys').select(['id', 'name', 'kind']), 'surveyId');
  const sitesOf = lookUpSites(db);

  async function page(after, wanted) {
    const span = spanOf(times, after);
    const found = await findResponses(db, organisation, selectForExport, filter, span, wanted);
    const fitting = found.slice(0, countThatFit(found));
    const [surveys, sites] = [await surveysOf(fitting), await sitesOf(fitting)];
    const rows = (await withLongAnswers(db, fitting)).map((row) => [
      row.id,
      clocks.write(row.answeredAt),
      guard(surveys.get(row.surveyId).name),
      surveys.get(row.surveyId).kind,
      ...placeOf(sites.get(row.siteId)),
      row.score,
      guard(row.comment),
      writeAnswers(row),
    ]);
    const isLast = found.length < wanted && fitting.length === found.length;
    return { rows, position: isLast ? null : feedPosition(fitting.at(-1)) };
  }
  return { name: 'responses', columns: RESPONSE_COLUMNS, page };
}

const selectTicketsForExport = (db, tickets) =>
  tickets
    .select(TICKET_COLUMNS.filter((column) => !['assignee', 'site', 'region'].includes(column)))
    .select(['position', 'siteId', 'assigneeId'])
    .select(nameOf(db, 'members', 'tickets.assigneeId').as('assigneeName'));

export function ticketSheet({ db, organisation, query }) {
  const clocks = clocksOf(organisation.timeZone);
  const sitesOf = lookUpSites(db);

  async function page(after, wanted) {
    const found = await findTickets(db, query, { after, wanted, select: selectTicketsForExport });
    const sites = await sitesOf(found);
    const rows = found.map((row) => [
      row.id,
      row.number,
      guard(row.title),
      guard(row.description),
      row.status,
      row.priority,
      row.overdue === 1,
      guard(row.assigneeId && (row.assigneeName ?? FORMER_MEMBER)),
      ...placeOf(sites.get(row.siteId)),
      row.responseCount,
      ...[row.createdAt, row.updatedAt, row.resolvedAt].map((at) => at && clocks.write(at)),
    ]);
    return { rows, position: found.length < wanted ? null : found.at(-1).position };
  }
  return { name: 'tickets', columns: TICKET_COLUMNS, page };
}
