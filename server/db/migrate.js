import { sql } from 'kysely';
import { OperatorError } from '../problems.js';
import { core } from './migrations/001-core.js';
import { chat } from './migrations/002-chat.js';

/** Each gives SQL statements for an engine's `schema` words. A released one never changes. */
const MIGRATIONS = [core, chat];

async function appliedCount(kysely, location) {
  const { length } = await kysely.selectFrom('migrations').select('number').execute();
  if (length <= MIGRATIONS.length) return length;
  throw new OperatorError(
    `${location} was made by a newer release of survey-feedback. Upgrade to open it.`,
  );
}

/** All or nothing, and safe for several processes to run at once. */
export const migrate = (engine) =>
  engine.transaction(async (trx) => {
    await engine.lockSchema(trx);
    await sql`create table if not exists migrations (number integer primary key)`.execute(trx);
    const applied = await appliedCount(trx, engine.location);
    for (const [index, migration] of MIGRATIONS.slice(applied).entries()) {
      for (const statement of migration(engine.schema)) await sql.raw(statement).execute(trx);
      await trx
        .insertInto('migrations')
        .values({ number: applied + index + 1 })
        .execute();
    }
  });

/** For commands that use a database without owning it. */
export async function requireKnownSchema({ kysely, location }) {
  const tables = await kysely.introspection.getTables();
  if (!tables.some((table) => table.name === 'migrations')) {
    throw new OperatorError(`There is no survey-feedback data in ${location}`);
  }
  await appliedCount(kysely, location);
}
