// Imported first, as an older Node fails in ways that do not name the cause.
import { createRequire } from 'node:module';

const oldest = createRequire(import.meta.url)('../package.json').engines.node.replace('>=', '');
const { node } = process.versions;

if (node.localeCompare(oldest, 'en', { numeric: true }) < 0) {
  console.error(
    `This needs Node ${oldest} or later, and was run with ${node}. Install a newer one.`,
  );
  process.exit(1);
}
