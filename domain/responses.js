import { addDays, isDay, parseInstant, startOfDay } from './calendar.js';
import { containsKeywords } from './keywords.js';
import { SURVEY_KINDS } from './kpi.js';
import { LIMITS } from './limits.js';
import { lengthOf, oneLine, shorten } from './text.js';

const MESSAGE_LENGTH = 220;
// With the longest comment, this still fits a ticket's description.
const REASONS_LENGTH = 1500;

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

/** The choices that a customer ticked on the form. */
export const quotableReasons = ({ kind, answers }) =>
  (kind !== 'enps' && shorten(oneLine(answers?.Reasons ?? ''), REASONS_LENGTH)) || null;

export const atSite = (siteName) => (siteName ? ` at ${siteName}` : '');

const outOf = ({ kind, score }) => `${score}/${SURVEY_KINDS[kind].maxScore}`;

const briefScore = (response) => `${SURVEY_KINDS[response.kind].label} ${outOf(response)}`;

export const describeScore = (response) =>
  `${SURVEY_KINDS[response.kind].label} score ${outOf(response)}${atSite(response.siteName)}`;

const problemIn = (response) =>
  oneLine(quotableComment(response) ?? '') || quotableReasons(response);

/** The problem in the customer's words, or else the survey, cut to leave room for what follows. */
function headline(response, note, maxLength) {
  const problem = problemIn(response);
  const place = response.siteName ? `${problem ? '·' : 'at'} ${response.siteName}` : '';
  const rest = oneLine(`${place} (${note})`);
  const lead = shorten(problem ?? oneLine(response.surveyName), maxLength - lengthOf(rest) - 1);
  return `${lead} ${rest}`;
}

export function alertMessageFor(response) {
  const survey = problemIn(response) ? ` on ${response.surveyName}` : '';
  return headline(response, briefScore(response) + survey, MESSAGE_LENGTH);
}

/**
 * A ticket about this response, as an alert rule opens it and as the form pre-fills it. Tickets go
 * to chat, so an employee's score stays out of one too.
 */
export function ticketDraftFor(response) {
  const [comment, reasons] = [quotableComment(response), quotableReasons(response)];
  const [note, summary] =
    response.kind === 'enps'
      ? ['an employee’s answer', `An employee’s answer${atSite(response.siteName)}`]
      : [briefScore(response), describeScore(response)];
  const paragraphs = [
    comment && `“${comment}”`,
    reasons && `Reasons: ${reasons}`,
    `${summary} on ${response.surveyName}.`,
  ];
  return {
    title: headline(response, note, LIMITS.ticketTitle),
    description: paragraphs.filter(Boolean).join('\n\n'),
    siteId: response.siteId,
    responseId: response.id,
  };
}

/** What a ticket says once the response that it may have quoted is erased. */
export const ERASED_WORDING = {
  title: 'Ticket about an erased response',
  description: 'The response that this ticket was made from has been erased.',
};
