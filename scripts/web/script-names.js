import { readFileSync, renameSync } from 'node:fs';
import path from 'node:path';
import { editPage, hashOf } from './files.js';

const PAGE_SCRIPT = /(_expo\/[^"]+-)[0-9a-f]{32}\.js/g;

/**
 * Expo hashes a script before it fills in the addresses of those that load on demand. A change to
 * only one of them would leave browsers with a kept script that asks for a file that is gone.
 */
export const renameScripts = (output) =>
  editPage(output, PAGE_SCRIPT, (file, stem) => {
    const renamed = `${stem}${hashOf(readFileSync(path.join(output, file)))}.js`;
    renameSync(path.join(output, file), path.join(output, renamed));
    return renamed;
  });
