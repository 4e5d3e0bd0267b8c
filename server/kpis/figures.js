import { dayFromNumber, dayNumber, groupDays } from '../../domain/calendar.js';
import { KINDS, kpiChange, kpiValue, scoresOf, scoreTone } from '../../domain/kpi.js';
import { isClearChange, kpiMargin } from '../../domain/margins.js';
import { range } from '../../domain/range.js';
import { keyOf, rowsAtPlace, seriesFor } from './count-rows.js';
import { scoreColumn } from './counts.js';
import { rowsAtSites } from './site-sums.js';
import { spanEnding, termsOf } from './spans.js';

/** For each span, a function that gives a kind's total of one column of the counts. */
async function totalsOver(series, spans, today) {
  const termsOfSpans = spans.map((span) => termsOf(span, today));
  const readRows = series.siteIds?.length > 1 ? rowsAtSites : rowsAtPlace;
  const rows = await readRows(series, termsOfSpans.flat());
  const rowAt = new Map(rows.map((row) => [keyOf(row, row.source), row]));
  return termsOfSpans.map((terms) => (kind, column) => {
    const valueOf = (term) => rowAt.get(keyOf(term, series.sourceOf[kind]))?.[column] ?? 0;
    return terms.reduce((total, term) => total + term.sign * valueOf(term), 0);
  });
}

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

const answersOf = (kind, total) => ({ count: total(kind, 'count'), points: total(kind, 'points') });

function cardOf(kind, totals) {
  const goodScores = scoresOf(kind).filter((score) => scoreTone(kind, score) === 'good');
  const [current, earlier] = totals.map((total) => ({
    ...answersOf(kind, total),
    good: sum(goodScores.map((score) => total(kind, scoreColumn(score)))),
  }));
  const [value, previous] = [kpiValue(current), kpiValue(earlier)];
  return {
    value,
    count: current.count,
    previous,
    change: kpiChange(value, previous),
    margin: kpiMargin(kind, current),
    clearChange: isClearChange(kind, current, earlier),
  };
}

async function kindsSurveyed(db) {
  const rows = await db.select('surveys').select('kind').distinct().execute();
  return KINDS.filter((kind) => rows.some((row) => row.kind === kind));
}

export async function readKpis(db, organisation, { period, ...filter }, now) {
  const { first, last } = spanEnding(now, organisation, period);
  const spans = [0, period].map((ago) => ({ first: first - ago, last: last - ago }));
  const series = await seriesFor(db, KINDS, filter);
  const [totals, kinds] = await Promise.all([totalsOver(series, spans, last), kindsSurveyed(db)]);
  return {
    from: dayFromNumber(first),
    to: dayFromNumber(last),
    ...Object.fromEntries(KINDS.map((kind) => [kind, cardOf(kind, totals)])),
    kinds,
  };
}

export async function readTrend(db, organisation, { kind, period, interval, ...filter }, now) {
  const { first, last } = spanEnding(now, organisation, period);
  const groups = groupDays(range(first, last).map(dayFromNumber), interval);
  const spans = groups.map((days) => ({ first: dayNumber(days[0]), last: dayNumber(days.at(-1)) }));
  const totals = await totalsOver(await seriesFor(db, [kind], filter), spans, last);
  return {
    points: totals.map((total, at) => {
      const answers = answersOf(kind, total);
      return { date: groups[at][0], value: kpiValue(answers), count: answers.count };
    }),
    distribution: scoresOf(kind).map((score) => ({
      score,
      count: sum(totals.map((total) => total(kind, scoreColumn(score)))),
    })),
  };
}
