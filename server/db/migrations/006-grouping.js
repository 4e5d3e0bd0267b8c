// Rules that judge each site alone, and that group and assign their tickets.
import { belongsTo, orgColumn } from './001-core.js';

const rules = ({ text, compact }) => [
  ...['perSite', 'groupTickets', 'assign'].map(
    (flag) => `alter table alert_rules add column "${flag}" smallint not null default 0`,
  ),
  `alter table alert_rules add column priority ${text} not null default 'high'`,
  // The region whose sites a KPI was pooled over, as such an alert has no site to tell it by.
  `alter table alerts add column "pooledRegionId" ${text}`,
  // `siteId` is blank for the answers that have no site.
  `create table rule_site_states (
    ${orgColumn(text)},
    "ruleId" ${text} not null,
    "siteId" ${text} not null,
    state ${text} not null,
    primary key ("orgId", "ruleId", "siteId"),
    ${belongsTo('ruleId', 'alert_rules')} on delete cascade
  ) ${compact}`,
];

const groups = ({ text }) => [
  `alter table tickets add column "ruleId" ${text}`,
  `alter table tickets add column "groupKey" ${text}`,
  // The answers that have joined since the last `repeat`: how many, and the first one's `seq`.
  `alter table tickets add column unreported integer not null default 0`,
  `alter table tickets add column "unreportedFrom" bigint`,
  `alter table tickets add column "repeatedAt" bigint`,
  `update tickets set "ruleId" = alerts."ruleId" from alerts
    where alerts."orgId" = tickets."orgId" and alerts."ticketId" = tickets.id
      and "openedTicket" = 1 and status != 'closed'`,
  `update tickets set "groupKey" = "ruleId" || ' ' || "surveyId" || ' ' || coalesce("siteId", '')
    where done = 0 and "ruleId" is not null`,
  `create index tickets_by_group on tickets ("orgId", "groupKey", number)
    where "groupKey" is not null`,
  `create index tickets_unreported on tickets ("orgId", "unreportedFrom")
    where "unreportedFrom" is not null`,
  // A stored link is its ticket's first answer, so 0 puts it in the right place.
  `alter table response_tickets add column "responseAt" bigint not null default 0`,
  `alter table response_tickets add column "responseSeq" bigint not null default 0`,
  `drop index response_tickets_by_ticket`,
  `create index response_tickets_by_ticket
    on response_tickets ("orgId", "ticketId", "responseAt", "responseSeq")`,
];

const ages = (now) => [
  `alter table tickets add column "unresolvedSince" bigint`,
  // Upgrading must raise no alert. So an overdue ticket keeps its age, and one that was reopened
  // after its alert, which may be long ago, starts a new age now.
  `update tickets set "unresolvedSince" = case
    when overdue = 1 then "createdAt"
    when exists (
      select 1 from alerts where alerts."orgId" = tickets."orgId" and "ticketId" = tickets.id
        and type = 'unresolved_ticket_over') then ${now}
    else coalesce((
      select max(at) from ticket_events
      where ticket_events."orgId" = tickets."orgId" and "ticketId" = tickets.id
        and kind = 'status' and "to" = 'open'
    ), "createdAt") end where done = 0`,
  `drop index tickets_by_age`,
  `create index tickets_by_age on tickets ("orgId", "unresolvedSince", number)
    where "unresolvedSince" is not null`,
];

export const grouping = (schema, now) => [...rules(schema), ...groups(schema), ...ages(now)];
