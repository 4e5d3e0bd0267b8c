import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { MAX_FILE_BYTES } from '../../domain/inputs/files.js';
import { TABLES } from '../../server/db/tables.js';
import { TABLES_AT_SITES } from '../../server/files/unused-sites.js';
import { times } from '../support/bulk.js';
import { eventually } from '../support/eventually.js';
import {
  ALL_FOUR,
  COLUMNS,
  importFile,
  lines,
  longFile,
  preview,
  upload,
} from '../support/files.js';
import {
  addRule,
  addSite,
  addSurvey,
  addTicket,
  answer,
  finished,
  setScope,
  together,
} from '../support/fixtures.js';
import { expectRefusal, expectStatus, withQuery } from '../support/http.js';
import { startTestServer } from '../support/server.js';
import { ENGINE } from '../support/storage.js';

const server = await startTestServer({ after }, { now: '2026-03-10T12:00:00Z' });
const { storage } = server;

async function scene(surveyDetails) {
  const admin = await server.signUp({ timeZone: 'Europe/London' });
  return { admin, survey: await addSurvey(admin, surveyDetails) };
}

const undo = async (admin, { importId }) =>
  finished(admin, expectStatus(await admin.delete(`/imports/${importId}`), 202));
const siteNames = async (admin) =>
  (await admin.all('/sites', { archived: 'any' })).map(({ name }) => name);
const jobOnce = (admin, { id }, check) =>
  eventually(async () => {
    const job = await admin.read(`/jobs/${id}`);
    return check(job) && job;
  });

async function assertNothingLeft(admin) {
  for (const table of ['responses', 'imports', 'import_blocks', 'import_spans', 'import_sites']) {
    const rows = await storage.query(`select 1 from ${table} where "orgId" = ?`, [
      admin.organisation.id,
    ]);
    assert.equal(rows.length, 0, table);
  }
}

function beginUpload(admin, survey, headers) {
  const path = withQuery('/imports', { surveyId: survey.id, ...COLUMNS });
  const own = { authorization: `Bearer ${admin.token}`, 'content-type': 'text/csv' };
  return request(server.url + path, { method: 'POST', headers: { ...own, ...headers } }).on(
    'error',
    () => {},
  );
}

const HISTORY = lines(
  'Date,Site,Score,Comment,Room,10,2',
  '2024-03-05 09:30,Lobby,3,"Cold,\nand dark",101,Yes,No',
  '2024-07-05 09:30,Spa,,No score,,,',
  '2024-07-06 00:30, spa ,0,,,,',
);

test('a dry run guesses the columns, shows the rows as they will be read, and stores nothing', async () => {
  const { admin, survey } = await scene();
  await addSite(admin, 'LOBBY');
  const found = await preview(admin, survey, HISTORY);
  assert.deepEqual(found.columns, ['Date', 'Site', 'Score', 'Comment', 'Room', '10', '2']);
  assert.deepEqual(found.mapping, {
    ...ALL_FOUR,
    dateOrder: null,
    timeZone: 'Europe/London',
    encoding: 'UTF-8',
  });
  assert.deepEqual(
    [found.total, found.skipped, found.newSites, found.problems],
    [2, 1, ['spa'], []],
  );
  assert.deepEqual(found.sample[1], {
    line: 5,
    score: 0,
    answeredAt: '2024-07-05T23:30:00.000Z',
    site: 'spa',
    comment: null,
    answers: {},
  });
  const { schema } = server.app.routeTable.find(
    ({ method, url }) => method === 'POST' && url === '/imports',
  );
  assert.deepEqual(schema.response[200].parse(found), found);
  assert.equal((await preview(admin, survey, HISTORY, { site: '' })).mapping.site, null);
  assert.deepEqual(await siteNames(admin), ['LOBBY']);
  await assertNothingLeft(admin);
});

