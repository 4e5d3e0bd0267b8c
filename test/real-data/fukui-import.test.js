import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { startApp } from '../browser/support/app.js';
import { button, see, tap } from '../browser/support/controls.js';
import { chooseFile, openImport } from '../browser/support/files.js';
import { exactKpi } from '../support/exact-kpi.js';
import { exported } from '../support/files.js';
import { addSurvey } from '../support/fixtures.js';
import { seeded } from '../support/seeded.js';
import { expected, KINDS, rows } from './fukui.js';

const [shuffled] = fc.sample(fc.shuffledSubarray(rows, { minLength: rows.length }), seeded(1));

const figuresBy = (key, items) =>
  Object.fromEntries(
    items
      .filter(({ count }) => count > 0)
      .map((item) => [item[key], { count: item.count, value: item.value }]),
  );

test('a real survey, shuffled and imported through the app, gives the expected figures', async (t) => {
  const { server, open } = await startApp(t, { now: '2025-09-30T23:59:59+09:00' });
  const admin = await server.signUp({ timeZone: 'Asia/Tokyo' });

  for (const kind of KINDS) {
    const survey = await addSurvey(admin, { name: `Fukui ${kind}`, kind });
    const page = await open({ as: admin, timezoneId: 'America/Los_Angeles' });
    await openImport(page, survey);
    await chooseFile(page, 'fukui.csv', Papa.unparse(shuffled));
    await button(page, `Score: ${kind}`).waitFor();
    await tap(page, 'Import 12,834 responses');
    await see(page, 'Imported 12,834 responses.');
    await page.close();

    const ofKind = (figures) =>
      Object.fromEntries(Object.entries(figures).map(([key, both]) => [key, both[kind]]));
    const sites = async (period) =>
      figuresBy('siteName', await admin.all('/kpis/sites', { kind, period }));
    const { points } = await admin.read('/kpis/trend', { kind, period: 365, interval: 'day' });
    assert.deepEqual(figuresBy('date', points), ofKind(expected.byDay));
    assert.deepEqual(await sites(90), ofKind(expected.bySiteLast90Days));
    assert.deepEqual(await sites(365), ofKind(expected.bySite));
    for (const [period, figures] of Object.entries(expected.periodsEnding20250930)) {
      const { count, value, previous, change } = (await admin.read('/kpis', { period }))[kind];
      const wanted = ofKind(figures);
      assert.deepEqual(
        [{ count, value }, previous, change],
        [wanted.current, wanted.previous.value, wanted.change],
      );
    }

    const matching = (filter) => exported(admin, 'responses', { surveyId: survey.id, ...filter });
    const scores = (await matching()).map(({ score }) => Number(score));
    assert.deepEqual({ count: scores.length, value: exactKpi(kind, scores) }, expected.all[kind]);
    assert.equal((await matching({ hasComment: true })).length, expected.withComment);
    for (const [q, hits] of Object.entries(expected.keywordHits))
      assert.equal((await matching({ q })).length, hits, q);
  }
});
