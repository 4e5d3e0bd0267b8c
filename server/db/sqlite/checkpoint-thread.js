import { fdatasyncSync } from 'node:fs';
import { parentPort, workerData } from 'node:worker_threads';
import Database from 'better-sqlite3';

// Each pass copies what was committed during the one before, so each is shorter.
const PASSES = 3;

const { file, descriptor } = workerData;
const sqlite = new Database(file, { fileMustExist: true });

parentPort.on('message', (order) => {
  if (order === 'close') {
    sqlite.close();
    return parentPort.close();
  }
  for (let pass = 0; pass < PASSES; pass += 1) {
    sqlite.pragma('wal_checkpoint(PASSIVE)');
    fdatasyncSync(descriptor); // SQLite itself syncs only on a pass that no commit overtook.
  }
  parentPort.postMessage('copied');
});
