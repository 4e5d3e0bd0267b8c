import assert from 'node:assert/strict';
import { test } from 'node:test';
import { storeResponses } from '../../server/intake/store.js';
import { addSurvey } from '../support/fixtures.js';
import { startTestServer } from '../support/server.js';

const RESPONSES = 52_000;
const BATCH = 1000;

// A long search goes back in round steps, so the few matches sit on both sides of round numbers.
const isRare = (age) => [0, 1, 2499].includes(age % 2500);

test('a search through a long history misses and repeats nothing between its steps', async (t) => {
  const server = await startTestServer(t);
  const admin = await server.signUp();
  const { intakeKey } = await addSurvey(admin);
  const newestFirst = Array.from({ length: RESPONSES }, (_, age) =>
    isRare(age) ? { intakeKey, score: 0, comment: `needle ${age}` } : { intakeKey, score: 9 },
  );
  // Stored by intake's own code, without the cost of a request each.
  for (let end = RESPONSES; end > 0; end -= BATCH) {
    const records = newestFirst.slice(end - BATCH, end).reverse();
    await server.database.write(admin.organisation.id, (tx) => storeResponses(tx, records));
  }

  const expected = newestFirst.flatMap(({ comment }) => comment ?? []);
  for (const filter of [{ q: 'needle' }, { q: 'ne' }, { maxScore: 0 }, { hasComment: true }]) {
    for (const limit of [200, 7]) {
      const found = await admin.all('/responses', { ...filter, limit });
      assert.deepEqual(
        found.map(({ comment }) => comment),
        expected,
        JSON.stringify(filter),
      );
    }
  }
});
