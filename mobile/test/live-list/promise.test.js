import assert from 'node:assert/strict';
import * as fc from 'fast-check';
import { pillCount } from '@/data/live-list/state';
import { seeded } from '../../../test/support/seeded';
import { FEED, TICKETS, World } from './world';

const STEPS = [
  ...['add', 'burst', 'change', 'change', 'erase', 'hear', 'hear', 'hear', 'cut', 'reconnect'],
  ...['serve', 'serve', 'deliver', 'deliver', 'deliver', 'fail', 'rest', 'settle'],
  ...['scroll', 'scroll', 'scrollToTop', 'nearEnd', 'nearStart', 'readOn', 'readOn', 'tapPill'],
];
const ROOMY = { waiting: 1000, rows: 6, steps: 1000 };
const TIGHT = { waiting: 5, rows: 6, steps: 5 };

const ids = (rows) => rows.map(({ id }) => id);

/** Calls `check` with copies of the world before and after each step of many random stories. */
function afterEachStep(model, limits, check) {
  const rows = fc.array(fc.nat(60), { maxLength: 25, size: 'max' });
  const step = fc.tuple(fc.constantFrom(...STEPS), fc.nat(60));
  const steps = fc.array(step, { maxLength: 50, size: 'max' });
  const story = fc.property(rows, rows, steps, (stored, later, taken) => {
    const world = new World(model, { limits, stored, later });
    for (const [name, n] of taken) {
      const before = world.copy();
      world[name](n);
      check(world.copy(), { before, name });
    }
  });
  fc.assert(story, { ...seeded(100), includeErrorInReport: true });
}

describe.each([
  ['answers that come late and are erased', FEED],
  ['tickets that move and leave', TICKETS],
])('with %s', (name, model) => {
  test.each([
    ['within its limits', ROOMY],
    ['at its limits', TIGHT],
  ])('each matching row is in the list or counted in the pill, %s', (name, limits) =>
    afterEachStep(model, limits, (world) => {
      world.settle();
      const { list, matching } = world;
      const count = pillCount(list);
      const counted = count > 0 ? [...list.waiting.keys()] : [];
      const shown = ids(list.rows);

      assert.deepEqual(
        list.rows.toSorted(model.order),
        matching.filter(({ id }) => shown.includes(id)),
        'Rows are out of date, repeated or erased',
      );
      assert.deepEqual(
        counted.filter((id) => !ids(world.records).includes(id)),
        [],
      );
      assert.ok(shown.length + count > 0 || matching.length === 0, 'The list looks empty');
      // A full pill says only that there are many.
      if (count === limits.waiting) return;
      const met = world.scrollThrough();
      assert.deepEqual(
        ids(matching).filter((id) => !met.has(id) && !counted.includes(id)),
        [],
      );
    }),
  );

  test('a reply takes no unchanged row from a list that is scrolled down', () =>
    afterEachStep(model, ROOMY, (world, { before, name }) => {
      if (name !== 'deliver' || !before.list.isHeld || before.events?.length !== 0) return;
      const unchanged = before.list.rows.filter(
        (row) => world.records.includes(row) && !row.hasMoved,
      );
      assert.deepEqual(
        unchanged.filter((row) => !world.list.rows.includes(row)),
        [],
      );
    }));
});

test('the pill counts every answer above the highest that the reader has seen', () =>
  afterEachStep(FEED, ROOMY, (world) => {
    world.settle();
    const { list, matching, highestSeen } = world;
    if (!list.isHeld) return assert.deepEqual(list.rows, matching.slice(0, list.rows.length));
    const above = matching.filter((row) => FEED.order(row, highestSeen) < 0);
    assert.deepEqual(
      ids(above).filter((id) => !list.waiting.has(id)),
      [],
    );
  }));
