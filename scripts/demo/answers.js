import { scoresOf, scoreTone } from '../../domain/kpi.js';
import { SITES, SURVEYS } from './organisation.js';

export const pick = (choices) => choices[Math.floor(Math.random() * choices.length)];

export const KINDS_OF_A_DAY = Object.entries(SURVEYS).flatMap(([kind, { perDay }]) =>
  Array(perDay).fill(kind),
);

function drawTone(liking) {
  if (Math.random() < liking) return 'good';
  return Math.random() < 0.58 ? 'neutral' : 'bad';
}

/** A believable intake record for one of the demo's surveys and sites. */
export function drawAnswer({ surveys, sites }, daysAgo) {
  const kind = pick(KINDS_OF_A_DAY);
  const site = pick(Object.keys(SITES));
  const { liking, comments, question } = SURVEYS[kind];
  const tone = drawTone(liking(daysAgo) + SITES[site].liking);
  const scores = scoresOf(kind).filter((score) => scoreTone(kind, score) === tone);
  return {
    intakeKey: surveys[kind].intakeKey,
    siteId: sites[site].id,
    // The higher of two draws, as the very lowest scores are rare.
    score: Math.max(pick(scores), pick(scores)),
    comment: tone === 'bad' || Math.random() < 0.45 ? pick(comments[tone]) : null,
    answers: { [question[0]]: pick(question[1]) },
  };
}
