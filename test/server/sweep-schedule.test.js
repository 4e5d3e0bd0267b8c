import assert from 'node:assert/strict';
import { syncBuiltinESMExports } from 'node:module';
import { test } from 'node:test';
import timers from 'node:timers/promises';
import { HOUR_MS } from '../../domain/calendar.js';
import { eventually } from '../support/eventually.js';
import { addRule, addTicket } from '../support/fixtures.js';
import { startTestServer } from '../support/server.js';

/** Lets the test end each wait of this length. Other waits, such as the database's, are left alone. */
function holdWaitsOf(t, milliseconds) {
  const wait = timers.setTimeout;
  const held = [];
  t.mock.method(timers, 'setTimeout', (length, ...rest) =>
    length === milliseconds
      ? Promise.race([wait(length, ...rest), new Promise((end) => held.push(end))])
      : wait(length, ...rest),
  );
  syncBuiltinESMExports();
  return async (count) => {
    await eventually(() => held.length === count);
    for (const end of held.splice(0)) end();
  };
}

test('with no request to prompt it, the server runs the rules every 15 minutes', async (t) => {
  const endWaits = holdWaitsOf(t, 15 * 60_000);
  const server = await startTestServer(t);
  const admin = await server.signUp();
  await addRule(admin, { type: 'unresolved_ticket_over', threshold: 1 });
  for (const expected of [1, 2]) {
    await addTicket(admin);
    server.clock.advance(2 * HOUR_MS);
    await endWaits(2); // Held answers are released on the same schedule.
    await eventually(async () => assert.equal((await admin.all('/alerts')).length, expected));
  }
});
