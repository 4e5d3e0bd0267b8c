// Regions, members' scopes, and what decides who sees a ticket or an alert. SQLite cannot give an
// added column a foreign key of two columns, so the code that writes these checks them.
import { belongsTo, orgColumn } from './001-core.js';

const places = ({ text, compact }) => [
  `create table regions (
    ${orgColumn(text)},
    id ${text} not null,
    name ${text} not null,
    "nameKey" ${text} not null,
    "sortKey" ${text} not null,
    primary key ("orgId", id)
  ) ${compact}`,
  `create index regions_by_name on regions ("orgId", "sortKey", id)`,
  `alter table sites add column "regionId" ${text}`,
  `alter table sites add column "assigneeId" ${text}`,
  `create index sites_by_region on sites ("orgId", "regionId", id)`,
  `alter table members add column scope ${text}`,
  `alter table alert_rules add column "regionId" ${text}`,
];

const tickets = ({ text }) => [
  `alter table tickets add column "offeredSiteId" ${text}`,
  `alter table tickets add column "responseCount" integer not null default 0`,
  `alter table tickets add column overdue smallint not null default 0`,
  `update tickets set "responseCount" = 1 where "responseId" is not null`,
  `update tickets set "offeredSiteId" = "siteId" where done = 0 and "assigneeId" is null`,
  // An alert from before the ticket was reopened does not count.
  `update tickets set overdue = 1 where done = 0 and exists (
    select 1 from alerts where alerts."orgId" = tickets."orgId" and "ticketId" = tickets.id
      and type = 'unresolved_ticket_over' and not exists (
        select 1 from ticket_events events
        where events."orgId" = alerts."orgId" and events."ticketId" = alerts."ticketId"
          and kind = 'status' and "to" = 'open' and at >= "firedAt"))`,
  `create index tickets_on_offer on tickets ("orgId", "offeredSiteId", done, position)
    where "offeredSiteId" is not null`,
  `create index tickets_unassigned on tickets ("orgId", done, position) where "assigneeId" is null`,
  `create index tickets_overdue on tickets ("orgId", done, position) where overdue = 1`,
  `alter table jobs add column outcome ${text}`,
];

const alerts = ({ text, compact }) => [
  `alter table alerts add column "offeredSiteId" ${text}`,
  `update alerts set "offeredSiteId" = tickets."offeredSiteId" from tickets
    where tickets."orgId" = alerts."orgId" and tickets.id = alerts."ticketId"
      and tickets."offeredSiteId" is not null`,
  `create index alerts_on_offer on alerts ("orgId", "offeredSiteId", seq)
    where "offeredSiteId" is not null`,
  `create index alerts_by_site on alerts ("orgId", "siteId", seq)`,
  `create index alerts_by_type on alerts ("orgId", type, seq)`,
  `create table alert_site_reads (
    ${orgColumn(text)},
    "memberId" ${text} not null,
    "siteId" ${text} not null,
    "throughSeq" bigint not null,
    primary key ("orgId", "memberId", "siteId"),
    ${belongsTo('memberId', 'members')} on delete cascade,
    ${belongsTo('siteId', 'sites')}
  ) ${compact}`,
];

// How many of a large organisation's alerts share an index's first column, its first two, and so on.
const ALERTS_PER_KEY = {
  sqlite_autoindex_alerts_1: [200_000, 1],
  sqlite_autoindex_alerts_2: [200_000, 1],
  alerts_by_ticket: [200_000, 2, 1],
  alerts_by_response: [200_000, 2],
  alerts_by_assignee: [200_000, 100, 1],
  alerts_by_round: [200_000, 100, 50, 1],
  alerts_on_offer: [200_000, 40, 1],
  alerts_by_site: [200_000, 400, 1],
  alerts_by_type: [200_000, 70_000, 1],
};

export const regions = (schema) => [
  ...[places, tickets, alerts].flatMap((part) => part(schema)),
  ...schema.indexHints('alerts', ALERTS_PER_KEY),
];
