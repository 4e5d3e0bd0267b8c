// Builds the web app into the folder given (default mobile/dist), unless it is up to date.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { MOBILE, ROOT } from './commands.js';
import { appSources, sourcesIn } from './web/sources.js';

function hashOfSources() {
  const files = [
    ...appSources(),
    ...sourcesIn(path.join(import.meta.dirname, 'web')),
    path.join(ROOT, 'package-lock.json'),
  ];
  const hash = createHash('sha256');
  for (const file of files.sort()) {
    hash.update(`${path.relative(ROOT, file)}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}

const output = path.resolve(process.argv[2] ?? path.join(MOBILE, 'dist'));
const stamp = path.join(output, '.source-hash');
const hash = hashOfSources();

if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== hash) {
  console.log('Building the web app.');
  // Its tools take a second to load, which every start of the server would otherwise wait for.
  const { buildWebApp } = await import('./web/build.js');
  await buildWebApp(output);
  writeFileSync(stamp, hash);
}
