import { scoreRuleFires } from '../../domain/alert-rules.js';
import { describeScore, quotableComment, ticketDraftFor } from '../../domain/responses.js';
import { oneLine, shorten } from '../../domain/text.js';
import { newTicketId } from '../tickets/open.js';

const EXCERPT_LENGTH = 140;

function messageFor(response) {
  const comment = quotableComment(response);
  const quote = comment ? `: “${shorten(oneLine(comment), EXCERPT_LENGTH)}”` : '';
  return `${describeScore(response)} on ${response.surveyName}${quote}`;
}

/** Sets the response's `ticketId` if it gets a ticket. It gets one at most, whatever the rules. */
export function judgeScoreRules(tx, rules, response) {
  const firing = rules.filter((rule) => scoreRuleFires(rule, response));
  if (firing.length === 0) return [];
  const opener = firing.find((rule) => rule.autoTicket);
  if (opener) response.ticketId = newTicketId(tx);
  const { id: responseId, ticketId, surveyId, surveyName, kind, siteId, siteName } = response;
  const about = { responseId, ticketId, surveyId, surveyName, kind, siteId, siteName };
  const message = messageFor(response);
  return firing.map((rule) => ({
    rule,
    message,
    about,
    draft: rule === opener && ticketDraftFor(response),
  }));
}
