import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { MOBILE } from '../commands.js';

const fromApp = createRequire(path.join(MOBILE, 'package.json'));

export const BASE_URL = fromApp('./app.json').expo.experiments.baseUrl;

export const readFromPackage = (file) => readFileSync(fromApp.resolve(file));

export function write(file, content) {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, content);
}

/** Browsers keep a file for good if this is in its name. */
export const hashOf = (content) => createHash('md5').update(content).digest('hex');

export function editPage(output, pattern, replacement) {
  const page = path.join(output, 'index.html');
  write(page, readFileSync(page, 'utf8').replace(pattern, replacement));
}
