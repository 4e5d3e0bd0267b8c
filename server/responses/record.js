// Storing and removing responses, with all that is derived from them. Nothing here reacts to one.
import { fold } from '../../domain/keywords.js';
import { newRisingId } from '../ids.js';
import { countResponses } from '../kpis/counts.js';
import { indexCompletedRuns, waitingForIndex } from './terms.js';

/** `answers` is `[question, answer]` pairs. The result has the shape that `selectResponses` gives. */
export function newResponse(tx, survey, site, { score, comment, answers, answeredAt }) {
  const answerTo = Object.fromEntries(answers);
  const questions = [...new Set(answers.map(([question]) => question))];
  // An object keeps its keys in order unless some are numbers. Only then is the order stored.
  const keepsOrder = Object.keys(answerTo).every((question, at) => question === questions[at]);
  return {
    id: newRisingId('r', tx.now),
    orgId: tx.orgId,
    seq: tx.next('lastResponseSeq'),
    surveyId: survey.id,
    surveyName: survey.name,
    kind: survey.kind,
    siteId: site?.id ?? null,
    siteName: site?.name ?? null,
    regionId: site?.regionId ?? null,
    score: score + 0, // Turns -0 into 0.
    comment: comment ?? null,
    answers: JSON.stringify(answerTo),
    questions: keepsOrder ? null : JSON.stringify(questions),
    anonymous: Number(Boolean(survey.anonymous)),
    ticketId: null,
    answeredAt,
    lateByMs: tx.now - answeredAt,
  };
}

export const searchColumns = ({ comment, answers }) => ({
  searchText: comment && fold(comment),
  answersText: fold(Object.values(JSON.parse(answers)).join('\n')) || null,
});

// Spelt out, because leaving fields out with a rest pattern is slow.
function toRow(response) {
  const { searchText, answersText } = searchColumns(response);
  return {
    id: response.id,
    seq: response.seq,
    surveyId: response.surveyId,
    siteId: response.siteId,
    score: response.score,
    comment: response.comment,
    hasComment: Number(response.comment !== null),
    answers: response.answers,
    questions: response.questions,
    anonymous: response.anonymous,
    answeredAt: response.answeredAt,
    lateByMs: response.lateByMs,
    searchText,
    answersText,
  };
}

/** Stores what `newResponse` gave in this write, whenever each was answered. */
export async function recordResponses(tx, responses) {
  // The only read comes first, so that PostgreSQL stores each part while the next is worked out.
  const waiting = await waitingForIndex(tx, responses.length);
  const rows = responses.map(toRow);
  await tx.insert('responses', rows);
  await countResponses(tx, responses, 1);
  await indexCompletedRuns(tx, [...waiting, ...rows]);
}

/** Takes `{ responseId, ticketId }`s, for responses that have no ticket yet. */
export const linkToTickets = (tx, links) => tx.insert('response_tickets', links);

/** No alert or ticket may still refer to them. */
export async function removeResponses(tx, responses) {
  const ids = responses.map(({ id }) => id);
  await tx.remove('response_tickets').where('responseId', 'in', ids).execute();
  await tx.remove('responses').where('id', 'in', ids).execute();
  await tx.removeTerms(
    'response_terms',
    responses.map(({ seq }) => seq),
  );
  await countResponses(tx, responses, -1);
}
