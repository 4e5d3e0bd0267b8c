import assert from 'node:assert/strict';
import { runCommand } from '../../support/process.js';

/** The command fails with one line that has these words, and gives that line. */
export async function assertRefused(args, env, words) {
  const { code, stderr } = await runCommand(args, env);
  assert.equal(code, 1, stderr);
  assert.match(stderr, /^[^\n]+\n$/);
  assert.match(stderr, words);
  return stderr;
}
