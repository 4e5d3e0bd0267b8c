// A channel for each region, an outbox with priorities, and linked accounts. The keys of the chat
// tables change, so their rows are set aside while they are made anew.
import { belongsTo, orgColumn } from './001-core.js';

const REMADE = ['chat_messages', 'chat_threads', 'chat_outbox', 'integrations'];

const setAside = () =>
  REMADE.flatMap((table) => [
    `create table old_${table} as select * from ${table}`,
    `drop table ${table}`,
  ]);

// `regionId` is '' for the organisation's own channel. `collecting` is set from its first code on,
// also while a replacement waits for another. `attempt` is the send that may be under way.
const channels = ({ text }) => [
  `create table integrations (
    ${orgColumn(text)},
    platform ${text} not null,
    "regionId" ${text} not null default '',
    "channelRef" ${text} not null,
    "channelId" ${text} not null,
    connected smallint not null,
    collecting smallint not null default 0,
    "postAlerts" smallint not null default 0,
    "connectCode" ${text},
    "codeExpiresAt" bigint,
    cursor ${text} not null,
    attempt ${text},
    "haltReason" ${text},
    "sendError" ${text},
    "listenError" ${text},
    primary key ("orgId", platform, "regionId")
  )`,
  `create index integrations_by_channel on integrations (platform, "channelId")`,
  `create unique index integrations_one_owner on integrations (platform, "channelId")
    where connected = 1`,
  `insert into integrations
    select "orgId", platform, '', "channelRef", "channelId", connected, connected, 0, "connectCode",
      "codeExpiresAt", cursor, null, "haltReason", "sendError", "listenError"
    from old_integrations`,
  `update integrations set collecting = 1
    where ("orgId", platform) in (select "orgId", platform from old_chat_outbox)`,
  `alter table organisations add column "usesChat" smallint not null default 0`,
  `update organisations set "usesChat" = 1 where id in (select "orgId" from integrations)`,
];

// Both outlive a disconnection, so that old threads work again if their channel comes back.
const threads = ({ text, compact }) => [
  `create table chat_threads (
    ${orgColumn(text)},
    platform ${text} not null,
    "ticketId" ${text} not null,
    "channelId" ${text} not null,
    "rootId" ${text} not null,
    "latestId" ${text} not null,
    primary key ("orgId", platform, "ticketId"),
    ${belongsTo('ticketId', 'tickets')}
  ) ${compact}`,
  `insert into chat_threads select "orgId", platform, "ticketId", "channelId", "rootId", "latestId"
    from old_chat_threads join old_integrations using ("orgId", platform)`,
  // `ended` is set on the root of a thread that has said that its ticket moved.
  `create table chat_messages (
    ${orgColumn(text)},
    platform ${text} not null,
    "remoteId" ${text} not null,
    "ticketId" ${text} not null,
    "rootId" ${text} not null,
    "authorHash" ${text},
    ended smallint not null default 0,
    primary key ("orgId", platform, "remoteId"),
    ${belongsTo('ticketId', 'tickets')}
  ) ${compact}`,
  `insert into chat_messages
    select "orgId", platform, "remoteId", "ticketId", coalesce("rootId", "remoteId"), "authorHash", 0
    from old_chat_messages left join chat_threads using ("orgId", platform, "ticketId")`,
];

const outbox = ({ text, compact }) => [
  `create table chat_outbox (
    ${orgColumn(text)},
    seq bigint not null,
    platform ${text} not null,
    "regionId" ${text} not null,
    kind ${text} not null,
    topic ${text} not null,
    rank smallint not null,
    held smallint not null,
    "ticketId" ${text},
    "eventId" ${text},
    "alertId" ${text},
    "toldId" ${text},
    "remoteId" ${text},
    text ${text},
    primary key ("orgId", seq, platform),
    foreign key ("orgId", platform, "regionId") references integrations on delete cascade,
    ${belongsTo('ticketId', 'tickets')},
    ${belongsTo('eventId', 'ticket_events')},
    ${belongsTo('alertId', 'alerts')} on delete cascade
  )`,
  // Plans are often made while it is empty. The conditions keep each index to its own queries.
  `create index chat_outbox_in_line on chat_outbox ("orgId", platform, "regionId", rank, seq)
    where held = 0`,
  `create index chat_outbox_by_topic on chat_outbox ("orgId", topic, platform, "regionId", rank)
    where topic is not null`,
  `create index chat_outbox_by_alert on chat_outbox ("orgId", "alertId")
    where "alertId" is not null`,
  `insert into chat_outbox
      ("orgId", seq, platform, "regionId", kind, topic, rank, held, "ticketId", "eventId")
    select waiting."orgId", waiting.seq, platform, '',
      case kind when 'created' then 'opening' else 'event' end, "ticketId", 3, 0, "ticketId", id
    from old_chat_outbox waiting
      join ticket_events on ticket_events."orgId" = waiting."orgId" and id = "eventId"`,
  `update integrations set attempt = '{"key":"' || "attemptKey" || '","cursor":"' || "attemptCursor"
      || '","seq":' || seq || ',"kind":"' || kind || '","ticketId":"' || "ticketId" || '","rootId":'
      || case "attemptOpensThread" when 1 then 'null' else '"' || coalesce("rootId", '-') || '"' end
      || '}'
    from old_chat_outbox begun join chat_outbox using ("orgId", platform, seq)
      left join chat_threads using ("orgId", platform, "ticketId")
    where "attemptKey" is not null
      and begun."orgId" = integrations."orgId" and begun.platform = integrations.platform`,
  `alter table organisations add column "lastPostSeq" bigint not null default 0`,
  `update organisations set "lastPostSeq" = "lastEventSeq"`,
  // Until then, further alerts on this topic are held, to follow as one post.
  `create table chat_holds (
    ${orgColumn(text)},
    platform ${text} not null,
    topic ${text} not null,
    "endsAt" bigint not null,
    primary key ("orgId", platform, topic)
  ) ${compact}`,
];

const people = ({ text, compact }) => [
  `create table chat_links (
    ${orgColumn(text)},
    "memberId" ${text} not null,
    platform ${text} not null,
    "accountId" ${text} not null,
    name ${text} not null,
    primary key ("orgId", "memberId", platform),
    unique ("orgId", platform, "accountId"),
    ${belongsTo('memberId', 'members')} on delete cascade
  ) ${compact}`,
  `create table chat_link_codes (
    ${orgColumn(text)},
    "memberId" ${text} not null,
    platform ${text} not null,
    "codeHash" ${text} not null,
    "expiresAt" bigint not null,
    primary key ("orgId", "memberId", platform),
    ${belongsTo('memberId', 'members')} on delete cascade
  ) ${compact}`,
  `alter table ticket_events add column "writtenAt" bigint`,
  `alter table ticket_events add column edited smallint not null default 0`,
];

const clearAway = () => REMADE.map((table) => `drop table old_${table}`);

export const chatReach = (schema) =>
  [setAside, channels, threads, outbox, people, clearAway].flatMap((part) => part(schema));
