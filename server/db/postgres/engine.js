import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { OperatorError } from '../../problems.js';
import { PostgresCompiler } from '../compilers.js';
import { namedColumns } from './columns.js';
import {
  connectionOptions,
  createQueryPool,
  createSchemaPool,
  isUnavailable,
} from './connections.js';
import { whileLeader } from './leader.js';
import { linkProcesses } from './link.js';
import { postgresSchema } from './schema.js';
import { measuringNewTables } from './statistics.js';
import { postgresTerms } from './terms.js';
import { pipelinedTransactions, sendInTransaction } from './transaction.js';

class Dialect extends PostgresDialect {
  createQueryCompiler = () => new PostgresCompiler();
}

const kyselyOn = (pool, plugins) => new Kysely({ dialect: new Dialect({ pool }), plugins });

/** A transaction with no time limit, which one process runs at a time. */
function changeSchema(options, work) {
  const pool = createSchemaPool(options);
  const inTurn = async (trx) => {
    await sql`select pg_advisory_xact_lock(hashtext('survey-feedback schema'))`.execute(trx);
    return work(trx);
  };
  return kyselyOn(pool)
    .transaction()
    .execute(inTurn)
    .finally(() => pool.end());
}

/** The rows travel as one JSON value, so the statement is short however many there are. */
async function insertRows(trx, table, rows, onConflict) {
  const columns = Object.keys(rows[0]);
  const records = sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})`;
  const insert = trx
    .insertInto(table)
    .columns(columns)
    .expression(trx.selectFrom(records.as('given')).select(columns));
  const query = onConflict ? insert.onConflict(onConflict) : insert;
  if (query.toOperationNode().onConflict?.doNothing) {
    return Number((await query.executeTakeFirst()).numInsertedOrUpdatedRows);
  }
  // Any other insert writes every row or fails the transaction, so it need not be waited for.
  sendInTransaction(trx, query);
  return rows.length;
}

export function openPostgres({ databaseUrl, log }) {
  const options = connectionOptions(databaseUrl);
  const { host, port, database } = new pg.Client(options);
  const pool = createQueryPool(options);
  const columns = namedColumns();
  const kysely = kyselyOn(pool, [columns]);
  const terms = postgresTerms({ kysely, insertRows, log });

  return {
    kysely,
    insertRows,
    noteWritten: measuringNewTables(kysely, log),
    terms,
    location: `PostgreSQL database ${database} at ${host}:${port}`,
    transaction: pipelinedTransactions(pool, (one) => kyselyOn(one, [columns])),
    blocksProcess: false,
    lockRow: (query) => query.forNoKeyUpdate(),
    changeSchema: (work) => changeSchema(options, work),
    schemaIsReady: () => columns.learn(kysely),
    schema: postgresSchema,
    isUnavailable,
    isMissingParent: (error) => error.code === '23503',
    whileLeader: (name, job, signal) => whileLeader(options, name, job, signal),
    linkProcesses: () => linkProcesses(options, log),
    backup() {
      throw new OperatorError('DATABASE_URL is set: back PostgreSQL up with pg_dump');
    },
    close: () => pool.end(),
  };
}
