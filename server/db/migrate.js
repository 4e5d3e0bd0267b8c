import { sql } from 'kysely';
import { OperatorError } from '../problems.js';
import { core } from './migrations/001-core.js';
import { chat } from './migrations/002-chat.js';
import { answerTimes } from './migrations/003-answer-times.js';
import { regions } from './migrations/004-regions.js';
import { invites } from './migrations/005-invites.js';
import { grouping } from './migrations/006-grouping.js';
import { forms } from './migrations/007-forms.js';
import { chatReach } from './migrations/008-chat-reach.js';
import { imports } from './migrations/009-imports.js';
import { figures } from './migrations/010-figures.js';

/** Each gives SQL for an engine's `schema` words and the time. A released one never changes. */
const MIGRATIONS = [
  core,
  chat,
  answerTimes,
  regions,
  invites,
  grouping,
  forms,
  chatReach,
  imports,
  figures,
];

async function appliedCount(kysely, location) {
  const { length } = await kysely.selectFrom('migrations').select('number').execute();
  if (length <= MIGRATIONS.length) return length;
  throw new OperatorError(
    `${location} was made by a newer release of survey-feedback. Upgrade to open it.`,
  );
}

/** All or nothing, and safe for several processes to run at once. */
export const migrate = (engine, progress, clock = Date.now) =>
  engine.changeSchema(async (trx) => {
    await sql`create table if not exists migrations (number integer primary key)`.execute(trx);
    const applied = await appliedCount(trx, engine.location);
    const statements = MIGRATIONS.slice(applied).flatMap((migration, index) => [
      ...migration(engine.schema, Math.floor(clock())),
      `insert into migrations (number) values (${applied + index + 1})`,
    ]);
    const show = (done) => applied > 0 && progress?.('Upgrading tables', done, statements.length);
    for (const [index, statement] of statements.entries()) {
      await sql.raw(statement).execute(trx);
      show(index + 1);
    }
  });

/** For commands that use a database without owning it. Refuses one that is not ours, or newer. */
export async function hasLatestSchema({ kysely, location }) {
  const tables = await kysely.introspection.getTables();
  if (!tables.some((table) => table.name === 'migrations')) {
    throw new OperatorError(`There is no survey-feedback data in ${location}`);
  }
  return (await appliedCount(kysely, location)) === MIGRATIONS.length;
}
