// These scripts run before anything is installed, so they use only what comes with Node.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '..');
export const MOBILE = path.join(ROOT, 'mobile');

/** Runs Node on this terminal. Its failure ends the calling script, and so the other way round. */
export async function runNode(args, { cwd = ROOT, env = {} } = {}) {
  const options = { cwd, env: { ...process.env, ...env }, stdio: 'inherit' };
  const child = spawn(process.execPath, args, options);
  process.on('exit', () => child.kill());
  const [code] = await once(child, 'exit');
  if (code !== 0) process.exit(code ?? 1);
}

export function runExpo(args, env) {
  const expo = createRequire(path.join(MOBILE, 'package.json')).resolve('expo/bin/cli');
  const quiet = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };
  return runNode([expo, ...args], { cwd: MOBILE, env: { ...quiet, ...env } });
}
