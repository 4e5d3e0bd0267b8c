// Times are epoch milliseconds and flags are 0 or 1, so that both engines hold the same values.

export const belongsTo = (column, table, key = 'id') =>
  `foreign key ("orgId", "${column}") references ${table} ("orgId", "${key}")`;

export const orgColumn = (text) => `"orgId" ${text} not null references organisations (id)`;

/** For the tables that grow with each answer, where every foreign key slows intake. */
const bareOrgColumn = (text) => `"orgId" ${text} not null`;

const accounts = ({ text, compact }) => [
  `create table organisations (
    id ${text} primary key,
    name ${text} not null,
    "timeZone" ${text} not null,
    "ownerId" ${text} not null,
    "createdAt" bigint not null,
    "lastResponseSeq" bigint not null default 0,
    "lastAlertSeq" bigint not null default 0,
    "lastTicketNumber" bigint not null default 0,
    "lastEventSeq" bigint not null default 0,
    "lastRuleNumber" bigint not null default 0,
    "lastReceivedAt" bigint not null default 0,
    "countsGeneration" integer not null default 0,
    "lastGeneration" integer not null default 0
  )`,
  // Outlives the member, so that a finished ticket can keep its assignee under a foreign key.
  `create table member_ids (
    ${orgColumn(text)},
    id ${text} not null,
    primary key ("orgId", id)
  ) ${compact}`,
  `create table members (
    ${orgColumn(text)},
    id ${text} not null,
    name ${text} not null,
    "nameKey" ${text} not null,
    email ${text} not null unique,
    "passwordHash" ${text} not null,
    role ${text} not null,
    "pushEnabled" smallint not null,
    "joinedAt" bigint not null,
    "alertsReadThrough" bigint not null default 0,
    primary key ("orgId", id),
    ${belongsTo('id', 'member_ids')}
  )`,
  `create index members_by_name on members ("orgId", "nameKey", id)`,
  `create table sessions (
    "tokenHash" ${text} primary key,
    ${orgColumn(text)},
    "memberId" ${text} not null,
    "lastUsedAt" bigint not null,
    ${belongsTo('memberId', 'members')} on delete cascade
  )`,
  `create index sessions_by_member on sessions ("orgId", "memberId")`,
  `create table invites (
    "codeHash" ${text} primary key,
    ${orgColumn(text)},
    role ${text} not null,
    "issuedBy" ${text} not null,
    "expiresAt" bigint not null,
    "usedBy" ${text}
  )`,
  `create index invites_by_issuer on invites ("orgId", "issuedBy")`,
  `create table reset_codes (
    "codeHash" ${text} primary key,
    ${orgColumn(text)},
    "memberId" ${text} not null,
    "issuedBy" ${text},
    "expiresAt" bigint not null,
    ${belongsTo('memberId', 'members')} on delete cascade
  )`,
  `create index reset_codes_by_member on reset_codes ("orgId", "memberId")`,
  `create table requests (
    ${bareOrgColumn(text)},
    "requestKey" ${text} not null,
    fingerprint ${text} not null,
    "recordId" ${text} not null,
    primary key ("orgId", "requestKey")
  ) ${compact}`,
];

const sitesAndSurveys = ({ text, compact }) => [
  `create table sites (
    ${orgColumn(text)},
    id ${text} not null,
    name ${text} not null,
    "nameKey" ${text} not null,
    archived smallint not null,
    primary key ("orgId", id)
  ) ${compact}`,
  `create index sites_by_name on sites ("orgId", archived, "nameKey", id)`,
  `create table surveys (
    ${orgColumn(text)},
    id ${text} not null,
    name ${text} not null,
    "nameKey" ${text} not null,
    kind ${text} not null,
    "intakeKey" ${text} not null unique,
    "listsSites" smallint not null,
    archived smallint not null,
    "createdAt" bigint not null,
    "siteIds" ${text} not null,
    primary key ("orgId", id)
  )`,
  `create index surveys_by_name on surveys ("orgId", archived, "nameKey", id)`,
  // The same sites as `surveys.siteIds`, which keeps their order, one a row for look-ups.
  `create table survey_sites (
    ${orgColumn(text)},
    "surveyId" ${text} not null,
    "siteId" ${text} not null,
    primary key ("orgId", "surveyId", "siteId"),
    ${belongsTo('surveyId', 'surveys')},
    ${belongsTo('siteId', 'sites')}
  ) ${compact}`,
];

const responses = ({ text }) => [
  `create table responses (
    ${bareOrgColumn(text)},
    seq bigint not null,
    id ${text} not null,
    "surveyId" ${text} not null,
    "siteId" ${text},
    score smallint not null,
    "hasComment" smallint not null,
    "receivedAt" bigint not null,
    "ticketId" ${text},
    "searchText" ${text},
    comment ${text},
    answers ${text} not null,
    primary key ("orgId", id),
    ${belongsTo('surveyId', 'surveys')},
    ${belongsTo('siteId', 'sites')}
  )`,
  `create index responses_in_order on responses ("orgId", seq, score, "hasComment")`,
  `create index responses_by_survey on responses ("orgId", "surveyId", seq, score, "hasComment")`,
  `create index responses_by_site
    on responses ("orgId", "siteId", seq, "surveyId", score, "hasComment")`,
  `create index responses_by_time on responses ("orgId", "receivedAt", seq)`,
];

const countColumns = (text) => `${bareOrgColumn(text)},
    generation integer not null,
    day integer not null,
    source ${text} not null,
    "siteId" ${text} not null,
    count integer not null,
    points integer not null`;

