// A span of local days, `{ first, last }`, as the fewest periods of the counts that add up to it.
import { range } from '../../domain/range.js';
import { localDay, monthOf } from './counts.js';

/** @typedef {{ unit: number, period: number, sign: 1 | -1 }} Term A period to add or take off. */

export const [DAY, MONTH] = [0, 1];

export function spanEnding(time, organisation, days) {
  const last = localDay(time, organisation);
  return { first: last - days + 1, last };
}

const monthAfter = (month) => monthOf(month + 31);

const dayTerms = (first, last, sign) =>
  range(first, last).map((period) => ({ unit: DAY, period, sign }));

/** Part of a month is its days, or the month less its other days. */
function termsInMonth(month, { first, last }, today) {
  const end = monthAfter(month) - 1;
  const [from, to] = [Math.max(first, month), Math.min(last, end)];
  // Days to come cost next to nothing, as only a wrong clock gives them counts.
  const otherDays = from - month + Math.min(end, today) - to;
  if (to - from <= otherDays) return dayTerms(from, to, 1);
  return [
    { unit: MONTH, period: month, sign: 1 },
    ...dayTerms(month, from - 1, -1),
    ...dayTerms(to + 1, end, -1),
  ];
}

/** @returns {Term[]} */
export function termsOf(span, today) {
  const terms = [];
  for (let month = monthOf(span.first); month <= span.last; month = monthAfter(month)) {
    terms.push(...termsInMonth(month, span, today));
  }
  return terms;
}
