import { readdirSync } from 'node:fs';
import path from 'node:path';
import { MOBILE, ROOT } from '../commands.js';

const NOT_SOURCE = /^(\..*|node_modules|dist|generated|android|ios|test|__tests__)$/;

export function sourcesIn(folder) {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => {
      const file = path.join(folder, entry.name);
      return entry.isDirectory() ? sourcesIn(file) : [file];
    });
}

export const appSources = () => [MOBILE, path.join(ROOT, 'domain')].flatMap(sourcesIn);
