// Running KPI rules: reading what their judge needs, and saving what it remembers.
import { ANY, coversPlace, ruleCovers } from '../../domain/alert-rules.js';
import { addTo } from '../../domain/totals.js';
import { allFinished } from '../db/all-finished.js';
import { rowsWhereIn } from '../db/rows.js';
import { groupBy } from '../group-by.js';
import { ALL_SITES } from '../kpis/counts.js';
import { totalsOfWindow } from './windows.js';
import { describeFall, judgeKpiRule } from './kpi-rule.js';
import { loadWatchStates, saveWatchStates } from './states.js';

/**
 * @typedef {object} Watch A rule at one place that it judges alone.
 * @property {object} rule
 * @property {string | null} siteId Null for pooled sites, or under `perSite` for answers with none.
 * @property {object[]} arrivals The responses there that this write has recorded.
 */

export const pooledWatch = (rule, arrivals = []) => ({
  rule,
  siteId: rule.siteId === ANY ? null : rule.siteId,
  arrivals,
});

/** Only the places that these responses are from. The sweep sees to the others. */
export function watchesTouched(rule, responses) {
  const covers = rule.perSite ? ruleCovers : coversPlace;
  const covered = responses.filter((response) => covers(rule, response));
  if (!rule.perSite) return [pooledWatch(rule, covered)];
  return [...groupBy(covered, ({ siteId }) => siteId)].map(([siteId, arrivals]) => ({
    rule,
    siteId,
    arrivals,
  }));
}

const pooledRegionOf = ({ rule }) => (rule.perSite || rule.regionId === ANY ? null : rule.regionId);

function sumOver(window, places) {
  if (places.length === 1) return window.get(places[0]);
  const sums = new Map();
  for (const place of places)
    window.get(place).forEach((totals, surveyId) => addTo(sums, surveyId, totals));
  return sums;
}

/** Gives the means to look up a watch's totals. Each length of window is read once. */
async function loadWindows(tx, watches, responses) {
  const sites = tx.select('sites').select(['id', 'regionId']);
  const pooled = await rowsWhereIn(sites, 'regionId', watches.map(pooledRegionOf).filter(Boolean));
  const sitesIn = groupBy(pooled, ({ regionId }) => regionId);
  function placesOf(watch) {
    const regionId = pooledRegionOf(watch);
    if (regionId) return sitesIn.get(regionId)?.map(({ id }) => id) ?? [];
    return [watch.rule.perSite ? watch.siteId : (watch.siteId ?? ALL_SITES)];
  }
  const read = async ([hours, alike]) => [
    hours,
    await totalsOfWindow(tx, hours, alike.flatMap(placesOf), responses),
  ];
  const windows = new Map(
    await allFinished([...groupBy(watches, ({ rule }) => rule.windowHours)].map(read)),
  );
  return (watch) => sumOver(windows.get(watch.rule.windowHours), placesOf(watch));
}

async function describeFalls(tx, falls) {
  async function lookUp(table, columns, idOf) {
    const named = tx.select(table).select(['id', 'name', ...columns]);
    const rows = await rowsWhereIn(named, 'id', falls.map(idOf).filter(Boolean));
    return (fall) => rows.find(({ id }) => id === idOf(fall));
  }
  const [surveyOf, siteOf, regionOf] = await allFinished([
    lookUp('surveys', ['kind', 'archived'], ({ surveyId }) => surveyId),
    lookUp('sites', ['regionId', 'archived'], ({ siteId }) => siteId),
    lookUp('regions', [], pooledRegionOf),
  ]);
  return falls.flatMap((fall) => {
    const origin = { survey: surveyOf(fall), site: siteOf(fall), region: regionOf(fall) };
    return origin.survey.archived || origin.site?.archived
      ? []
      : describeFall(fall.rule, fall, origin);
  });
}

/** @returns {Promise<Finding[]>} `responses` are all that have just been recorded. */
export async function runWatches(tx, watches, responses = []) {
  if (watches.length === 0) return [];
  const [windowOf, stateOf] = await allFinished([
    loadWindows(tx, watches, responses),
    loadWatchStates(tx, watches),
  ]);
  const [falls, changed] = [[], []];
  for (const watch of watches) {
    const { rule, siteId, arrivals } = watch;
    const { firing } = stateOf(watch);
    const verdict = judgeKpiRule(rule, { window: windowOf(watch), arrivals, firing }, tx.now);
    if (Object.keys(verdict.firing).length === 0) continue;
    changed.push({ rule, siteId, state: { firing: { ...firing, ...verdict.firing } } });
    falls.push(...verdict.falls.map((fall) => ({ ...fall, rule, siteId })));
  }
  await saveWatchStates(tx, changed);
  return falls.length > 0 ? describeFalls(tx, falls) : [];
}
