// Installs what the lockfile names and node_modules lacks. Arguments go to npm.
import '../server/check-node.js';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT, runNode } from './commands.js';

const REPORT_MS = 5000;
const flags = process.argv.slice(2);

function packagesIn(lockfile) {
  const file = path.join(ROOT, lockfile);
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')).packages : {};
}

const installed = packagesIn('node_modules/.package-lock.json');
const complete = Object.entries(packagesIn('package-lock.json')).every(
  ([place, { version, optional }]) =>
    !place.includes('node_modules/') ||
    optional ||
    (place in installed && installed[place].version === version),
);

async function runNpm(...command) {
  // A global install from a git URL passes its own settings down to here, as `npm run -s` does.
  const here = ['--global=false', '--location=project', `--prefix=${ROOT}`, '--loglevel=error'];
  const report = () => console.log(`Still working: ${Math.round(process.uptime())} s`);
  const reporting = setInterval(report, REPORT_MS);
  await runNode([process.env.npm_execpath, ...command, ...here, '--no-progress', ...flags]);
  clearInterval(reporting);
}

async function sqliteLoads() {
  try {
    const { default: Database } = await import('better-sqlite3');
    new Database(':memory:').close();
    return true;
  } catch {
    return false;
  }
}

if (!complete) {
  console.log('Installing packages. The first time takes a few minutes.');
  await runNpm('install', '--no-save', '--include=dev');
}

if (!flags.includes('--ignore-scripts') && !(await sqliteLoads())) {
  console.log(`Building SQLite's driver for Node ${process.versions.node}. This can take minutes.`);
  await runNpm('rebuild', 'better-sqlite3');
}
