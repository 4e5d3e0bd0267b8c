// Bundles the app for Android and iOS, which catches imports that only the web accepts.
import path from 'node:path';
import { MOBILE, runExpo } from './commands.js';

// Expo empties the folder that it exports to, so this one is not the web build's.
const output = path.join(MOBILE, '.expo', 'native-bundles');
const platforms = ['--platform', 'android', '--platform', 'ios'];
// Hermes has no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

await runExpo(['export', ...platforms, ...bytecode, '--output-dir', output]);
