// Judging a KPI rule at one place, and wording what it finds. Nothing here reads or writes.
import { coversSurvey, stepKpiRule } from '../../domain/alert-rules.js';
import { HOUR_MS } from '../../domain/calendar.js';
import { formatKpi, kpiValue, SURVEY_KINDS } from '../../domain/kpi.js';
import { LIMITS } from '../../domain/limits.js';
import { atSite } from '../../domain/responses.js';
import { oneLine, plural, shorten } from '../../domain/text.js';
import { addTo } from '../../domain/totals.js';
import { tallyOf } from './window-reads.js';

const NEVER_FIRED = { firedAt: null, recovered: true };

/**
 * `window` maps surveys to totals that hold `arrivals` already. Each arrival is judged in turn, as if
 * it had come alone, but an anonymous group only as a whole. Gives the `falls`, and `firing` for the
 * surveys where it has changed.
 */
export function judgeKpiRule(rule, { window, arrivals, firing: earlier = {} }, now) {
  const entered = arrivals.filter(
    ({ surveyId, lateByMs }) =>
      coversSurvey(rule, surveyId) && lateByMs < rule.windowHours * HOUR_MS,
  );
  const touched = new Map(entered.map(({ surveyId }) => [surveyId, window.get(surveyId)]));
  const tally = (response, times) => addTo(touched, response.surveyId, tallyOf(response), times);
  const [firing, falls] = [{}, []];

  function step(surveyId, totals) {
    const value = kpiValue(totals);
    if (value === null) return;
    const before = firing[surveyId] ?? earlier[surveyId] ?? NEVER_FIRED;
    const { fires, firedAt, recovered } = stepKpiRule(rule, before, value, now);
    if (recovered !== before.recovered) firing[surveyId] = { firedAt, recovered };
    if (fires) falls.push({ surveyId, value, count: totals.count });
  }

  for (const response of entered) tally(response, -1);
  for (const response of entered) {
    tally(response, 1);
    if (!response.groupGoesOn) step(response.surveyId, touched.get(response.surveyId));
  }
  // A batch touches many sites, so their other surveys are left to the sweep.
  if (rule.perSite && arrivals.length > 0) return { falls, firing };
  window.forEach((totals, surveyId) => {
    if (!touched.has(surveyId) && coversSurvey(rule, surveyId)) step(surveyId, totals);
  });
  return { falls, firing };
}

/** @returns {Finding} */
export function describeFall(rule, { value, count }, { survey, site, region }) {
  const place = region ? ` in ${region.name}` : atSite(site?.name);
  const headline = `${SURVEY_KINDS[survey.kind].label}${place} fell to ${formatKpi(value)} on ${survey.name}`;
  const responses = plural(count, 'response') + (rule.perSite && !site ? ' with no site' : '');
  const basis = `${responses} in the last ${plural(rule.windowHours, 'hour')}`;
  const message = `${headline}, below ${formatKpi(rule.threshold)} (${basis})`;
  const about = {
    surveyId: survey.id,
    surveyName: survey.name,
    kind: survey.kind,
    siteId: site?.id ?? null,
    siteName: site?.name ?? null,
    regionId: site?.regionId ?? null,
    pooledRegionId: region?.id,
    pooledRegionName: region?.name,
  };
  const title = shorten(oneLine(headline), LIMITS.ticketTitle);
  return { rule, message, about, draft: { title, description: `${message}.` } };
}
