import { createRequire } from 'node:module';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { OperatorError } from '../../problems.js';

/** SQLite's driver is compiled for the version of Node that installed it. */
export function openFile(file, options) {
  try {
    return new Database(file, options);
  } catch (error) {
    // `tries` lists where the driver was looked for, if it was never built.
    if (error.code !== 'ERR_DLOPEN_FAILED' && !error.tries) throw error;
    const manifest = createRequire(import.meta.url).resolve('better-sqlite3/package.json');
    throw new OperatorError(
      `SQLite's driver is not built for Node ${process.versions.node}. ` +
        `Run "npm rebuild better-sqlite3" in ${join(manifest, '../../..')}`,
    );
  }
}
