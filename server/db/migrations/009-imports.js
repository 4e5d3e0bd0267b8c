import { belongsTo, orgColumn } from './001-core.js';

export const imports = ({ text, compact }) => [
  `create table imports (
    ${orgColumn(text)},
    id ${text} not null,
    seq bigint not null,
    "surveyId" ${text} not null,
    "fileHash" ${text} not null,
    "fileName" ${text},
    state ${text} not null,
    total bigint not null,
    skipped bigint not null,
    "jobId" ${text} not null,
    "createdBy" ${text} not null,
    "createdAt" bigint not null,
    "stagedAt" bigint not null,
    primary key ("orgId", id),
    unique ("orgId", seq),
    ${belongsTo('surveyId', 'surveys')}
  )`,
  `alter table organisations add column "lastImportSeq" bigint not null default 0`,
  // Rows that wait to be recorded, as JSON. `answeredAt` is the earliest in the block.
  `create table import_blocks (
    ${orgColumn(text)},
    "importId" ${text} not null,
    "answeredAt" bigint not null,
    line bigint not null,
    content ${text} not null,
    primary key ("orgId", "importId", "answeredAt", line),
    ${belongsTo('importId', 'imports')}
  )`,
  // The responses that an import added, as runs of their sequence numbers.
  `create table import_spans (
    ${orgColumn(text)},
    "importId" ${text} not null,
    "firstSeq" bigint not null,
    "lastSeq" bigint not null,
    primary key ("orgId", "importId", "firstSeq"),
    ${belongsTo('importId', 'imports')}
  ) ${compact}`,
  // The sites that it created, or added to its survey's list.
  `create table import_sites (
    ${orgColumn(text)},
    "importId" ${text} not null,
    "siteId" ${text} not null,
    created smallint not null,
    primary key ("orgId", "importId", "siteId"),
    ${belongsTo('importId', 'imports')},
    ${belongsTo('siteId', 'sites')}
  ) ${compact}`,
  `create index import_sites_by_site on import_sites ("orgId", "siteId")`,
];
