import assert from 'node:assert/strict';
import { test } from 'node:test';
import { storeMany } from '../support/bulk.js';
import { addSurvey } from '../support/fixtures.js';
import { startTestServer } from '../support/server.js';

const RESPONSES = 52_000;
const BATCH = 1000;

// A long search cuts its steps at every 251st arrival, so the matches sit on both sides of those.
const isRare = (age) => [0, 1, 250].includes((RESPONSES - age) % 251);

test('a search through a long history misses and repeats nothing between its steps', async (t) => {
  const server = await startTestServer(t);
  const admin = await server.signUp();
  const { intakeKey } = await addSurvey(admin);
  const newestFirst = Array.from({ length: RESPONSES }, (_, age) =>
    isRare(age) ? { intakeKey, score: 0, comment: `needle ${age}` } : { intakeKey, score: 9 },
  );
  for (let end = RESPONSES; end > 0; end -= BATCH) {
    const records = newestFirst.slice(end - BATCH, end).reverse();
    await storeMany(server, admin, records);
  }

  const expected = newestFirst.flatMap(({ comment }) => comment ?? []);
  for (const filter of [{ q: 'needle' }, { q: 'ne' }, { maxScore: 0 }, { hasComment: true }]) {
    for (const limit of [200, 31]) {
      const found = await admin.all('/responses', { ...filter, limit });
      assert.deepEqual(
        found.map(({ comment }) => comment),
        expected,
        JSON.stringify(filter),
      );
    }
  }
});
