import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { KINDS, pointsFor, scoresOf } from '../../domain/kpi.js';
import { isClearChange, kpiMargin } from '../../domain/margins.js';
import { repeat } from '../support/fixtures.js';
import { plainClearChange, plainMargin } from '../support/plain-margins.js';
import { seeded } from '../support/seeded.js';

const TRIALS = 4000;

function sampleOf(kind, scores) {
  const points = scores.map((score) => pointsFor(kind, score));
  return {
    count: scores.length,
    points: points.reduce((sum, point) => sum + point, 0),
    good: points.filter((point) => point === 1).length,
  };
}

/** Scores in these shares: `{ 10: 45, 0: 55 }` is 45% tens and 55% noughts. */
const population = (shares) =>
  Object.entries(shares).flatMap(([score, share]) => repeat(Number(score), share));

/** How often periods of these sizes, drawn from these populations, show a clear change. */
function shareClear(kind, periods) {
  const draws = periods.map(([shares, length]) =>
    fc.array(fc.constantFrom(...population(shares)), { minLength: length, maxLength: length }),
  );
  const verdict = fc
    .tuple(...draws)
    .map((pair) => isClearChange(kind, ...pair.map((scores) => sampleOf(kind, scores))));
  return fc.sample(fc.noBias(verdict), seeded(TRIALS)).filter(Boolean).length / TRIALS;
}

for (const kind of KINDS) {
  test(`${kind}'s margin and clear change equal their definitions`, () => {
    const scores = fc
      .subarray(scoresOf(kind), { minLength: 1 })
      .chain((some) => fc.array(fc.constantFrom(...some), { maxLength: 120, size: 'max' }));
    fc.assert(
      fc.property(scores, scores, (now, before) => {
        const samples = [now, before].map((given) => sampleOf(kind, given));
        assert.equal(kpiMargin(kind, samples[0]), plainMargin(kind, now));
        assert.equal(isClearChange(kind, ...samples), plainClearChange(kind, now, before));
      }),
      seeded(500),
    );
  });
}

test('five answers that all agree still have a wide margin', () => {
  assert.equal(kpiMargin('nps', sampleOf('nps', repeat(10, 5))), 45);
  assert.equal(kpiMargin('csat', sampleOf('csat', repeat(5, 5))), 27);
});

const USUAL = { 10: 45, 8: 32, 0: 23 };
const UNCHANGED = [
  ['nps', USUAL, [5, 5]],
  ['nps', USUAL, [30, 30]],
  ['nps', USUAL, [8, 150]],
  ['nps', { 10: 90, 8: 8, 0: 2 }, [40, 40]],
  ['enps', { 10: 45, 8: 10, 0: 45 }, [12, 20]],
  ['csat', { 5: 50, 1: 50 }, [10, 25]],
  ['csat', { 5: 90, 3: 10 }, [100, 100]],
];

for (const [kind, shares, sizes] of UNCHANGED) {
  const name = `${sizes.join(' and ')} ${kind} answers from ${JSON.stringify(shares)}`;
  test(`${name} differ clearly about one time in twenty or less`, (t) => {
    const share = shareClear(
      kind,
      sizes.map((size) => [shares, size]),
    );
    t.diagnostic(`Clear in ${share} of trials`);
    assert.ok(share < 0.065);
  });
}

test('with 480 answers a period, chance is clear one time in twenty, and a fall of 20 nearly always', (t) => {
  const against = (shares) =>
    shareClear('nps', [
      [shares, 480],
      [USUAL, 480],
    ]);
  const [chance, fall] = [against(USUAL), against({ 10: 35, 8: 32, 0: 33 })];
  t.diagnostic(`Clear in ${chance} and ${fall} of trials`);
  assert.ok(chance > 0.035 && chance < 0.065);
  assert.ok(fall > 0.95);
});
