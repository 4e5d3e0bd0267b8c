import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { onCleanup } from '../support/cleanup.js';
import { addRule } from '../support/fixtures.js';
import { addForm, answerForm, pathOf } from '../support/form.js';
import { startServerProcess } from '../support/process.js';
import { assertServesWebApp } from '../operations/support/web-app.js';

export const npm = (cwd, ...args) => promisify(execFile)('npm', args, { cwd, maxBuffer: 2 ** 26 });

export async function folderOutsideCheckout(t) {
  const folder = await mkdtemp(path.join(tmpdir(), 'survey-feedback-install-'));
  onCleanup(t, () => rm(folder, { recursive: true }));
  return folder;
}

/** What is installed under `folder` does the main job, and brought none of the app's tooling. */
export async function assertWorks(t, folder, command) {
  const files = await readdir(folder, { recursive: true });
  const tooling = /\bnode_modules.(@expo|expo|react-native|metro|jest|eslint)$/;
  assert.deepEqual(
    files.filter((file) => tooling.test(file)),
    [],
  );

  const server = await startServerProcess(t, { cli: path.join(folder, command) });
  await assertServesWebApp(server);
  const admin = await server.signUp();
  await addRule(admin, { autoTicket: true });
  const survey = await addForm(admin, { form: { language: 'de' } });
  assert.match(await server.read(pathOf(survey)), /Senden/);
  assert.match(await server.read(pathOf(survey, '/poster')), /<svg/);
  await answerForm(server, survey, { score: 2 });
  const [{ id: responseId }] = await admin.all('/responses');
  const tickets = await admin.all('/tickets');
  assert.deepEqual(
    tickets.map((ticket) => ticket.responseId),
    [responseId],
  );
}
