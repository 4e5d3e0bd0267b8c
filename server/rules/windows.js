// What each survey has had in the last so many hours, at each place: a site, null for the answers
// with none, or ALL_SITES.
import { LRUCache } from 'lru-cache';
import { HOUR_MS } from '../../domain/calendar.js';
import { addTo } from '../../domain/totals.js';
import { ALL_SITES } from '../kpis/counts.js';
import {
  answersRecordedAfter,
  firstAnswerTimeAfter,
  talliesBetween,
  talliesOfAllSites,
  talliesOfSites,
  tallyOf,
} from './window-reads.js';

const MOST_TO_CATCH_UP = 2000;

// Reading every window afresh would take a quarter of intake's time. So a window is moved on from
// this process's last write, unless an answer has been erased since.
const lastWindows = new LRUCache({
  maxSize: 150_000,
  sizeCalculation: ({ places }) =>
    [...places.values()].reduce((sum, { size }) => sum + size + 2, 10),
});

function addAt(totals, tally, times) {
  if (!totals) return;
  addTo(totals, tally.surveyId, tally, times);
  if (totals.get(tally.surveyId).count === 0) totals.delete(tally.surveyId);
}

function addEverywhere({ places }, tally, times) {
  addAt(places.get(ALL_SITES), tally, times);
  addAt(places.get(tally.siteId), tally, times);
}

/** `nextEntry` is the time of an answer that a wrong clock has dated ahead. */
const emptyWindow = async (tx, start) => ({
  places: new Map(),
  oldest: await firstAnswerTimeAfter(tx, start),
  nextEntry: await firstAnswerTimeAfter(tx, tx.now),
});

const canMoveOn = ({ now, organisation }, last, start) =>
  last?.erasures === organisation.erasures &&
  last.seq <= organisation.lastResponseSeq &&
  organisation.lastResponseSeq - last.seq <= MOST_TO_CATCH_UP &&
  last.start <= start &&
  now < last.nextEntry;

async function moveOn(tx, window, start, arrivals) {
  // An import or another process may have recorded answers too.
  const knowsAll = window.seq + arrivals.length === tx.organisation.lastResponseSeq;
  for (const answer of knowsAll ? arrivals : await answersRecordedAfter(tx, window.seq)) {
    if (answer.answeredAt > tx.now) {
      window.nextEntry = Math.min(window.nextEntry, answer.answeredAt);
    } else if (answer.answeredAt > window.start) {
      addEverywhere(window, tallyOf(answer), 1);
      window.oldest = Math.min(window.oldest, answer.answeredAt);
    }
  }
  if (window.oldest <= start) {
    for (const left of await talliesBetween(tx, window.start, start))
      addEverywhere(window, left, -1);
    window.oldest = await firstAnswerTimeAfter(tx, start);
  }
  return window;
}

async function readPlaces(tx, { places }, start, wanted) {
  const missing = [...new Set(wanted)].filter((place) => !places.has(place));
  for (const place of missing) places.set(place, new Map());
  const sites = missing.filter((place) => place !== ALL_SITES);
  for (const tally of await talliesOfSites(tx, start, sites))
    addAt(places.get(tally.siteId), tally);
  if (!missing.includes(ALL_SITES)) return;
  for (const tally of await talliesOfAllSites(tx, start)) addAt(places.get(ALL_SITES), tally);
}

/**
 * Maps at least the `wanted` places to each survey's totals, for the `hours` that end now. The maps
 * are only to read. `arrivals` have just been recorded.
 */
export async function totalsOfWindow(tx, hours, wanted, arrivals) {
  const [key, start] = [`${tx.orgId} ${hours}`, tx.now - hours * HOUR_MS];
  const last = lastWindows.get(key);
  // It is changed in place, so it goes back only if this write commits.
  lastWindows.delete(key);
  const window = await (canMoveOn(tx, last, start)
    ? moveOn(tx, last, start, arrivals)
    : emptyWindow(tx, start));
  await readPlaces(tx, window, start, wanted);
  const { lastResponseSeq: seq, erasures } = tx.organisation;
  tx.afterCommit(() => lastWindows.set(key, { ...window, start, seq, erasures }));
  return window.places;
}
