// How far a KPI can be off by chance: a 95% adjusted-Wald interval. A few imaginary answers keep it
// sound when there are few real ones, or they all agree (Rocks 2016, for NPS).
import { MIN_RESPONSES } from './kpi.js';

/** @typedef {{ count: number, points: number, good: number }} Sample `good` answers gave a point. */

const Z_95 = 1.96;
const RECOMMENDERS = { count: 3, good: 0.75, bad: 0.75 };
const IMAGINARY = { nps: RECOMMENDERS, enps: RECOMMENDERS, csat: { count: 4, good: 2, bad: 0 } };

/** The adjusted KPI as a fraction, and the square of its standard error. */
function estimate(kind, sample) {
  const added = IMAGINARY[kind];
  const count = sample.count + added.count;
  const good = (sample.good + added.good) / count;
  const bad = (sample.good - sample.points + added.bad) / count;
  return { mean: good - bad, variance: (good + bad - (good - bad) ** 2) / count };
}

/** In whole points. Null when the KPI itself is. */
export function kpiMargin(kind, sample) {
  if (sample.count < MIN_RESPONSES) return null;
  return Math.round(100 * Z_95 * Math.sqrt(estimate(kind, sample).variance));
}

/** Whether two periods differ by more than chance would give. Null if either has no KPI. */
export function isClearChange(kind, sample, earlier) {
  if (Math.min(sample.count, earlier.count) < MIN_RESPONSES) return null;
  const [now, before] = [estimate(kind, sample), estimate(kind, earlier)];
  return Math.abs(now.mean - before.mean) > Z_95 * Math.sqrt(now.variance + before.variance);
}
