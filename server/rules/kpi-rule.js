import { ANY, ruleCovers, stepKpiRule } from '../../domain/alert-rules.js';
import { HOUR_MS } from '../../domain/calendar.js';
import { formatKpi, kpiValue, pointsFor, SURVEY_KINDS } from '../../domain/kpi.js';
import { LIMITS } from '../../domain/limits.js';
import { atSite } from '../../domain/responses.js';
import { oneLine, plural, shorten } from '../../domain/text.js';
import { referencedName } from '../db/references.js';
import { rowById } from '../db/rows.js';
import { ALL_SITES } from '../kpis/counts.js';
import { countsOfWindow } from '../kpis/windows.js';

function add(totals, surveyId, count, points) {
  const earlier = totals.get(surveyId) ?? { count: 0, points: 0 };
  totals.set(surveyId, { count: earlier.count + count, points: earlier.points + points });
}

const placeOf = ({ siteId }) => (siteId === null || siteId === ANY ? ALL_SITES : siteId);

/** Gives each survey's totals in a rule's window, reading each length once for all of `rules`. */
export function windowReader(tx, rules, responses = []) {
  const countsOf = new Map();
  return async function readWindow(rule) {
    const { type, windowHours } = rule;
    if (!countsOf.has(windowHours)) {
      const alike = rules.filter((one) => one.type === type && one.windowHours === windowHours);
      countsOf.set(windowHours, countsOfWindow(tx, windowHours, alike.map(placeOf), responses));
    }
    const totals = new Map();
    for (const { source, siteId, count, points } of await countsOf.get(windowHours)) {
      if (siteId === placeOf(rule)) add(totals, source, count, points);
    }
    return totals;
  };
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
  return [{ rule, message, about, draft: { title, description: `${message}.` } }];
}

/** The counts hold `responses` already. Each is judged in turn, as if it had come alone. */
export async function judgeKpiRule(tx, rule, state, { responses, readWindow }) {
  const totals = await readWindow(rule);
  const tally = ({ surveyId, kind, score }, times) =>
    add(totals, surveyId, times, times * pointsFor(kind, score));
  state.firing ??= {};
  const falls = [];

  function step(surveyId) {
    const value = kpiValue(totals.get(surveyId));
    const { fires, ...firing } = stepKpiRule(rule, state.firing[surveyId] ?? {}, value, tx.now);
    if (firing.firedAt !== null) state.firing[surveyId] = firing;
    if (fires) falls.push({ surveyId, value, count: totals.get(surveyId).count });
  }

  const untouched = new Set([...totals.keys()].filter((id) => [ANY, id].includes(rule.surveyId)));
  const arrivals = responses.filter(
    (response) => ruleCovers(rule, response) && response.lateByMs < rule.windowHours * HOUR_MS,
  );
  for (const response of arrivals) tally(response, -1);
  for (const response of arrivals) {
    untouched.delete(response.surveyId);
    tally(response, 1);
    step(response.surveyId);
  }
  untouched.forEach(step);

  const findings = [];
  for (const fall of falls) findings.push(...(await describeFall(tx, rule, fall)));
  return findings;
}
