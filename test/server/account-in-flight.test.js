import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { after, test } from 'node:test';
import { eventually } from '../support/eventually.js';
import { expectStatus, withQuery } from '../support/http.js';
import { ROUTES } from '../support/route-catalogue.js';
import { createWorld, requestFor } from '../support/route-requests.js';
import { newFile } from '../support/routes/responses.js';
import { PUBLIC } from '../support/routes/words.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after });
const world = await createWorld(server, 'Ours');

/** Sends the headers, and gives a way to send the body once the server has accepted the token. */
async function begin(t, { token }, { method, path, fields = {}, isUpload }) {
  const { mock } = t.mock.method(server.database.lookups, 'sessionByTokenHash');
  const body = isUpload ? newFile() : JSON.stringify(fields);
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': isUpload ? 'text/csv' : 'application/json',
    'content-length': Buffer.byteLength(body),
  };
  const address = withQuery(path, isUpload ? fields : {});
  const sending = request(server.url, { method, path: address, headers, agent: false });
  const answered = once(sending, 'response');
  sending.flushHeaders();
  await eventually(() => mock.callCount() > 0);
  await mock.calls[0].result;
  mock.restore();
  return async () => {
    sending.end(body);
    const [reply] = await answered;
    return reply.resume().statusCode;
  };
}

const remove = async (path) => expectStatus(await world.admin.delete(path), 204);
const demote = (path) => world.admin.change(path, { role: 'staff' });

for (const [name, { roles, id, status = 200 }] of Object.entries(ROUTES)) {
  if (name.startsWith('GET') || roles === PUBLIC || status >= 400) continue;
  const losses = [[remove, 401]];
  // To staff, a ticket that is not theirs does not exist.
  if (!roles.includes('staff')) losses.push([demote, id === 'ticket' ? 404 : 403]);

  test(`${name} changes nothing if its caller loses the right while it is on its way`, async (t) => {
    for (const [takeRight, refusal] of losses) {
      const caller = await world.admin.invite('admin');
      const finish = await begin(t, caller, await requestFor(name, world));
      await takeRight(`/members/${caller.userId}`);
      const before = await server.storage.dump();
      assert.equal(await finish(), refusal);
      assert.deepEqual(await server.storage.dump(), before);
    }
  });
}
