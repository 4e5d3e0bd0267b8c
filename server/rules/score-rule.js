import { scoreRuleFires } from '../../domain/alert-rules.js';
import { alertMessageFor, ticketDraftFor } from '../../domain/responses.js';

/** @returns {Finding[]} */
export function judgeScoreRules(rules, response) {
  const firing = rules.filter((rule) => scoreRuleFires(rule, response));
  if (firing.length === 0) return [];
  const { id: responseId, surveyId, surveyName, kind, siteId, siteName, regionId } = response;
  const about = { responseId, surveyId, surveyName, kind, siteId, siteName, regionId };
  const asRead = { ...response, answers: JSON.parse(response.answers) };
  const [message, draft] = [alertMessageFor(asRead), ticketDraftFor(asRead)];
  return firing.map((rule) => ({ rule, message, about, draft, response }));
}
