/**
 * A KPI straight from its definition, in exact fractions, sharing no code with the product:
 * the whole number nearest to the percentage, and the one further from zero in a tie.
 */
export function exactKpi(kind, scores) {
  if (scores.length < 5) return null;
  const countOf = (low, high) => scores.filter((score) => score >= low && score <= high).length;
  const net = kind === 'csat' ? countOf(4, 5) : countOf(9, 10) - countOf(0, 6);
  const distance = (candidate) => Math.abs(candidate * scores.length - 100 * net);
  const candidates = Array.from({ length: 201 }, (_, index) => index - 100);
  return candidates.sort((a, b) => distance(a) - distance(b) || Math.abs(b) - Math.abs(a))[0];
}
