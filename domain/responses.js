import { addDays, isDay, parseInstant, startOfDay } from './calendar.js';
import { containsKeywords } from './keywords.js';
import { SURVEY_KINDS } from './kpi.js';
import { LIMITS } from './limits.js';
import { oneLine, shorten } from './text.js';

const isSet = (value) => value !== undefined && value !== null;

/** The filter's days or instants as `start <= answeredAt < end`. */
export const timeSpanOf = ({ from, to }, timeZone) => ({
  ...(from && { start: isDay(from) ? startOfDay(from, timeZone) : parseInstant(from) }),
  ...(to && { end: isDay(to) ? startOfDay(addDays(to, 1), timeZone) : parseInstant(to) + 1 }),
});

let latest = {};

/** Finding where a day starts is slow, and one filter is tried on many responses in a row. */
function rememberedSpanOf({ from, to }, timeZone) {
  const key = `${from}|${to}|${timeZone}`;
  if (key !== latest.key) latest = { key, span: timeSpanOf({ from, to }, timeZone) };
  return latest.span;
}

/** The feed's filter, for one response. The server's SQL is tested against this. */
export function matchesResponseFilter(response, filter, timeZone) {
  const { surveyId, siteId, regionId, minScore, maxScore, hasComment, q, inAnswers } = filter;
  const { start = -Infinity, end = Infinity } = rememberedSpanOf(filter, timeZone);
  const answeredAt = Date.parse(response.answeredAt);
  const searched = [response.comment, ...(inAnswers ? Object.values(response.answers) : [])];
  return (
    (!surveyId || response.surveyId === surveyId) &&
    (!filter.kind || response.kind === filter.kind) &&
    (!siteId || response.siteId === siteId) &&
    (!regionId || response.regionId === regionId) &&
    (!isSet(minScore) || response.score >= minScore) &&
    (!isSet(maxScore) || response.score <= maxScore) &&
    answeredAt >= start &&
    answeredAt < end &&
    (!isSet(hasComment) || (response.comment !== null) === hasComment) &&
    (!q || containsKeywords(searched.join('\n'), q))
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

/** What a ticket says once the response that it may have quoted is erased. */
export const ERASED_WORDING = {
  title: 'Ticket about an erased response',
  description: 'The response that this ticket was made from has been erased.',
};
