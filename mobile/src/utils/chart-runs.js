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

/** A month of days still reads as a line; a quarter is clearer by the week. */
export const intervalFor = (period) => (period > 30 ? 'week' : 'day');