test('history counts on its own days, with its other columns as answers in their order', async () => {
  const { admin, survey } = await scene();
  const job = await importFile(admin, survey, HISTORY, { ...ALL_FOUR, fileName: 'old.csv' });
  assert.deepEqual([job.done, job.total, job.skipped], [2, 2, 1]);
  const [first, ...others] = await admin.all('/responses', {
    from: '2024-03-05',
    to: '2024-03-05',
  });
  assert.deepEqual(
    [others, first.score, first.siteName, first.comment, first.questions, first.receivedAt],
    [[], 3, 'Lobby', 'Cold,\nand dark', ['Room', '10', '2'], '2026-03-10T12:00:00.000Z'],
  );
  assert.equal((await admin.read('/kpis')).nps.count, 0);

  await importFile(admin, survey, lines('Date,Score', ...times(5, () => '2026-03-05,10')));
  const { points } = await admin.read('/kpis/trend', { kind: 'nps', period: 7 });
  assert.deepEqual(
    points.filter(({ count }) => count).map(({ date, value }) => [date, value]),
    [['2026-03-05', 100]],
  );
  assert.deepEqual(
    (await admin.all('/imports')).map(({ fileName, total, state }) => [fileName, total, state]),
    [
      [null, 5, 'done'],
      ['old.csv', 2, 'done'],
    ],
  );
});

test('omit leaves columns out, and too many answers is a problem that says so', async () => {
  const { admin, survey } = await scene();
  const answersWith = async (omit) =>
    (await preview(admin, survey, HISTORY, { omit })).sample[0].answers;
  assert.deepEqual(await answersWith(['10', '2']), { Room: '101' });
  assert.deepEqual(await answersWith('*'), {});
  expectRefusal(
    await upload(admin, survey, HISTORY, { ...COLUMNS, omit: 'Email' }),
    422,
    /no column “Email”/,
  );

  const wide = lines(
    ['Date,Score', ...times(101, (n) => `Q${n}`)],
    ['2025-01-01,9', ...times(101, () => 'a')],
  );
  expectRefusal(await upload(admin, survey, wide, COLUMNS), 422, /Too many answers: 101.*omit/);
  await importFile(admin, survey, wide, { ...COLUMNS, omit: 'Q0' });
});

test('any bad row refuses the file, with the first 20 problems by the file’s own lines', async () => {
  const { admin, survey } = await scene();
  const file = lines(
    'Date,Score,Site,Comment',
    '2025-01-01,9,Lobby,"One\r\ntwo"',
    '',
    '2025-01-01,11,,',
    '2025-02-30,9,,',
    ',9,,',
    '2026-03-11,9,,',
    '2025-01-01,9,,Unquoted, with a comma',
    `2025-01-01,9,${'s'.repeat(61)},`,
    `2025-01-01,9,,${'c'.repeat(2001)}`,
    ...times(30, () => '2025-01-01,6.5,,'),
  );
  const { problems } = expectRefusal(await upload(admin, survey, file, ALL_FOUR), 422, /Line 5/);
  assert.deepEqual(
    problems.map(({ line }) => line),
    times(20, (n) => n + 5),
  );
  const causes = [
    /“11”.*0 to 10/,
    /not a real date/,
    /no date/,
    /future/,
    /5 cells/,
    /site.*60/,
    /comment.*2,000/,
    /“6.5”/,
  ];
  for (const [at, cause] of causes.entries()) assert.match(problems[at].message, cause);
  assert.deepEqual((await preview(admin, survey, file, ALL_FOUR)).problems, problems);
  assert.deepEqual(await siteNames(admin), []);
  await assertNothingLeft(admin);
});

test('a request that cannot be carried out names its field', async () => {
  const { admin, survey } = await scene();
  const [anonymous, archived] = [
    await addSurvey(admin, { anonymous: true }),
    await addSurvey(admin),
  ];
  await admin.change(`/surveys/${archived.id}`, { archived: true });
  const mistakes = [
    { score: undefined },
    { answeredAt: '' },
    { score: 'Points' },
    { comment: 'Score' },
    { site: 'a\0' },
    { dateOrder: 'dym' },
    { timeZone: 'Mars/Base' },
    { encoding: 'Morse' },
    { encoding: 'constructor' },
    { surveyId: anonymous.id },
    { surveyId: anonymous.id, dryRun: true },
    { surveyId: archived.id },
  ];
  for (const mistake of mistakes) {
    const reply = await upload(admin, survey, HISTORY, { ...COLUMNS, ...mistake });
    assert.deepEqual(
      Object.keys(expectRefusal(reply, 422, undefined, JSON.stringify(mistake)).fields),
      Object.keys(mistake).slice(0, 1),
    );
  }
});

