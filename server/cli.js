#!/usr/bin/env node
import './check-node.js';
import { program } from 'commander';
import { OperatorError } from './problems.js';
import { version } from './version.js';

const SETTINGS_HELP = `
Settings, from the environment:
  PORT, HOST                        where to listen (3000, 127.0.0.1)
  DATA_DIR                          folder of the SQLite database (./data)
  DATABASE_URL                      use PostgreSQL instead
  PUBLIC_URL                        the address at which people reach the server
  MATTERMOST_URL, MATTERMOST_TOKEN  the Mattermost bot
  MATRIX_URL, MATRIX_TOKEN          the Matrix bot
  ALLOW_SIGNUP                      false refuses new organisations (true)
  TRUST_PROXY                       proxies whose forwarded address is believed (loopback)
  RATE_LIMITS                       off is for benchmarks and tests (on)
  LOG_LEVEL                         silent, error, warn, info or debug (info)`;

// Loaded on use, so that --help and --version answer at once.
const run =
  (name) =>
  async (...args) =>
    (await import('./commands.js'))[name](...args);

program
  .name('survey-feedback')
  .description('With no command, migrates the database and starts the server.')
  .version(version)
  .addHelpText('after', SETTINGS_HELP)
  .action(run('serve'));
program
  .command('reset-code')
  .description('print a code with which a member can set a new password')
  .argument('<EMAIL>')
  .action(run('printResetCode'));
program
  .command('backup')
  .description('copy the SQLite database to a new file, even while the server runs')
  .argument('<FILE>')
  .action(run('backUp'));
program
  .command('rebuild')
  .description('recompute the counts and search terms from the stored answers')
  .action(run('rebuild'));
program
  .command('move-to-postgres')
  .description('copy the stopped SQLite database to the empty one at DATABASE_URL')
  .action(run('moveToPostgres'));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
