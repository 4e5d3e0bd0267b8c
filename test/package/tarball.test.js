import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { ROOT } from '../../scripts/commands.js';
import { assertWorks, folderOutsideCheckout, npm } from './support.js';

test('the tarball installs globally and does the main job', async (t) => {
  const folder = await folderOutsideCheckout(t);
  await npm(ROOT, 'pack', '--pack-destination', folder);
  const [tarball] = await readdir(folder);
  const flags = ['--global', `--prefix=${folder}`, '--allow-scripts=better-sqlite3'];
  await npm(folder, 'install', ...flags, `./${tarball}`);
  await assertWorks(t, folder, 'bin/survey-feedback');
});
