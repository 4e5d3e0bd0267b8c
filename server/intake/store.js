import { allFinished } from '../db/all-finished.js';
import { describeRequest, openRequestLog } from '../db/requests.js';
import { newId } from '../ids.js';
import { Problem } from '../problems.js';
import { newResponse } from '../responses/record.js';
import { loadRules } from '../rules/react.js';
import { admitTime, loadAdmission, loadSurveys, unknownKey } from './admission.js';
import { hold, newHeldAnswer } from './held.js';
import { publish } from './publish.js';

function requestOf(survey, { requestId, formCode, score, comment, siteId, answers, answeredAt }) {
  if (!survey || !requestId) return null;
  // A fingerprint would let whoever knows an anonymous answer's requestId test guesses at its
  // score. The form's ids are made from the content already.
  if (survey.anonymous || formCode) return describeRequest(survey.id, requestId);
  const content = [score, comment, siteId, Object.fromEntries(answers ?? [])];
  return describeRequest(survey.id, requestId, content.concat(answeredAt ?? []));
}

/**
 * Stores one organisation's intake records with their counts, alerts and tickets. Gives each
 * record's outcome, `{ id, repeated }` or a Problem, so that a bad one fails no other.
 */
export async function storeResponses(tx, inputs, loadedRules) {
  const surveyOf = await loadSurveys(tx, inputs);
  const requests = inputs.map((input) => requestOf(surveyOf(input), input));
  const [admit, requestLog, rules] = await allFinished([
    loadAdmission(tx, inputs),
    openRequestLog(tx, requests.filter(Boolean)),
    loadedRules ?? loadRules(tx),
  ]);
  const responses = [];
  const held = [];

  /** Gives the id for the receipt, which for a held answer names nothing. */
  function take(survey, site, input) {
    if (survey.anonymous) {
      held.push(newHeldAnswer(tx, survey, site, input));
      return newId('x', 16);
    }
    const answeredAt = admitTime(input.answeredAt, tx.now);
    const answers = input.answers ?? [];
    responses.push(newResponse(tx, survey, site, { ...input, answers, answeredAt }));
    return responses.at(-1).id;
  }

  function accept(input, request) {
    const survey = surveyOf(input);
    if (!survey) throw unknownKey();
    const earlierId = request && requestLog.earlierRecordId(request);
    if (earlierId) return { id: earlierId, repeated: true };
    const id = take(survey, admit(survey, input), input);
    if (request) requestLog.remember(request, id);
    return { id, repeated: false };
  }

  const outcomes = inputs.map((input, index) => {
    try {
      return accept(input, requests[index]);
    } catch (error) {
      if (error instanceof Problem) return error;
      throw error;
    }
  });
  await requestLog.save();
  responses.push(...(await hold(tx, held)));
  if (responses.length > 0) await publish(tx, rules, responses);
  return outcomes;
}
