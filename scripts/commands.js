// These scripts run before anything is installed, so they use only what comes with Node.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '..');
export const MOBILE = path.join(ROOT, 'mobile');

/** Runs Node on this terminal, and ends the calling script if it fails. */
export function runNode(args, { cwd = ROOT, env = {} } = {}) {
  const options = { cwd, env: { ...process.env, ...env }, stdio: 'inherit' };
  const { status } = spawnSync(process.execPath, args, options);
  if (status !== 0) process.exit(status ?? 1);
}

/** The path of a file in one of the app's packages. */
export const mobileTool = (name) => createRequire(path.join(MOBILE, 'package.json')).resolve(name);

export const runExpo = (args, env) =>
  runNode([mobileTool('expo/bin/cli'), ...args], {
    cwd: MOBILE,
    env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env },
  });
