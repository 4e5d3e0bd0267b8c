// Answers get a time of their own and can be erased. Counts, search terms and sort keys are left
// empty here, for an `upgrade` job to fill before the server listens.
import { belongsTo, orgColumn } from './001-core.js';

const organisations = ({ text, compact }) => [
  `alter table organisations drop column "lastReceivedAt"`,
  `alter table organisations add column recount ${text}`,
  `alter table organisations add column erasures bigint not null default 0`,
  `alter table organisations add column "lastReadRound" bigint not null default 0`,
  `alter table organisations add column "deletedAt" bigint`,
  `alter table reset_codes add column "usedBy" ${text}`,
  `create table requests_with_parent (
    ${orgColumn(text)},
    "requestKey" ${text} not null,
    fingerprint ${text} not null,
    "recordId" ${text} not null,
    primary key ("orgId", "requestKey")
  ) ${compact}`,
  `insert into requests_with_parent select * from requests`,
  `drop table requests`,
  `alter table requests_with_parent rename to requests`,
];

const jobs = ({ text }) => [
  `create table jobs (
    ${orgColumn(text)},
    id ${text} not null,
    kind ${text} not null,
    state ${text} not null,
    done bigint not null default 0,
    total bigint not null,
    message ${text},
    "startedBy" ${text},
    task ${text},
    stage integer not null default 0,
    position ${text},
    primary key ("orgId", id)
  )`,
  `create index jobs_by_state on jobs (state)`,
  `insert into jobs ("orgId", id, kind, state, total)
    select id, 'j_upgrade_3', 'upgrade', 'running', 2 * "lastResponseSeq" + "lastTicketNumber"
    from organisations`,
];

const names = ({ text }) =>
  Object.entries({ members: '', sites: 'archived,', surveys: 'archived,' }).flatMap(
    ([table, archived]) => [
      `alter table ${table} add column "sortKey" ${text} not null default ''`,
      `drop index ${table}_by_name`,
      `create index ${table}_by_name on ${table} ("orgId", ${archived} "sortKey", id)`,
    ],
  );

const sites = () => [
  `create index sites_by_name_key on sites ("orgId", "nameKey")`,
  // `surveys.siteIds` says the same.
  `drop table survey_sites`,
  `alter table surveys drop column "listsSites"`,
];

const responses = ({ text, compact }) => [
  ...['in_order', 'by_survey', 'by_site', 'by_time'].map((name) => `drop index responses_${name}`),
  // A table of its own, so that responses and tickets do not each refer to the other.
  `create table response_tickets (
    "orgId" ${text} not null,
    "responseId" ${text} not null,
    "ticketId" ${text} not null,
    primary key ("orgId", "responseId"),
    ${belongsTo('responseId', 'responses')},
    ${belongsTo('ticketId', 'tickets')}
  ) ${compact}`,
  `insert into response_tickets
    select "orgId", id, "ticketId" from responses where "ticketId" is not null`,
  `create index response_tickets_by_ticket on response_tickets ("orgId", "ticketId")`,
  `alter table responses drop column "ticketId"`,
  // It was received `lateByMs` after it was answered.
  `alter table responses rename column "receivedAt" to "answeredAt"`,
  `alter table responses add column "lateByMs" bigint not null default 0`,
  `alter table responses add column questions ${text}`,
  `alter table responses add column "answersText" ${text}`,
  `create index responses_in_order on responses ("orgId", "answeredAt", seq, score, "hasComment")`,
  `create index responses_by_survey
    on responses ("orgId", "surveyId", "answeredAt", seq, score, "hasComment")`,
  `create index responses_by_site
    on responses ("orgId", "siteId", "answeredAt", seq, "surveyId", score, "hasComment")`,
  `create index responses_by_arrival on responses ("orgId", seq, "answeredAt")`,
  `create index response_milestones on responses ("orgId", "answeredAt", seq) where seq % 251 = 0`,
];