test('the same file goes into a survey once, also when sent twice at once, unless it is undone', async () => {
  const { admin, survey } = await scene();
  const replies = await together(2, () => upload(admin, survey, HISTORY, COLUMNS));
  const [taken, refused] = replies.sort((a, b) => a.status - b.status);
  assert.equal(expectRefusal(refused, 409).code, 'already_imported');
  const job = await finished(admin, taken.body);
  assert.equal((await preview(admin, survey, HISTORY)).alreadyImported, true);
  await importFile(admin, await addSurvey(admin), HISTORY);

  await undo(admin, job);
  expectRefusal(await admin.delete(`/imports/${job.importId}`), 404);
  await importFile(admin, survey, HISTORY);
  assert.equal((await admin.all('/responses', { surveyId: survey.id })).length, 2);
});

test('importing raises nothing, and a KPI rule counts its answers when next judged', async () => {
  const { admin, survey } = await scene();
  await addRule(admin, { autoTicket: true });
  await addRule(admin, { type: 'kpi_below', threshold: 0 });
  await answer(server, survey, 10);
  const socket = await admin.listen();
  await importFile(admin, survey, lines('Date,Score', ...times(5, () => '2026-03-10 11:00,0')));
  await socket.waitFor('records:changed');
  assert.deepEqual(
    socket.events.map(({ name, payload }) => [name, payload]),
    [['records:changed', { kinds: ['responses'] }]],
  );
  assert.deepEqual([await admin.all('/alerts'), await admin.all('/tickets')], [[], []]);
  await server.sweepRules();
  assert.deepEqual(
    (await admin.all('/alerts')).map(({ type }) => type),
    ['kpi_below'],
  );
});

test('undoing erases what the import added, and keeps what has been put to use since', async () => {
  const admin = await server.signUp();
  const [lobby, bar] = [await addSite(admin), await addSite(admin, 'Bar')];
  const survey = await addSurvey(admin, { siteIds: [lobby.id] });
  const names = ['Lobby', 'Bar', 'Spa', 'Gym', 'Pool', 'Roof'];
  const file = lines(
    'Date,Score,Site,Comment',
    ...names.map((name) => `2026-03-09,2,${name},Mouldy ${name}`),
  );
  const job = await importFile(admin, survey, file, ALL_FOUR);
  const listed = async () => (await admin.read(`/surveys/${survey.id}`)).sites;
  const [, , spa, gym, pool] = await listed();
  assert.deepEqual(
    (await listed()).map(({ name }) => name),
    names,
  );

  const keptId = await answer(server, survey, 9, { siteId: spa.id });
  await setScope(admin, await admin.invite('manager'), { siteIds: [gym.id] });
  const [atPool] = await admin.all('/responses', { siteId: pool.id });
  await addTicket(admin, { title: atPool.comment, responseId: atPool.id, siteId: pool.id });
  const [atBar] = await admin.all('/responses', { siteId: bar.id });
  expectStatus(await admin.delete(`/responses/${atBar.id}`), 204);
  assert.deepEqual(await storage.tablesWith('Mouldy Bar'), []);

  await undo(admin, job);
  assert.deepEqual(
    (await admin.all('/responses')).map(({ id }) => id),
    [keptId],
  );
  assert.deepEqual(
    (await admin.all('/kpis/sites', { kind: 'nps' })).map(({ siteName, count }) => [
      siteName,
      count,
    ]),
    [['Spa', 1]],
  );
  assert.deepEqual(await siteNames(admin), ['Bar', 'Gym', 'Lobby', 'Pool', 'Spa']);
  assert.deepEqual(
    (await listed()).map(({ name }) => name),
    ['Lobby', 'Spa'],
  );
  assert.deepEqual([await admin.all('/imports'), await storage.tablesWith('Mouldy')], [[], []]);
});

