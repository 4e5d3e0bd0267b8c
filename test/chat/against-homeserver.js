// Runs the chat scenarios with a real homeserver in place of the Matrix stand-in.
import { runNode } from '../../scripts/commands.js';

const missing = ['MATRIX_URL', 'MATRIX_TOKEN', 'HUMAN_TOKEN'].filter((name) => !process.env[name]);
if (missing.length > 0) {
  console.error(`Set ${missing.join(', ')} to name a test homeserver. See docs/chat.md.`);
  process.exit(2);
}

// The files share one bot, so they run one at a time.
runNode(['scripts/test.js', 'chat', '--test-concurrency=1', ...process.argv.slice(2)]);