function counts({ text, compact }) {
  const table = (name, totals = []) => `create table ${name} (
    ${orgColumn(text)},
    generation integer not null,
    period integer not null,
    source ${text} not null,
    "siteId" ${text} not null,
    ${['count', 'points', ...totals].map((total) => `${total} integer not null`).join(', ')},`;
  const keyedBy = (columns) => `primary key ("orgId", generation, period, ${columns})) ${compact}`;
  const scores = Array.from({ length: 11 }, (_, score) => `score${score}`);
  return [
    `drop table score_counts`,
    `drop table block_counts`,
    table('day_counts', scores) + keyedBy('source, "siteId"'),
    table('block_counts') + keyedBy('source, "siteId"'),
    table('hour_counts') + keyedBy('"siteId", source'),
  ];
}

const REWORDINGS = `kind = 'edit' and text in ('title', 'description')`;
const ORGANISATION_IS_DELETED = `exists (
  select 1 from organisations where id = old."orgId" and "deletedAt" is not null)`;

const events = ({ text, liftAppendOnly, appendOnlyUnless }) => [
  `create table ticket_wordings (
    "orgId" ${text} not null,
    id ${text} not null,
    "ticketId" ${text} not null,
    "from" ${text} not null,
    "to" ${text} not null,
    primary key ("orgId", id),
    ${belongsTo('id', 'ticket_events')},
    ${belongsTo('ticketId', 'tickets')}
  )`,
  `create index ticket_wordings_by_ticket on ticket_wordings ("orgId", "ticketId")`,
  `insert into ticket_wordings
    select "orgId", id, "ticketId", "from", "to" from ticket_events where ${REWORDINGS}`,
  ...liftAppendOnly('ticket_events'),
  `update ticket_events set "from" = null, "to" = null where ${REWORDINGS}`,
  `alter table ticket_events add column "ticketVersion" integer`,
  ...appendOnlyUnless('ticket_events', ORGANISATION_IS_DELETED),
];

function alerts({ indexOf }) {
  const age = `${indexOf}(message, ' is unresolved after ')`;
  return [
    `alter table alerts add column "openedTicket" smallint not null default 0`,
    `update alerts set "openedTicket" = 1 where id = (
      select "alertId" from tickets
      where tickets."orgId" = alerts."orgId" and tickets.id = alerts."ticketId")`,
    `alter table tickets drop column "alertId"`,
    // The ticket's title is now looked up when the alert is read.
    `update alerts
      set message = substr(message, 1, ${age} + ${indexOf}(substr(message, ${age}), ': ') - 2)
      where type = 'unresolved_ticket_over'`,
    // A KPI rule keeps only its firings, which stood after or before its running totals.
    `update alert_rules set state = '{' || substr(state, ${indexOf}(state, '"firing"'))
      where state like '{"since"%"firing"%'`,
    `update alert_rules set state = substr(state, 1, ${indexOf}(state, ',"since"') - 1) || '}'
      where state like '{"firing"%,"since"%'`,
    `drop index alerts_by_response`,
    `create index alerts_by_response on alerts ("orgId", "responseId")
      where "responseId" is not null`,
    `create index tickets_by_response on tickets ("orgId", "responseId", done, position)
      where "responseId" is not null`,
    `create index alert_reads_by_alert on alert_reads ("orgId", "alertSeq")`,
    `alter table members add column "ownAlertsReadBefore" bigint not null default 0`,
    `alter table alerts add column "readRound" bigint not null default 0`,
    `create index alerts_by_round on alerts ("orgId", "assigneeId", "readRound", seq)
      where "assigneeId" is not null`,
  ];
}

const LARGE_ORGANISATION = {
  largeTables: [
    ...['requests', 'response_tickets', 'ticket_wordings', 'response_terms', 'ticket_terms'],
    ...['day_counts', 'block_counts', 'hour_counts'],
  ],
  responsesPerKey: {
    responses_in_order: [1_000_000, 2, 1, 1, 1],
    responses_by_survey: [1_000_000, 50_000, 2, 1, 1, 1],
    responses_by_site: [1_000_000, 2000, 2, 1, 1, 1, 1],
    responses_by_arrival: [1_000_000, 1, 1],
    response_milestones: [4000, 1, 1],
  },
};

export const answerTimes = (schema) => [
  ...schema.emptyErasableTerms(['response_terms', 'ticket_terms']),
  ...[organisations, jobs, names, sites, counts, responses, events, alerts].flatMap((part) =>
    part(schema),
  ),
  ...schema.noteErasures,
  ...schema.replacePlannerHints(LARGE_ORGANISATION),
];
