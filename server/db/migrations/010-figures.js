// Counts by calendar month take the place of ten-day blocks, and are added up from the days' counts.
// Tickets get the indexes that their summary is read from.
import { orgColumn } from './001-core.js';

const KEY = '"orgId", generation, period, source, "siteId"';
const TOTALS = ['count', 'points', ...Array.from({ length: 11 }, (_, score) => `score${score}`)];

// The engines share no date function, so the first of the month is found in whole numbers. Years
// are taken to start in March, which puts the leap day last, and repeat every 146,097 days.
const DAY_OF_CENTURY = '(4 * (period + 719468) + 3) % 146097 / 4';
const DAY_OF_YEAR = `(4 * (${DAY_OF_CENTURY}) + 3) % 1461 / 4`;
const FIRST_OF_MONTH = `period - (5 * (${DAY_OF_YEAR}) + 2) % 153 / 5`;

const months = ({ text, compact }) => [
  `drop table block_counts`,
  `create table month_counts (
    ${orgColumn(text)},
    generation integer not null,
    period integer not null,
    source ${text} not null,
    "siteId" ${text} not null,
    ${TOTALS.map((total) => `${total} integer not null`).join(', ')},
    primary key (${KEY})
  ) ${compact}`,
  `insert into month_counts
    select "orgId", generation, ${FIRST_OF_MONTH}, source, "siteId",
      ${TOTALS.map((total) => `sum(${total})`).join(', ')}
    from day_counts group by 1, 2, 3, 4, 5 order by 1, 2, 3, 4, 5`,
];

// Partial, so that intake writes only the first, and no list's query can take one for its own.
const tickets = [
  `create index tickets_unresolved
    on tickets ("orgId", "siteId", "resolvedAt", "createdAt", overdue, "assigneeId")
    where "resolvedAt" is null`,
  `create index tickets_resolved on tickets ("orgId", "siteId", "resolvedAt", "createdAt")
    where "resolvedAt" is not null`,
  `create index tickets_by_wait
    on tickets ("orgId", ("resolvedAt" - "createdAt"), "resolvedAt", "createdAt")
    where "resolvedAt" is not null`,
];

export const figures = (schema) => [
  ...months(schema),
  ...tickets,
  ...schema.readFromIndexes('tickets'),
  ...schema.plannerHints({ largeTables: ['month_counts'], responsesPerKey: {} }),
];
