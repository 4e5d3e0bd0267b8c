// Runs the *.test.js files in the named folders of test/. Flags go to Node's test runner.
// Node 20 takes no pattern and later versions take no folder, so the files are listed here.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { ROOT, runNode } from './commands.js';

const isFlag = (argument) => argument.startsWith('--');

function testsIn(suite) {
  const folder = path.join('test', suite);
  const names = readdirSync(path.join(ROOT, folder), { recursive: true });
  return names.filter((name) => name.endsWith('.test.js')).map((name) => path.join(folder, name));
}

const given = process.argv.slice(2);
const files = given.filter((argument) => !isFlag(argument)).flatMap(testsIn);

// The limit is for a whole file, and only turns a hang into a failure.
const defaults = ['--test-reporter=spec', '--test-timeout=900000'];
await runNode(['--test', ...defaults, ...given.filter(isFlag), ...files]);
