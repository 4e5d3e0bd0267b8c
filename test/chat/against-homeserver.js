// Runs the chat scenarios with a real Synapse in place of the Matrix stand-in.
import { runNode } from '../../scripts/commands.js';
import { USES_HOMESERVER } from './support/homeserver.js';

if (!USES_HOMESERVER) {
  console.error('Set SYNAPSE_URL and SYNAPSE_SECRET to name a test homeserver. See docs/chat.md.');
  process.exit(2);
}

runNode(['scripts/test.js', 'chat', ...process.argv.slice(2)]);
