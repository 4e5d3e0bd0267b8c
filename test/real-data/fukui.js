// Visitors' answers from the Fukui Tourism Federation (福井県観光連盟), FTAS, under CC BY 4.0.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { addSite, addSurvey, answer } from '../support/fixtures.js';

if (!process.env.SHARED_DIR)
  throw new Error('Set SHARED_DIR to the folder that holds data/fukui-2025.csv');
const read = (name) => readFile(join(process.env.SHARED_DIR, 'data', name), 'utf8');

export const rows = parse(await read('fukui-2025.csv'), { columns: true }).sort(
  (a, b) => Date.parse(a.answered_at) - Date.parse(b.answered_at),
);
export const expected = JSON.parse(await read('fukui-2025-expected.json'));
export const KINDS = ['nps', 'csat'];

/**
 * Posts each visitor's two scores through intake, the comment with the NPS one. Most go when they
 * were given. Every tenth waits for the last second of its day, Tokyo time, and those go newest
 * first. `atEndOf(day, admin)` runs after them.
 */
export async function replayFukui(server, atEndOf) {
  server.clock.set(rows[0].answered_at);
  const admin = await server.signUp({ organisationName: '福井県観光連盟', timeZone: 'Asia/Tokyo' });
  const nps = await addSurvey(admin, { name: 'Would you recommend us?', kind: 'nps' });
  const csat = await addSurvey(admin, { name: 'How was your visit?', kind: 'csat' });
  const siteIds = {};
  for (const { site } of rows) siteIds[site] ??= (await addSite(admin, site)).id;

  function post(row, sentWith) {
    const details = { siteId: siteIds[row.site], ...sentWith };
    return Promise.all([
      answer(server, nps, row.nps, { ...details, comment: row.comment }),
      answer(server, csat, row.csat, details),
    ]);
  }

  const heldBack = [];
  for (const [index, row] of rows.entries()) {
    server.clock.set(row.answered_at);
    if (index % 10 === 0) heldBack.unshift(row);
    else await post(row);
    const day = row.answered_at.slice(0, 10);
    if (rows[index + 1]?.answered_at.startsWith(day)) continue;
    server.clock.set(`${day}T23:59:59+09:00`);
    for (const late of heldBack.splice(0)) await post(late, { answeredAt: late.answered_at });
    await atEndOf(day, admin);
  }
  return { admin, surveys: { nps, csat }, siteIds };
}
