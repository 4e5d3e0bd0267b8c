import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { ROOT } from '../../scripts/commands.js';
import { assertWorks, folderOutsideCheckout, npm } from './support.js';

test('the last commit installs from a git URL and does the main job', async (t) => {
  const folder = await folderOutsideCheckout(t);
  const project = { private: true, allowScripts: { 'better-sqlite3': true } };
  await writeFile(path.join(folder, 'package.json'), JSON.stringify(project));
  await npm(folder, 'install', `git+${pathToFileURL(ROOT)}`);
  await assertWorks(t, folder, 'node_modules/.bin/survey-feedback');
});
