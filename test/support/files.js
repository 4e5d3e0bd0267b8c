import { parse } from 'csv-parse/sync';
import { finished } from './fixtures.js';
import { expectStatus, withQuery } from './http.js';

export const COLUMNS = { score: 'Score', answeredAt: 'Date' };

export const lines = (...rows) => `${rows.join('\n')}\n`;

export function sendFile(admin, raw, { omit = [], ...query } = {}) {
  const path = [omit].flat().reduce((so, name) => withQuery(so, { omit: name }), '/imports');
  const headers = { 'content-type': 'text/csv' };
  return admin.request('POST', withQuery(path, query), { raw, headers });
}

export const upload = (admin, survey, file, query) =>
  sendFile(admin, file, { surveyId: survey.id, ...query });

export const preview = async (admin, survey, file, query) =>
  expectStatus(await upload(admin, survey, file, { dryRun: true, ...query }), 200, 'Dry run');

/** Imports a file, and gives its job once that is done. */
export const importFile = async (admin, survey, file, query = COLUMNS) =>
  finished(admin, expectStatus(await upload(admin, survey, file, query), 202, 'Import'));

/** Read by another parser than the server's. */
export const recordsOf = (csv) => parse(csv, { bom: true, columns: true });

export const exported = async (member, list, query) =>
  recordsOf(await member.read(`/${list}/export`, query));

/** A file of `count` answers over 2024, out of order, at `sites` sites. */
export function longFile(count, { sites = 20, comment = 'Comment' } = {}) {
  const rows = Array.from({ length: count }, (_, n) => {
    const time = new Date(Date.UTC(2024, 0, 1) + ((n * 7919) % 525_600) * 60_000);
    return `${time.toISOString()},${n % 11},Site ${n % sites},${comment} ${n}\n`;
  });
  return `Date,Score,Site,Comment\n${rows.join('')}`;
}

export const ALL_FOUR = { ...COLUMNS, site: 'Site', comment: 'Comment' };
