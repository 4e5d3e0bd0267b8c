/** Splits a trend at its missing values. Each run is a list of `{ x, y }`, x counting the points. */
export function runsOf(points) {
  const runs = [];
  points.forEach(({ value }, x) => {
    if (value === null) return;
    if (runs.at(-1)?.at(-1).x !== x - 1) runs.push([]);
    runs.at(-1).push({ x, y: value });
  });
  return runs;
}

export function rangeOf(runs) {
  const values = runs.flat().map(({ y }) => y);
  return [Math.min(...values), Math.max(...values)];
}

/** The intervals in which a period reads as a line, and the one that it is clearest in. */
export function intervalsFor(period) {
  if (period <= 30) return { offered: ['day', 'week'], usual: 'day' };
  if (period <= 90) return { offered: ['day', 'week', 'month'], usual: 'week' };
  return { offered: ['week', 'month'], usual: 'month' };
}
