// Recomputing all that is derived from what people sent: counts, folded text and search terms.
import { nameColumns } from './db/names.js';
import { nextRows } from './db/positions.js';
import { overwriting } from './db/rows.js';
import { tableNamed } from './db/tables.js';
import { startJob } from './jobs/jobs.js';
import { beginRecount, intendedZone, RECOUNT_STAGES } from './kpis/recount.js';
import { searchColumns as responseColumns } from './responses/record.js';
import { fitStep } from './responses/sizes.js';
import { indexResponses } from './responses/terms.js';
import { searchColumns as ticketColumns } from './tickets/columns.js';
import { indexTickets } from './tickets/search.js';

/** A stage that gives each row of a table the columns that `derive` makes of it, and its terms. */
const refreshing = (table, derive, index, shorten) =>
  async function refresh(tx, step) {
    const { key } = tableNamed(table);
    const fitting = (await shorten?.(tx, key, step)) ?? step;
    const { rows, position } = await nextRows(tx.select(table).selectAll(), key, fitting);
    if (rows.length === 0) return;
    const columns = Object.keys(derive(rows[0]));
    const fresh = rows.map((row) => ({ ...row, ...derive(row) }));
    const changed = fresh.filter((row, at) => columns.some((name) => row[name] !== rows[at][name]));
    await tx.insert(table, changed, overwriting(columns));
    await index?.(tx, fresh);
    return { done: index ? rows.length : 0, rows: rows.length, position };
  };

export const REBUILD_STAGES = [
  ...['members', 'regions', 'sites', 'surveys'].map((table) =>
    refreshing(table, (row) => nameColumns(row.name, row.email)),
  ),
  (tx) => beginRecount(tx, intendedZone(tx.organisation)),
  ...RECOUNT_STAGES,
  refreshing('tickets', ticketColumns, indexTickets),
  refreshing('responses', responseColumns, indexResponses, fitStep),
];

export function startRebuild(tx) {
  const { lastResponseSeq, lastTicketNumber } = tx.organisation;
  return startJob(tx, { kind: 'rebuild', total: 2 * lastResponseSeq + lastTicketNumber });
}
