import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answerAll, repeat, together } from '../support/fixtures.js';
import { startServerProcess } from '../support/process.js';
import { ENGINE } from '../support/storage.js';
import { createWashroom } from '../support/washroom.js';

test('6,000 bad answers from one site give its person one ticket and two alerts', async (t) => {
  const first = await startServerProcess(t);
  // Only PostgreSQL can be shared by two processes.
  const servers = [first, ENGINE === 'postgres' ? await first.sibling() : first];
  const { cleaner, site, survey, tickets, alerts } = await createWashroom(first);
  await together(100, (index) =>
    answerAll(servers[index % 2], survey, repeat(1, 60), { siteId: site.id }),
  );

  const [ticket, ...others] = await tickets();
  assert.deepEqual([ticket.responseCount, ticket.assigneeId, others], [6000, cleaner.userId, []]);
  assert.equal((await cleaner.all(`/tickets/${ticket.id}/responses`)).length, 6000);
  assert.equal((await alerts()).length, 2);
});
