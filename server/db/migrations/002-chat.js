import { belongsTo, orgColumn } from './001-core.js';

const OF_INTEGRATION = `${belongsTo('platform', 'integrations', 'platform')} on delete cascade`;

export const chat = ({ text, compact }) => [
  `create table integrations (
    ${orgColumn(text)},
    platform ${text} not null,
    "channelRef" ${text} not null,
    "channelId" ${text} not null,
    connected smallint not null,
    "connectCode" ${text},
    "codeExpiresAt" bigint,
    cursor ${text} not null,
    "haltReason" ${text},
    "sendError" ${text},
    "listenError" ${text},
    primary key ("orgId", platform)
  )`,
  `create index integrations_by_channel on integrations (platform, "channelId")`,
  `create unique index integrations_one_owner on integrations (platform, "channelId")
    where connected = 1`,
  // The attempt columns are written before a send, so that its outcome can be found after a crash.
  `create table chat_outbox (
    ${orgColumn(text)},
    platform ${text} not null,
    seq bigint not null,
    "eventId" ${text} not null,
    "attemptKey" ${text},
    "attemptCursor" ${text},
    "attemptOpensThread" smallint,
    primary key ("orgId", platform, seq),
    ${OF_INTEGRATION},
    ${belongsTo('eventId', 'ticket_events')}
  ) ${compact}`,
  `create table chat_threads (
    ${orgColumn(text)},
    platform ${text} not null,
    "ticketId" ${text} not null,
    "rootId" ${text} not null,
    "latestId" ${text} not null,
    primary key ("orgId", platform, "ticketId"),
    ${OF_INTEGRATION},
    ${belongsTo('ticketId', 'tickets')}
  ) ${compact}`,
  // Every message of a ticket's thread, ours or a person's. A Matrix id is a name, hence the hash.
  `create table chat_messages (
    ${orgColumn(text)},
    platform ${text} not null,
    "remoteId" ${text} not null,
    "ticketId" ${text} not null,
    "authorHash" ${text},
    primary key ("orgId", platform, "remoteId"),
    ${OF_INTEGRATION},
    ${belongsTo('ticketId', 'tickets')}
  ) ${compact}`,
];
