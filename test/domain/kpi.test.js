import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatKpi, KINDS, kpiChange, kpiValue, pointsFor, scoresOf } from '../../domain/kpi.js';
import { exactKpi } from '../support/exact-kpi.js';
import { repeat } from '../support/fixtures.js';
import { seeded } from '../support/seeded.js';

const kpiOf = (kind, scores) =>
  kpiValue({
    points: scores.reduce((sum, score) => sum + pointsFor(kind, score), 0),
    count: scores.length,
  });

test('NPS and eNPS take scores 0 to 10, and CSAT 1 to 5', () => {
  assert.deepEqual(scoresOf('nps'), [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  assert.deepEqual(scoresOf('enps'), scoresOf('nps'));
  assert.deepEqual(scoresOf('csat'), [1, 2, 3, 4, 5]);
});

for (const kind of KINDS) {
  test(`${kind} equals its definition in exact fractions`, () => {
    const scores = fc.array(fc.constantFrom(...scoresOf(kind)), { maxLength: 400, size: 'max' });
    fc.assert(
      fc.property(scores, (given) => assert.equal(kpiOf(kind, given), exactKpi(kind, given))),
      seeded(300),
    );
  });
}

test('every balance of promoters and detractors among 8, 40 and 200 answers rounds exactly', () => {
  for (const count of [8, 40, 200]) {
    for (let net = -count; net <= count; net++) {
      const size = Math.abs(net);
      const scores = [...repeat(net < 0 ? 0 : 10, size), ...repeat(7, count - size)];
      assert.equal(kpiOf('nps', scores), exactKpi('nps', scores), `${net} of ${count}`);
    }
  }
});

test('halves round away from zero, also where floating point falls short of the half', () => {
  assert.equal(kpiValue({ points: -1, count: 8 }), -13);
  assert.equal(kpiValue({ points: 1, count: 8 }), 13);
  assert.equal(kpiValue({ points: 23, count: 40 }), 58);
  assert.equal(kpiValue({ points: 575_000_000, count: 1_000_000_000 }), 58);
  assert.equal(kpiValue({ points: 574_999_999, count: 1_000_000_000 }), 57);
});

test('a value that rounds to zero is 0, never -0', () => {
  assert.equal(kpiValue({ points: -1, count: 1000 }), 0);
  assert.equal(formatKpi(kpiOf('nps', repeat(7, 5))), '0');
});

test('fewer than five answers have no value, shown as a dash', () => {
  assert.equal(kpiOf('csat', repeat(5, 4)), null);
  assert.equal(kpiOf('csat', repeat(5, 5)), 100);
  assert.equal(formatKpi(null), '—');
  assert.equal(formatKpi(-13), '−13');
});

test('the change needs both periods to have a value, and zero is one', () => {
  assert.equal(kpiChange(20, 0), 20);
  assert.equal(kpiChange(0, 20), -20);
  assert.equal(kpiChange(null, 20), null);
  assert.equal(kpiChange(20, null), null);
});
