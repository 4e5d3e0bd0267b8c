// Builds the web app into the folder given (default mobile/dist), unless it is up to date.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { MOBILE, ROOT, runExpo } from './commands.js';

const NOT_SOURCE = /^(\..*|node_modules|dist|android|ios|test|__tests__)$/;
const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|ico)$/;

function sourcesIn(folder) {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => {
      const file = path.join(folder, entry.name);
      return entry.isDirectory() ? sourcesIn(file) : [file];
    });
}

function hashOfSources() {
  const files = [
    ...sourcesIn(MOBILE),
    ...sourcesIn(path.join(ROOT, 'domain')),
    path.join(ROOT, 'package-lock.json'),
    import.meta.filename,
  ];
  const hash = createHash('sha256');
  for (const file of files.sort()) {
    hash.update(`${path.relative(ROOT, file)}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** The server sends these copies to browsers that accept them, and compresses nothing itself. */
function compress(file) {
  const content = readFileSync(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  writeFileSync(`${file}.br`, brotliCompressSync(content, { params }));
  writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
}

const output = path.resolve(process.argv[2] ?? path.join(MOBILE, 'dist'));
const stamp = path.join(output, '.source-hash');
const hash = hashOfSources();

if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== hash) {
  console.log('Building the web app.');
  await runExpo(['export', '--platform', 'web', '--max-workers', '2', '--output-dir', output]);
  for (const name of readdirSync(output, { recursive: true })) {
    if (COMPRESSIBLE.test(name)) compress(path.join(output, name));
  }
  writeFileSync(stamp, hash);
}
