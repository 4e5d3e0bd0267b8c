import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { onCleanup } from './cleanup.js';

const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export const ENGINE = POSTGRES_URL ? 'postgres' : 'sqlite';

/** Options for a test that needs several processes on one database. */
export const POSTGRES_ONLY = { skip: ENGINE !== 'postgres' && 'needs TEST_DATABASE_URL' };

const BIGINT = 20;
const types = {
  getTypeParser: (type, format) =>
    type === BIGINT ? Number : pg.types.getTypeParser(type, format),
};

// Each of these gives `work` a `query` on one connection, and closes that afterwards.

const inPostgres = (connectionString) => async (work) => {
  const client = new pg.Client({ connectionString, types });
  await client.connect();
  try {
    return await work(async (statement, values = []) => {
      let position = 0;
      const numbered = statement.replaceAll('?', () => `$${++position}`);
      return (await client.query(numbered, values)).rows;
    });
  } finally {
    await client.end();
  }
};

const inSqlite = (file) => async (work) => {
  const connection = new Sqlite(file, { fileMustExist: true });
  try {
    connection.pragma('foreign_keys = ON');
    return await work(async (statement, values = []) => {
      const prepared = connection.prepare(statement);
      if (prepared.reader) return prepared.all(values);
      prepared.run(values);
      return [];
    });
  } finally {
    connection.close();
  }
};

async function createPostgres(t) {
  const name = `test_${randomBytes(8).toString('hex')}`;
  const administer = (statement) => inPostgres(POSTGRES_URL)((query) => query(statement));
  await administer(`create database ${name}`);
  onCleanup(t, () => administer(`drop database ${name} with (force)`));
  const url = new URL(POSTGRES_URL);
  url.pathname = `/${name}`;
  return {
    env: { DATABASE_URL: url.href },
    connected: inPostgres(url.href),
    listTables: `select tablename as name from pg_tables where schemaname = 'public'`,
  };
}

const createSqlite = (dataDir) => ({
  env: {},
  connected: inSqlite(join(dataDir, 'survey-feedback.db')),
  listTables: `select name from sqlite_master where type = 'table'`,
});

/**
 * An empty place for a server's data, removed with `t`: the settings that name it, and raw access
 * that goes round the server. `query` takes `?` placeholders on both engines.
 */
export async function createStorage(t) {
  const dataDir = await mkdtemp(join(tmpdir(), 'survey-feedback-test-'));
  onCleanup(t, () => rm(dataDir, { recursive: true, force: true }));
  const { env, connected, listTables } = POSTGRES_URL
    ? await createPostgres(t)
    : createSqlite(dataDir);
  const query = (statement, values) => connected((ask) => ask(statement, values));
  const tables = async (ask = query) => (await ask(listTables)).map(({ name }) => name).sort();
  const rows = (table, ask = query) => ask(`select * from "${table}"`);

  /** Every row of every table, by table name. Tests poll this, so it must not hold their server up. */
  const dump = () =>
    connected(async (ask) => {
      const everything = {};
      for (const table of await tables(ask)) everything[table] = await rows(table, ask);
      return everything;
    });

  /** The names of the tables that hold this text, in any letter case. */
  async function tablesWith(text) {
    const holds = ([, found]) => JSON.stringify(found).toLowerCase().includes(text.toLowerCase());
    return Object.entries(await dump())
      .filter(holds)
      .map(([table]) => table);
  }

  async function filesWith(text) {
    const names = await readdir(dataDir);
    const contents = await Promise.all(names.map((name) => readFile(join(dataDir, name))));
    return names.filter((_, index) => contents[index].includes(text));
  }

  return {
    env: { DATA_DIR: dataDir, ...env },
    dataDir,
    query,
    tables,
    rows,
    dump,
    tablesWith,
    filesWith,
  };
}
