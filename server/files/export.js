// Streams a list as CSV, a page at a time. A failure breaks the connection, so that no reader takes
// part of a file for the whole.
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import Papa from 'papaparse';
import { dayAt } from '../../domain/calendar.js';
import { may } from '../../domain/roles.js';
import { inBoth } from '../db/sight.js';
import { allowWhileMoving } from '../http/deadlines.js';
import { forbidden } from '../problems.js';

/**
 * @typedef {object} Sheet
 * @property {string} name
 * @property {string[]} columns
 * @property {(after, wanted: number) => Promise<{ rows: any[][], position }>} page Up to `wanted`
 *   rows, with people's text guarded, and the position to go on from unless they are the last.
 */

const [FIRST_ROWS, MOST_ROWS] = [50, 500];
const PAGE_CHARACTERS = 128_000;
const BOM = '\ufeff';

// A spreadsheet may also split at these, and would then run what follows one.
const quotes = (cell) => /[;\t]/.test(cell);

const asCsv = (rows) => `${Papa.unparse(rows, { quotes })}\r\n`;

async function requireSameSight({ sessions }, { db, session, member }) {
  const now = await sessions.confirmMember(db.unscoped, session);
  const stillSeen = inBoth(member.siteIds, now.siteIds);
  if (!may(now, 'monitor') || stillSeen?.length !== member.siteIds?.length) throw forbidden();
}

async function* piecesOf(services, call, { columns, page }) {
  yield BOM + asCsv([columns]);
  let [after, wanted] = [undefined, FIRST_ROWS];
  do {
    await yieldToOthers();
    const { rows, position } = await page(after, wanted);
    await requireSameSight(services, call);
    after = position;
    if (rows.length === 0) continue;
    const text = asCsv(rows);
    wanted = Math.min(Math.ceil((PAGE_CHARACTERS * rows.length) / text.length), MOST_ROWS);
    yield text;
  } while (after !== null);
}

export function sendSheet(services, call, sheet) {
  const { reply, now, organisation } = call;
  const fileName = `${sheet.name}-${dayAt(now, organisation.timeZone)}.csv`;
  allowWhileMoving(reply.request.raw);
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .inPieces(piecesOf(services, call, sheet));
}
