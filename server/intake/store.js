import { allFinished } from '../db/all-finished.js';
import { describeRequest, openRequestLog } from '../db/requests.js';
import { Problem } from '../problems.js';
import { newResponse, recordResponses } from '../responses/record.js';
import { loadRules, reactTo } from '../rules/react.js';
import { admitTime, loadAdmission, loadSurveys, unknownKey } from './admission.js';

function requestOf(survey, { requestId, score, comment, siteId, answers, answeredAt }) {
  if (!survey || !requestId) return null;
  const content = [score, comment, siteId, Object.fromEntries(answers ?? [])];
  return describeRequest(survey.id, requestId, content.concat(answeredAt ?? []));
}

/**
 * Stores one organisation's intake records with their counts, alerts and tickets. Gives each
 * record's outcome, `{ id, repeated }` or a Problem, so that a bad one fails no other.
 */
export async function storeResponses(tx, inputs, loadedRules) {
  const surveyOf = await loadSurveys(tx, inputs);
  const requests = inputs.map((input) => requestOf(surveyOf.get(input.intakeKey), input));
  const [admit, requestLog, rules] = await allFinished([
    loadAdmission(tx, inputs),
    openRequestLog(tx, requests.filter(Boolean)),
    loadedRules ?? loadRules(tx),
  ]);
  const responses = [];

  function accept(input, request) {
    const survey = surveyOf.get(input.intakeKey);
    if (!survey) throw unknownKey();
    const earlierId = request && requestLog.earlierRecordId(request);
    if (earlierId) return { id: earlierId, repeated: true };
    const response = newResponse(tx, survey, admit(survey, input), {
      ...input,
      answers: input.answers ?? [],
      answeredAt: admitTime(input.answeredAt, tx.now),
    });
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
  if (responses.length === 0) return outcomes;
  await recordResponses(tx, responses);
  await requestLog.save();
  await reactTo(tx, rules, responses);
  return outcomes;
}