const counts = ({ text, compact }) => [
  `create table score_counts (
    ${countColumns(text)},
    ${Array.from({ length: 11 }, (_, score) => `score${score} integer not null`).join(', ')},
    primary key ("orgId", generation, day, source, "siteId")
  ) ${compact}`,
  `create table block_counts (
    ${countColumns(text)},
    primary key ("orgId", generation, day, source, "siteId")
  ) ${compact}`,
];

const tickets = ({ text, appendOnly }) => [
  `create table tickets (
    ${orgColumn(text)},
    id ${text} not null,
    number bigint not null,
    priority ${text} not null,
    status ${text} not null,
    done smallint not null,
    position bigint not null,
    version integer not null,
    "assigneeId" ${text},
    "siteId" ${text},
    "surveyId" ${text},
    "responseId" ${text},
    "alertId" ${text},
    "createdBy" ${text},
    "createdAt" bigint not null,
    "updatedAt" bigint not null,
    "resolvedAt" bigint,
    "searchText" ${text} not null,
    title ${text} not null,
    description ${text} not null,
    primary key ("orgId", id),
    unique ("orgId", number),
    ${belongsTo('assigneeId', 'member_ids')},
    ${belongsTo('siteId', 'sites')},
    ${belongsTo('surveyId', 'surveys')},
    ${belongsTo('responseId', 'responses')}
  )`,
  `create index tickets_in_order on tickets ("orgId", done, position)`,
  `create index tickets_by_assignee on tickets ("orgId", "assigneeId", done, position)
    where "assigneeId" is not null`,
  `create index tickets_by_site on tickets ("orgId", "siteId", done, position)`,
  `create index tickets_by_age on tickets ("orgId", done, "createdAt", number)`,
  `create table ticket_events (
    ${bareOrgColumn(text)},
    id ${text} not null,
    seq bigint not null,
    "ticketId" ${text} not null,
    kind ${text} not null,
    "authorId" ${text},
    "chatAuthor" ${text},
    source ${text} not null,
    at bigint not null,
    "requestId" ${text},
    "from" ${text},
    "to" ${text},
    text ${text},
    primary key ("orgId", id),
    ${belongsTo('ticketId', 'tickets')}
  )`,
  `create index ticket_events_in_order on ticket_events ("orgId", "ticketId", seq)`,
  ...appendOnly('ticket_events'),
];

const alerts = ({ text, compact }) => [
  `create table alert_rules (
    ${orgColumn(text)},
    id ${text} not null,
    type ${text} not null,
    "surveyId" ${text},
    "siteId" ${text},
    threshold double precision not null,
    "windowHours" integer not null,
    "autoTicket" smallint not null,
    enabled smallint not null,
    number bigint not null,
    state ${text} not null,
    primary key ("orgId", id),
    unique ("orgId", number),
    ${belongsTo('surveyId', 'surveys')},
    ${belongsTo('siteId', 'sites')}
  )`,
  `create table alerts (
    ${orgColumn(text)},
    id ${text} not null,
    seq bigint not null,
    "ruleId" ${text} not null,
    type ${text} not null,
    "responseId" ${text},
    "ticketId" ${text},
    "assigneeId" ${text},
    "surveyId" ${text},
    "siteId" ${text},
    "firedAt" bigint not null,
    message ${text} not null,
    primary key ("orgId", id),
    unique ("orgId", seq),
    ${belongsTo('assigneeId', 'member_ids')},
    ${belongsTo('responseId', 'responses')},
    ${belongsTo('ticketId', 'tickets')},
    ${belongsTo('surveyId', 'surveys')},
    ${belongsTo('siteId', 'sites')}
  )`,
  `create index alerts_by_ticket on alerts ("orgId", "ticketId", "ruleId")
    where "ticketId" is not null`,
  `create index alerts_by_response on alerts ("orgId", "responseId")
    where "responseId" is not null and "ticketId" is null`,
  `create index alerts_by_assignee on alerts ("orgId", "assigneeId", seq)
    where "assigneeId" is not null`,
  `create table alert_reads (
    ${orgColumn(text)},
    "memberId" ${text} not null,
    "alertSeq" bigint not null,
    primary key ("orgId", "memberId", "alertSeq"),
    ${belongsTo('memberId', 'members')} on delete cascade,
    ${belongsTo('alertSeq', 'alerts', 'seq')}
  ) ${compact}`,
];

// A plan that suits a large organisation is quick for a small one too, but not the other way round.
const LARGE_ORGANISATION = {
  largeTables: [
    ...['members', 'requests', 'sites', 'survey_sites', 'responses', 'score_counts'],
    ...['block_counts', 'tickets', 'ticket_events', 'alerts', 'alert_reads'],
  ],
  // How many of its responses share an index's first column, its first two, and so on.
  responsesPerKey: {
    responses_in_order: [1_000_000, 1, 1, 1],
    responses_by_survey: [1_000_000, 50_000, 1, 1, 1],
    responses_by_site: [1_000_000, 2000, 1, 1, 1, 1],
    responses_by_time: [1_000_000, 2, 1],
  },
};

export const core = (schema) => [
  ...[accounts, sitesAndSurveys, responses, counts, tickets, alerts].flatMap((part) =>
    part(schema),
  ),
  ...schema.plannerHints(LARGE_ORGANISATION),
  ...schema.termTables(['response_terms', 'ticket_terms']),
  ...schema.extras,
];
