// Reading the counts that terms name.
import { scoresOf } from '../../domain/kpi.js';
import { rowById } from '../db/rows.js';
import { sitesInView } from '../sites/scopes.js';
import { ALL_SITES, countsIn, scoreColumn } from './counts.js';
import { DAY, MONTH } from './spans.js';

/**
 * @typedef {object} Series What a figure is made of.
 * @property {Db} db
 * @property {Object<string, string>} sourceOf For each kind, what it is counted under.
 * @property {string[]} [siteIds] Undefined for all answers, those with no site included.
 */

const TABLE_OF = { [DAY]: 'day_counts', [MONTH]: 'month_counts' };
export const TOTALS = ['count', 'points', ...scoresOf('nps').map(scoreColumn)];

export const keyOf = ({ unit, period }, source) => `${unit} ${period} ${source}`;

/** A survey has nothing of the other kinds. */
export async function seriesFor(db, kinds, { surveyId, ...where }) {
  const survey = surveyId && (await rowById(db, 'surveys', surveyId));
  const counted = kinds.filter((kind) => !surveyId || survey?.kind === kind);
  const sourceOf = Object.fromEntries(counted.map((kind) => [kind, surveyId ?? kind]));
  return { db, sourceOf, siteIds: await sitesInView(db, where) };
}

/** Periods are listed, not given as a range, so that each row is one step in the index. */
export function selectTerms({ db, siteIds }, sources, unit, terms) {
  const periods = terms.filter((term) => term.unit === unit).map(({ period }) => period);
  return countsIn(db, TABLE_OF[unit], siteIds)
    .where('source', 'in', sources)
    .where('period', 'in', periods);
}

/** One statement, so that a month and the days taken off it are read at one moment. */
export const readTogether = (queries) => queries.reduce((all, one) => all.unionAll(one)).execute();

/** The rows of one site, or of all sites together. */
export const rowsAtPlace = ({ db, sourceOf, siteIds = [ALL_SITES] }, terms, columns = TOTALS) =>
  readTogether(
    [DAY, MONTH].map((unit) =>
      selectTerms({ db, siteIds }, Object.values(sourceOf), unit, terms).select((eb) => [
        eb.lit(unit).as('unit'),
        'period',
        'source',
        ...columns,
      ]),
    ),
  );

/** The series for the whole organisation, whoever asks. What it gives must not be shown as it is. */
export const widened = ({ db, sourceOf }) => ({ db: db.unscoped, sourceOf });
