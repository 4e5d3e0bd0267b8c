// The demo's passwords are public, so it runs on a temporary folder whatever the settings say.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readSettings } from '../../server/settings.js';
import { startServer } from '../../server/start.js';
import { ORGANISATION, PASSWORD } from './organisation.js';
import { seedDemo } from './seed.js';

const ANSWER_EVERY_MS = 4000;

const dataDir = mkdtempSync(path.join(tmpdir(), 'survey-feedback-demo-'));
process.on('exit', () => rmSync(dataDir, { recursive: true, force: true }));

const { PORT, HOST, WEB_BUILD } = process.env;
const settings = readSettings({ PORT, HOST, DATA_DIR: dataDir, LOG_LEVEL: 'warn' });
let time = null;
const server = await startServer(settings, { clock: () => time ?? Date.now(), webRoot: WEB_BUILD });

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

console.log('Writing 180 days of made-up history.');
const { accounts, surveys, postAnswer } = await seedDemo({
  url: server.url,
  setTime: (to) => (time = to),
  sweepRules: server.sweepRules,
});
time = null;

// Someone trying the app may archive a survey or rotate its key, which refuses the answer.
setInterval(() => postAnswer().catch((error) => console.log(error.message)), ANSWER_EVERY_MS);

console.log(`
${ORGANISATION} is at ${server.url}/app/

${Object.values(accounts)
  .map(({ name, email }) => `  ${name.padEnd(18)}${email}`)
  .join('\n')}

The password is ${PASSWORD}. A made-up answer arrives every few seconds.
Give one yourself at ${server.url}/f/${surveys.csat.formCode}
Ctrl+C stops the demo and deletes its data.`);
