// Starts the server for this whole network, and Expo with the server's address filled in.
import { networkInterfaces } from 'node:os';
import { runExpo, runNode } from './commands.js';

const port = process.env.PORT ?? '3000';
const addresses = Object.values(networkInterfaces())
  .flat()
  .filter(({ family, internal }) => family === 'IPv4' && !internal)
  .map(({ address }) => `http://${address}:${port}`);

console.log('Anyone on this network can reach the server while this runs.');
for (const address of addresses) console.log(`In a phone's browser: ${address}/app/`);

process.on('SIGTERM', () => process.exit());
await Promise.race([
  runNode(['server/cli.js'], { env: { HOST: '0.0.0.0', PORT: port } }),
  runExpo(['start', '--go', ...process.argv.slice(2)], { EXPO_PUBLIC_SERVER_URL: addresses[0] }),
]);
process.exit();
