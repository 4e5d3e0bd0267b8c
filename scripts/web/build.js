import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzipSync } from 'node:zlib';
import { MOBILE, runExpo } from '../commands.js';
import { editPage, write } from './files.js';
import { writeIconSubset } from './icons.js';
import { writeScreenStandIns } from './screens.js';
import { renameScripts } from './script-names.js';
import { completeServiceWorker } from './service-worker.js';
import { writeTextFonts } from './text-fonts.js';

const WEB_STAND_INS = path.join(MOBILE, 'generated');
const COMPRESSIBLE = /\.(js|css|html|json|svg|ico)$/;

/** The server sends these copies to browsers that accept them, and compresses nothing itself. */
async function compress(file) {
  const content = readFileSync(file);
  write(`${file}.gz`, gzipSync(content, { level: 9 }));
  write(`${file}.br`, await promisify(brotliCompress)(content));
}

export async function buildWebApp(output) {
  await writeIconSubset(WEB_STAND_INS);
  writeScreenStandIns(WEB_STAND_INS);
  const options = ['--platform', 'web', '--max-workers', '2', '--output-dir', output];
  await runExpo(['export', ...options], { WEB_STAND_INS });

  renameScripts(output);
  editPage(output, '/* %FONT_FACES% */', await writeTextFonts(output));
  await completeServiceWorker(output);

  const names = readdirSync(output, { recursive: true }).filter((name) => COMPRESSIBLE.test(name));
  await Promise.all(names.map((name) => compress(path.join(output, name))));
}
