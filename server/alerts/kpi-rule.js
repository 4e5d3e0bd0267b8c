// A KPI rule keeps running totals for each survey in its state: responses are added as they
// arrive and taken off as they leave the window, so the cost does not grow with the window.
import { ANY, ruleCovers, stepKpiRule } from '../../domain/alert-rules.js';
import { HOUR_MS } from '../../domain/calendar.js';
import { formatKpi, kpiValue, pointsFor, SURVEY_KINDS } from '../../domain/kpi.js';
import { LIMITS } from '../../domain/limits.js';
import { atSite } from '../../domain/responses.js';
import { oneLine, plural, shorten } from '../../domain/text.js';
import { columnOf, referencedName, rowById } from '../db/names.js';

function tally(totals, { surveyId, kind, score }, times) {
  const survey = (totals[surveyId] ??= { count: 0, points: 0 });
  survey.count += times;
  survey.points += times * pointsFor(kind, score);
  if (survey.count === 0) delete totals[surveyId];
}

function scoresReceived(tx, after, through) {
  return tx
    .select('responses')
    .select(['surveyId', 'siteId', 'score', (eb) => eb.fn.countAll().as('times')])
    .select(columnOf(tx, 'surveys', 'kind', 'responses.surveyId').as('kind'))
    .where('receivedAt', '>', after)
    .where('receivedAt', '<=', through)
    .groupBy(['score', 'surveyId', 'siteId'])
    .execute();
}

/** Makes `state.totals` count what was received after `state.since`, the start of the window. */
async function slideWindow(tx, rule, state) {
  const start = tx.now - rule.windowHours * HOUR_MS;
  // Starting afresh also covers a clock that has been set back by more than the window.
  const afresh = !(state.since < tx.now);
  if (afresh) Object.assign(state, { since: start, totals: {} });
  const scores = afresh
    ? await scoresReceived(tx, start, Number.MAX_SAFE_INTEGER)
    : await scoresReceived(tx, state.since, start);
  if (scores.length > 0) state.since = start;
  for (const row of scores) {
    if (ruleCovers(rule, row)) tally(state.totals, row, afresh ? row.times : -row.times);
  }
}

async function describeFall(tx, rule, { surveyId, value, count }) {
  const survey = await rowById(tx, 'surveys', surveyId);
  if (survey.archived) return [];
  const siteId = rule.siteId === ANY ? null : rule.siteId;
  const siteName = await referencedName(tx, 'siteId', siteId);
  const { label } = SURVEY_KINDS[survey.kind];
  const headline = `${label}${atSite(siteName)} fell to ${formatKpi(value)} on ${survey.name}`;
  const basis = `${plural(count, 'response')} in the last ${plural(rule.windowHours, 'hour')}`;
  const message = `${headline}, below ${formatKpi(rule.threshold)} (${basis})`;
  const about = { surveyId, surveyName: survey.name, kind: survey.kind, siteId, siteName };
  const title = shorten(oneLine(headline), LIMITS.ticketTitle);
  return [
    { rule, message, about, draft: rule.autoTicket && { title, description: `${message}.` } },
  ];
}

/** `responses` are about to be stored. Each is judged in turn, as if it had come alone. */
export async function judgeKpiRule(tx, rule, state, responses) {
  await slideWindow(tx, rule, state);
  state.firing ??= {};
  const falls = [];

  function step(surveyId) {
    const totals = state.totals[surveyId];
    const value = kpiValue(totals);
    const { fires, ...firing } = stepKpiRule(rule, state.firing[surveyId] ?? {}, value, tx.now);
    if (firing.firedAt !== null) state.firing[surveyId] = firing;
    if (fires) falls.push({ surveyId, value, count: totals.count });
  }

  const untouched = new Set(Object.keys(state.totals));
  for (const response of responses.filter((candidate) => ruleCovers(rule, candidate))) {
    untouched.delete(response.surveyId);
    tally(state.totals, response, 1);
    step(response.surveyId);
  }
  untouched.forEach(step);

  const findings = [];
  for (const fall of falls) findings.push(...(await describeFall(tx, rule, fall)));
  return findings;
}
