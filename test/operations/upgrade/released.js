import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { createStorage, ENGINE } from '../../support/storage.js';

const fixture = (name) =>
  gunzipSync(readFileSync(new URL(`0.1.0-${ENGINE}-${name}.gz`, import.meta.url)));

export const stored = JSON.parse(fixture('replies.json'));

/** A database as release 0.1.0 left it. */
export async function releasedStorage(t) {
  const storage = await createStorage(t);
  if (ENGINE === 'postgres') await storage.query(String(fixture('database')));
  else writeFileSync(path.join(storage.dataDir, 'survey-feedback.db'), fixture('database'));
  return storage;
}
