/** Adds `{ count, points }` to the totals that a map has under `key`, or with `times` −1 takes it off. */
export function addTo(totals, key, { count, points }, times = 1) {
  const earlier = totals.get(key) ?? { count: 0, points: 0 };
  totals.set(key, {
    count: earlier.count + times * count,
    points: earlier.points + times * points,
  });
}
