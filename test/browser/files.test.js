import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { lines } from '../support/files.js';
import { addSurvey, addTicket, answer } from '../support/fixtures.js';
import { startApp } from './support/app.js';
import { button, fill, openRow, openTab, pick, see, tap, text } from './support/controls.js';
import { chooseFile, download, openImport } from './support/files.js';
import { assertAccessible, screenshot } from './support/inspect.js';
import { applyFilters } from './support/lists.js';
import { networkOf, SLOW_MS } from './support/network.js';

const HISTORY = lines(
  'Timestamp;Branch;Nights;Would you recommend us?;Why?;Email',
  '03/04/2025 09:15;Harbour;2;9;Lovely view, and the staff remembered our names;ann@example.org',
  '05/06/2025 17:39;Old Town;1;3;No soap;bob@example.org',
  '06/06/2025 08:00;Old Town;4;;;',
);

async function inspect(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await assertAccessible(page);
    await screenshot(page, `${name}-${colorScheme}`);
  }
}

async function openImporting(t) {
  const { server, open } = await startApp(t);
  const admin = await server.signUp({ timeZone: 'Europe/London' });
  const survey = await addSurvey(admin);
  const page = await open({ as: admin });
  const network = await networkOf(page);
  await openImport(page, survey);
  return { open, admin, survey, page, network };
}

test('a file is checked, corrected, imported once despite a double tap, and undone elsewhere', async (t) => {
  const { open, admin, survey, page, network } = await openImporting(t);
  const other = await open({ as: await admin.invite('admin') });
  await openImport(other, survey);
  await inspect(page, 'import-start');

  await chooseFile(page, 'history.csv', HISTORY);
  await see(page, 'Does the day or the month come first?');
  assert.ok(await button(page, 'Import').isDisabled());
  await inspect(page, 'import-question');
  network.setLatency(SLOW_MS);
  await pick(page, 'Order of dates', 'Day first');
  await pick(page, 'Comment', 'None');
  await see(page, '3 of 3 kept as answers');
  await pick(page, 'Comment', 'Why?');
  await see(page, '2 of 2 kept as answers');
  await openRow(page, 'Other columns');
  await page.getByRole('switch', { name: 'Email' }).click();
  await inspect(page, 'import-columns');
  await tap(page, 'Done');
  for (const words of [
    'Harbour · 1 other answer',
    '3 Apr 2025, 09:15',
    'Creates 2 sites: Harbour, Old Town.',
  ])
    await see(page, words);
  await button(page, 'Import 2 responses').scrollIntoViewIfNeeded();
  await inspect(page, 'import-preview');

  await button(page, 'Import 2 responses').dblclick();
  await see(page, 'Imported 2 responses. Skipped 1 row with no score.');
  const [newest, ...rest] = await admin.all('/responses');
  assert.deepEqual(
    [rest.length, newest.answeredAt, newest.siteName, newest.comment, newest.answers],
    [1, '2025-06-05T16:39:00.000Z', 'Old Town', 'No soap', { Nights: '1' }],
  );
  await button(page, 'Undo history.csv').waitFor();
  assert.equal(await page.getByRole('alert').count(), 0);
  await inspect(page, 'import-done');

  await tap(other, 'Undo history.csv');
  await tap(other, 'Erase for good');
  await see(other, 'The import is undone.');
  await text(page, 'Past imports').waitFor({ state: 'hidden' });
  assert.deepEqual([await admin.all('/responses'), await admin.all('/sites')], [[], []]);
});

test('a workbook, bad rows and an unclear encoding each say what to do', async (t) => {
  const { page } = await openImporting(t);
  await page.setViewportSize({ width: 320, height: 700 });
  await chooseFile(page, 'history.xlsx', 'PK\x03\x04');
  await see(page, /workbook.*Save As/);
  await chooseFile(page, 'bad.csv', lines('Date,Score', '2025-01-01,9', '2025-01-02,11'));
  await see(page, /Line 3: The score “11”/);
  assert.ok(await button(page, 'Import').isDisabled());
  await inspect(page, 'import-problems');

  const mac = iconv.encode(lines('Date,Score,Comment', '2025-01-01,9,The men’s room'), 'macintosh');
  await chooseFile(page, 'mac.csv', mac, 'Change');
  await see(page, 'Which script is the file in?');
  await pick(page, 'Encoding', 'Western, Mac');
  await see(page, 'The men’s room');
  await tap(page, 'Import 1 response');
  await see(page, 'Imported 1 response.');
});

test('an import whose reply was lost is not made twice', async (t) => {
  const { admin, page, network } = await openImporting(t);
  await chooseFile(page, 'one.csv', lines('Date,Score', '2025-01-01,9'));
  await Promise.all([network.loseReply(/^POST .*fileName/), tap(page, 'Import 1 response')]);
  await tap(page, 'Import 1 response');
  await see(page, 'This file has already been imported into this survey');
  await button(page, 'Undo one.csv').waitFor();
  assert.equal((await admin.all('/responses')).length, 1);
});

test('a manager downloads the filtered Feed and the tickets, and is told of a failure', async (t) => {
  const { server, open } = await startApp(t);
  const admin = await server.signUp();
  const survey = await addSurvey(admin);
  for (const comment of ['No soap', 'Lovely']) await answer(server, survey, 5, { comment });
  await addTicket(admin);
  const page = await open({ as: await admin.invite('manager') });
  const network = await networkOf(page);
  await openTab(page, 'Feed');
  await applyFilters(page, () => fill(page, { Keyword: 'soap' }));
  await tap(page, 'More actions');
  network.failReads(/export/);
  await tap(page, 'Export as CSV');
  await see(page, 'Something went wrong');
  network.mend();
  const { name, records } = await download(page);
  assert.match(name, /^responses-\d{4}-\d\d-\d\d\.csv$/);
  assert.deepEqual(
    records.map(({ comment }) => comment),
    ['No soap'],
  );
  await see(page, `Exported ${name}.`);
  await inspect(page, 'export');
  await tap(page, 'Close');

  await openTab(page, 'Tickets');
  await tap(page, 'More actions');
  assert.equal((await download(page)).records[0].title, 'Soap dispenser empty');
});
