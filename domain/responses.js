import { dayAt } from './calendar.js';
import { containsKeywords } from './keywords.js';
import { SURVEY_KINDS } from './kpi.js';
import { LIMITS } from './limits.js';
import { oneLine, shorten } from './text.js';

const isSet = (value) => value !== undefined && value !== null;

/** The feed's filter, for one response. The server's SQL is tested against this. */
export function matchesResponseFilter(response, filter, timeZone) {
  const { surveyId, siteId, minScore, maxScore, from, to, hasComment, q } = filter;
  return (
    (!surveyId || response.surveyId === surveyId) &&
    (!siteId || response.siteId === siteId) &&
    (!isSet(minScore) || response.score >= minScore) &&
    (!isSet(maxScore) || response.score <= maxScore) &&
    (!from || dayAt(response.receivedAt, timeZone) >= from) &&
    (!to || dayAt(response.receivedAt, timeZone) <= to) &&
    (!isSet(hasComment) || (response.comment !== null) === hasComment) &&
    (!q || containsKeywords(response.comment, q))
  );
}

/** Staff and chat members read alerts and tickets, so an employee's words never go there. */
export const quotableComment = (response) => (response.kind === 'enps' ? null : response.comment);

export const atSite = (siteName) => (siteName ? ` at ${siteName}` : '');

export function describeScore({ kind, score, siteName }) {
  const { label, maxScore } = SURVEY_KINDS[kind];
  return `${label} score ${score}/${maxScore}${atSite(siteName)}`;
}

/** A ticket about this response, as an alert rule opens it and as the form pre-fills it. */
export function ticketDraftFor(response) {
  const comment = quotableComment(response);
  const headline = describeScore(response);
  const summary = `${headline} on ${response.surveyName}.`;
  return {
    title: shorten(oneLine(comment ? `${headline}: ${comment}` : headline), LIMITS.ticketTitle),
    description: comment ? `${summary}\n\n“${comment}”` : summary,
    siteId: response.siteId,
    responseId: response.id,
  };
}
