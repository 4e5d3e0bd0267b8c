import { appendFileSync, chmodSync, existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { OperatorError } from '../../problems.js';
import { openFile } from './open.js';

const PRIVATE = 0o600;
const LOCK_WAIT_MS = 1000;

function createPrivately(file) {
  // Opening and closing a file that is in use would drop this process's locks on it.
  if (!existsSync(file)) appendFileSync(file, '', { mode: PRIVATE });
}

/** Gives the database's path. The folder may have other uses, so only our files are made private. */
export function prepareFolder(dataDir, { create, log }) {
  const file = join(dataDir, 'survey-feedback.db');
  if (create) {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    createPrivately(file);
  } else if (!existsSync(file)) throw new OperatorError(`There is no database at ${file}`);
  try {
    // SQLite gives the files that it adds later the database's own mode.
    for (const one of [file, `${file}-wal`, `${file}-shm`].filter(existsSync))
      chmodSync(one, PRIVATE);
  } catch (err) {
    log.warn({ err }, 'Could not make the database private');
  }
  return file;
}

/**
 * Keeps the folder to this process until the function that it gives is called. The lock is an open
 * transaction on an empty database, which the system frees however the process ends.
 */
export function lockFolder(dataDir) {
  const file = join(dataDir, 'survey-feedback.lock');
  createPrivately(file);
  const lock = openFile(file, { timeout: LOCK_WAIT_MS });
  try {
    lock.exec('pragma journal_mode = MEMORY; begin exclusive');
  } catch (error) {
    lock.close();
    if (error.code !== 'SQLITE_BUSY') throw error;
    throw new OperatorError(
      `DATA_DIR ${dataDir} is in use by another server or rebuild that is running. Stop that first.`,
    );
  }
  return () => lock.close();
}
