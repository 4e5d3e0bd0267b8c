// Margins straight from their definition, answer by answer, sharing no code with the product.

/** The mean and standard error of the answers' worths, with the imaginary ones weighed in. */
function adjusted(kind, scores) {
  const worthOf = (score) =>
    kind === 'csat' ? Number(score >= 4) : Number(score >= 9) - Number(score <= 6);
  const imaginary = kind === 'csat' ? { 1: 2, 0: 2 } : { 1: 0.75, 0: 1.5, '-1': 0.75 };
  const answers = [
    ...scores.map((score) => ({ worth: worthOf(score), weight: 1 })),
    ...Object.entries(imaginary).map(([worth, weight]) => ({ worth: Number(worth), weight })),
  ];
  const total = (of) => answers.reduce((sum, { worth, weight }) => sum + weight * of(worth), 0);
  const count = total(() => 1);
  const mean = total((worth) => worth) / count;
  return { mean, error: Math.sqrt(total((worth) => (worth - mean) ** 2)) / count };
}

export const plainMargin = (kind, scores) =>
  scores.length < 5 ? null : Math.round(196 * adjusted(kind, scores).error);

export function plainClearChange(kind, scores, earlier) {
  if (scores.length < 5 || earlier.length < 5) return null;
  const [now, before] = [adjusted(kind, scores), adjusted(kind, earlier)];
  return Math.abs(now.mean - before.mean) / Math.hypot(now.error, before.error) > 1.96;
}
