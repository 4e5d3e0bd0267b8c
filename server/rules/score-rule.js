import { scoreRuleFires } from '../../domain/alert-rules.js';
import { describeScore, quotableComment, ticketDraftFor } from '../../domain/responses.js';
import { oneLine, shorten } from '../../domain/text.js';

const EXCERPT_LENGTH = 140;

function messageFor(response) {
  const comment = quotableComment(response);
  const quote = comment ? `: “${shorten(oneLine(comment), EXCERPT_LENGTH)}”` : '';
  return `${describeScore(response)} on ${response.surveyName}${quote}`;
}

export function judgeScoreRules(rules, response) {
  const firing = rules.filter((rule) => scoreRuleFires(rule, response));
  if (firing.length === 0) return [];
  const { id: responseId, surveyId, surveyName, kind, siteId, siteName } = response;
  const about = { responseId, surveyId, surveyName, kind, siteId, siteName };
  const [message, draft] = [messageFor(response), ticketDraftFor(response)];
  return firing.map((rule) => ({ rule, message, about, draft }));
}
