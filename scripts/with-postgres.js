// Runs the Node script given, with TEST_DATABASE_URL naming a PostgreSQL that lasts as long.
import { spawnSync } from 'node:child_process';
import { startPostgres } from './postgres.js';

const postgres = await startPostgres();
// These end the script too, and this one goes on to remove the database.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => {});
const env = { ...process.env, TEST_DATABASE_URL: postgres.url };
const { status } = spawnSync(process.execPath, process.argv.slice(2), { env, stdio: 'inherit' });
await postgres.remove();
process.exitCode = status ?? 1;
