// Completes mobile/public/service-worker.js in a build: the files to keep, and Workbox itself.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { injectManifest } from 'workbox-build';
import { MOBILE } from '../commands.js';
import { write } from './files.js';

/** In the order in which they need each other. */
const LIBRARIES = ['workbox-core', 'workbox-routing', 'workbox-strategies', 'workbox-precaching'];

const fromWorkbox = createRequire(import.meta.resolve('workbox-build'));

const library = (name) =>
  readFileSync(fromWorkbox.resolve(`${name}/build/${name}.prod.js`), 'utf8').replace(
    /^\/\/# sourceMappingURL=.*/m,
    '',
  );

export async function completeServiceWorker(output) {
  const template = path.join(MOBILE, 'public/service-worker.js');
  const worker = path.join(output, 'service-worker.js');
  const { warnings } = await injectManifest({
    swSrc: template,
    swDest: worker,
    globDirectory: output,
    globPatterns: ['index.html', '{_expo,assets}/**'],
    globIgnores: ['assets/fonts/!(latin)/*'],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 10_000_000,
  });
  // Each warning is a file left out, without which the app would not open offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  write(worker, [...LIBRARIES.map(library), readFileSync(worker, 'utf8')].join('\n'));
}