test('a long file beside intake ends whole, and undoing it leaves only the intake', async () => {
  const { admin, survey } = await scene();
  const file = longFile(6000, { comment: 'long '.repeat(120) });
  const job = expectStatus(await upload(admin, survey, file, ALL_FOUR), 202);
  let live = 0;
  do await answer(server, survey, 9).then(() => (live += 1));
  while ((await admin.read(`/jobs/${job.id}`)).state === 'running');
  const comments = (await admin.all('/responses', { hasComment: true })).map(
    ({ comment }) => comment,
  );
  assert.deepEqual([comments.length, new Set(comments).size], [6000, 6000]);
  assert.deepEqual(await storage.rows('import_blocks'), []);
  await undo(admin, job);
  assert.equal((await admin.all('/responses')).length, live);
});

test('an import that fails midway has left nothing behind by the time that it says so', async () => {
  const { admin, survey } = await scene();
  const job = expectStatus(await upload(admin, survey, longFile(40_000), ALL_FOUR), 202);
  await jobOnce(admin, job, ({ done }) => done > 0);
  await admin.change(`/surveys/${survey.id}`, { archived: true });
  const ended = await jobOnce(admin, job, ({ state }) => state !== 'running');
  assert.deepEqual(
    [ended.state, ended.message],
    ['failed', 'The survey is archived. Restore it first'],
  );
  await assertNothingLeft(admin);
  assert.deepEqual(await siteNames(admin), []);
});

test('an import can be undone while it runs', async () => {
  const { admin, survey } = await scene();
  const job = expectStatus(await upload(admin, survey, longFile(40_000), ALL_FOUR), 202);
  await jobOnce(admin, job, ({ done }) => done > 0);
  await undo(admin, job);
  assert.equal((await admin.read(`/jobs/${job.id}`)).message, 'The import was undone');
  await assertNothingLeft(admin);
});

test('a file past the limit is refused before any of it is sent', async () => {
  const { admin, survey } = await scene();
  const sending = beginUpload(admin, survey, { 'content-length': MAX_FILE_BYTES + 1 });
  sending.flushHeaders();
  const [reply] = await once(sending, 'response');
  expectRefusal({ status: reply.statusCode, body: await json(reply) }, 413, /200 MB/);
  sending.destroy();
});

test('a sender who leaves, during the upload or before the answer, leaves nothing behind', async () => {
  const { admin, survey } = await scene();
  const halfSent = beginUpload(admin, survey, { 'content-length': 1_000_000 });
  await new Promise((resolve) => halfSent.write(longFile(100), resolve));
  await admin.read('/me');
  halfSent.destroy();

  const unanswered = beginUpload(admin, survey).end(longFile(200_000));
  const jobs = () =>
    storage.query('select id from jobs where "orgId" = ?', [admin.organisation.id]);
  const job = await eventually(async () => (await jobs())[0] ?? false, { timeout: 60_000 });
  unanswered.destroy();
  await jobOnce(admin, job, ({ state }) => state === 'failed');
  assert.equal((await jobs()).length, 1);
  await assertNothingLeft(admin);
});

test('an organisation can send only so many files at once', async () => {
  const { admin, survey } = await scene();
  const unfinished = times(9, () => beginUpload(admin, survey));
  for (const sending of unfinished) sending.write('Date');
  const status = async () => (await upload(admin, survey, HISTORY, { dryRun: true })).status;
  const [refusal] = await Promise.any(unfinished.map((sending) => once(sending, 'response')));
  assert.equal(refusal.statusCode, 429);
  for (const sending of unfinished) sending.destroy();
  await eventually(async () => (await status()) === 200);
});

test('undoing knows every table that refers to a site', async () => {
  const referring = {
    sqlite: `select 1 from pragma_foreign_key_list(?) where "table" = 'sites'`,
    postgres: `select 1 from pg_constraint where conrelid = ?::regclass and confrelid = 'sites'::regclass`,
  }[ENGINE];
  for (const { name } of TABLES) {
    const refers = (await storage.query(referring, [name])).length > 0;
    assert.equal(TABLES_AT_SITES.includes(name), refers, name);
  }
});
