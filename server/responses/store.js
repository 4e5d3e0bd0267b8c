import { fold } from '../../domain/keywords.js';
import { judgeResponses, loadRules, raiseAlerts } from '../alerts/evaluate.js';
import { allFinished } from '../db/all-finished.js';
import { describeRequest, openRequestLog } from '../db/requests.js';
import { newRisingId } from '../ids.js';
import { countScores } from '../kpis/counts.js';
import { Problem } from '../problems.js';
import { loadAdmission, loadSurveys, unknownKey } from './admission.js';
import { toResponse } from './queries.js';
import { indexResponses } from './search.js';

function requestOf(survey, { requestId, score, comment, siteId, answers }) {
  if (!survey || !requestId) return null;
  return describeRequest(survey.id, requestId, [score, comment, siteId, answers ?? {}]);
}

function newResponse(tx, survey, site, { score, comment, answers }) {
  // Never earlier than the last one, even if the clock steps back: date filters rely on it.
  const receivedAt = Math.max(tx.now, tx.organisation.lastReceivedAt);
  return {
    id: newRisingId('r', receivedAt),
    orgId: tx.orgId,
    seq: tx.next('lastResponseSeq'),
    surveyId: survey.id,
    surveyName: survey.name,
    kind: survey.kind,
    siteId: site?.id ?? null,
    siteName: site?.name ?? null,
    score: score + 0, // Turns -0 into 0.
    comment: comment ?? null,
    answers: JSON.stringify(answers ?? {}),
    ticketId: null,
    receivedAt,
  };
}

const toRow = ({ id, seq, surveyId, siteId, score, comment, answers, ticketId, receivedAt }) => ({
  id,
  seq,
  surveyId,
  siteId,
  score,
  comment,
  hasComment: Number(comment !== null),
  searchText: comment && fold(comment),
  answers,
  ticketId,
  receivedAt,
});

async function saveResponses(tx, rules, responses) {
  const findings = await judgeResponses(tx, rules, responses);
  await tx.insert('responses', responses.map(toRow));
  await countScores(tx, tx.organisation, tx.organisation.lastReceivedAt, responses);
  tx.changeOrganisation({ lastReceivedAt: responses.at(-1).receivedAt });
  for (const response of responses) tx.announce('response:new', toResponse(response));
  await raiseAlerts(tx, findings);
  await indexResponses(tx, responses.length);
}

/**
 * Stores one organisation's intake records with their counts, alerts and tickets. Gives each
 * record's outcome, `{ id, repeated }` or a Problem, so that a bad one fails no other.
 */
export async function storeResponses(tx, inputs) {
  const surveyOf = await loadSurveys(tx, inputs);
  const requests = inputs.map((input) => requestOf(surveyOf.get(input.intakeKey), input));
  const [admit, requestLog, rules] = await allFinished([
    loadAdmission(tx, inputs, surveyOf),
    openRequestLog(tx, requests.filter(Boolean)),
    loadRules(tx, inputs),
  ]);
  const responses = [];

  function accept(input, request) {
    const survey = surveyOf.get(input.intakeKey);
    if (!survey) throw unknownKey();
    const earlierId = request && requestLog.earlierRecordId(request);
    if (earlierId) return { id: earlierId, repeated: true };
    const response = newResponse(tx, survey, admit(survey, input), input);
    responses.push(response);
    if (request) requestLog.remember(request, response.id);
    return { id: response.id, repeated: false };
  }

  const outcomes = inputs.map((input, index) => {
    try {
      return accept(input, requests[index]);
    } catch (error) {
      if (error instanceof Problem) return error;
      throw error;
    }
  });
  if (responses.length > 0) await saveResponses(tx, rules, responses);
  await requestLog.save();
  return outcomes;
}
