import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { addRegion, addSite, addSurvey, addTicket, answer } from '../support/fixtures.js';
import { startTestServer } from '../support/server.js';

const FORMULAS = [
  ...['=1+1', '+1+1', '-1+1', '@SUM(1)', ' =1+1', '\t=1+1', '\n=1+1', '＝1+1', "'=1+1"],
  ...['a,=1+1', 'a;=1+1', 'a\t=1+1', 'a\n=1+1', '"=1+1', '",=1+1'],
];
// Splits at commas, semicolons and tabs, reads UTF-8, trims spaces and evaluates formulas.
const EAGER_IMPORT = 'CSV:44/59/9,34,76,1,,0,false,true,false,false,true,0,true';

test('LibreOffice runs no cell of an export as a formula', async (t) => {
  const server = await startTestServer(t);
  const admin = await server.signUp({ name: '=2+2' });
  const survey = await addSurvey(admin, { name: '=3+3' });
  const site = await addSite(admin, '=4+4', { regionId: (await addRegion(admin, '=5+5')).id });
  for (const text of FORMULAS) {
    await answer(server, survey, 9, { siteId: site.id, comment: text, answers: { [text]: text } });
    await addTicket(admin, {
      title: text,
      description: text,
      siteId: site.id,
      assigneeId: admin.userId,
    });
  }
  const files = {
    responses: await admin.read('/responses/export'),
    tickets: await admin.read('/tickets/export'),
    unguarded: 'comment\n=1+1\na;=1+1\n',
  };
  const cwd = server.storage.dataDir;
  for (const [name, csv] of Object.entries(files)) await writeFile(join(cwd, `${name}.csv`), csv);
  const profile = `-env:UserInstallation=${pathToFileURL(join(cwd, 'profile'))}`;
  const options = [profile, '--headless', `--infilter=${EAGER_IMPORT}`, '--convert-to', 'fods'];
  await promisify(execFile)(
    'soffice',
    [...options, ...Object.keys(files).map((name) => `${name}.csv`)],
    { cwd },
  );

  const opened = (name) => readFile(join(cwd, `${name}.fods`), 'utf8');
  assert.equal((await opened('unguarded')).match(/table:formula=/g).length, 2);
  for (const name of ['responses', 'tickets']) {
    assert.match(await opened(name), /<text:p>&apos;=4\+4</);
    assert.doesNotMatch(await opened(name), /table:formula=/);
  }
});
