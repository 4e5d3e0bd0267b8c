import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../domain/calendar.js';
import { eventually } from '../support/eventually.js';
import { addSite, addSurvey, answer, answerAll, repeat } from '../support/fixtures.js';
import { startApp } from './support/app.js';
import { button, choose, fill, pick, see, tap, text } from './support/controls.js';

const card = (page, kpi, figures = '') =>
  page.getByRole('button', { name: new RegExp(`^${kpi} [\\w ]+ ${figures}`) });

test('check 1: a new organisation’s Dashboard offers to create a survey', async (t) => {
  const { open } = await startApp(t);
  const page = await open();
  await tap(page, 'Create an organisation');
  await fill(page, {
    'Your name': 'Ada Admin',
    'Organisation name': 'Harbour Hotel',
    Email: 'ada@example.org',
    Password: 'correct horse battery',
  });
  await tap(page, 'Sign up');

  await see(page, 'No surveys yet');
  await tap(page, 'Create survey');
  await button(page, 'Save survey').waitFor();
});

test('a manager’s empty Dashboard has no button to create a survey', async (t) => {
  const { server, open } = await startApp(t);
  const page = await open({ as: await (await server.signUp()).invite('manager') });
  await see(page, 'No surveys yet');
  assert.equal(await button(page, 'Create survey').count(), 0);
});

test('check 3: CSAT shows a dash at 4 responses, and a figure when the fifth arrives', async (t) => {
  const { server, open } = await startApp(t);
  const admin = await server.signUp();
  const survey = await addSurvey(admin, { kind: 'csat' });
  await answerAll(server, survey, [5, 4, 4, 3]);

  const page = await open({ as: admin });
  await see(card(page, 'CSAT', '— 4 responses'), '—');
  await see(card(page, 'CSAT'), 'Needs 1 more response to show');

  await answer(server, survey, 1);
  await see(card(page, 'CSAT', '60 % 5 responses'), '60');
});

test('the period, site and survey narrow the cards, and the trend keeps them', async (t) => {
  const now = Date.parse('2026-03-18T12:00:00Z');
  const { server, open } = await startApp(t, { now: now - 10 * DAY_MS });
  const admin = await server.signUp();
  const [lobby, spa] = [await addSite(admin, 'Lobby'), await addSite(admin, 'Spa')];
  const survey = await addSurvey(admin);
  await answerAll(server, survey, repeat(7, 5), { siteId: lobby.id });
  server.clock.set(now);
  await answerAll(server, survey, [10, 10, 9, 5, 3], { siteId: lobby.id });
  await answerAll(server, survey, repeat(0, 5), { siteId: spa.id });

  const page = await open({ as: admin });
  await card(page, 'NPS', '−27 15 responses').waitFor();
  await choose(page, '7 days');
  await card(page, 'NPS', '−40 10 responses Down 40 points on the previous 7 days').waitFor();
  await pick(page, 'Site', 'Lobby');
  await pick(page, 'Survey', 'Guest stay');
  await card(page, 'CSAT').waitFor({ state: 'hidden' });
  await card(page, 'NPS', '20 5 responses Up 20 points').click();

  await see(page, 'NPS trend');
  await see(page, 'Guest stay');
  await see(page, 'from 5 responses');
  await see(page, 'Up 20 points on the previous 7 days');
  await see(page, 'Promoters 60%');
  await see(page, 'Spa');
  const sites = await text(page, /^(Spa|Lobby)$/).allTextContents();
  assert.deepEqual(sites.slice(-2), ['Spa', 'Lobby']);
});

test('the trend leaves a gap for a silent day, and pools a week', async (t) => {
  const { server, open } = await startApp(t, { now: '2026-03-16T12:00:00Z' });
  const admin = await server.signUp();
  const survey = await addSurvey(admin);
  await answerAll(server, survey, repeat(10, 5));
  server.clock.advance(2 * DAY_MS);
  await answerAll(server, survey, repeat(0, 15));

  const page = await open({ as: admin });
  await card(page, 'NPS', '−50').click();
  await see(page, '−100 · 15 responses');
  await tap(page, 'Previous day');
  await see(page, '— · 0 responses');
  await tap(page, 'Previous day');
  await see(page, '100 · 5 responses');

  // Two dots, and no line across Tuesday.
  const chart = page.getByRole('img', { name: 'Line chart of NPS by day' });
  await eventually(async () => assert.equal(await chart.locator('path').count(), 2));
  const { width } = await chart.boundingBox();
  await chart.click({ position: { x: width - 10, y: 100 } });
  await see(page, 'Wed 18 Mar 2026');
  await page.getByRole('img', { name: /15 scored 0, .* 5 scored 10$/ }).waitFor();

  await choose(page, 'By week');
  await see(page, 'Week from 16 Mar 2026');
  await see(page, '−50 · 20 responses');
});

test('figures for another period or site are never shown under the new words', async (t) => {
  const { server, open } = await startApp(t, { now: '2026-11-20T12:00:00Z' });
  const admin = await server.signUp();
  const [survey, spa] = [await addSurvey(admin), await addSite(admin, 'Spa')];
  // Sites are ranked only where there are two.
  await addSite(admin, 'Annex');
  await answerAll(server, survey, repeat(0, 6), { siteId: spa.id });
  server.clock.set(Date.parse('2026-12-15T12:00:00Z'));
  await answerAll(server, survey, repeat(10, 5), { siteId: spa.id });
  await answerAll(server, survey, repeat(10, 2));
  server.clock.set(Date.parse('2027-01-06T12:00:00Z'));
  const page = await open({ as: admin });

  async function figuresWhileLoading(change) {
    let release;
    const held = new Promise((resolve) => (release = resolve));
    await page.route(/\/kpis/, (route) => held.then(() => route.fallback()));
    await change();
    await page.getByRole('progressbar').first().waitFor();
    const figures = await text(page, /\d responses|^Promoters/).allTextContents();
    release();
    return figures;
  }

  await card(page, 'NPS', '100 7 responses').waitFor();
  assert.deepEqual(await figuresWhileLoading(() => pick(page, 'Site', 'Spa')), []);
  await card(page, 'NPS', '100 5 responses').waitFor();
  await see(page, '8 Dec 2026 – 6 Jan 2027');
  await card(page, 'NPS').click();
  await see(page, 'Promoters 100%');
  assert.deepEqual(await figuresWhileLoading(() => choose(page, '90 days')), []);
  for (const words of ['from 11 responses', '11 responses', /^Week from/]) await see(page, words);
  assert.deepEqual(await figuresWhileLoading(() => choose(page, 'By day')), [
    'from 11 responses',
    '11 responses',
  ]);
  await see(page, 'Tue 15 Dec 2026');
});

test('the trend’s dates stay under the plot when every value is negative', async (t) => {
  const { server, open } = await startApp(t, { now: '2026-03-16T12:00:00Z' });
  const admin = await server.signUp();
  await answerAll(server, await addSurvey(admin), [0, 0, 0, 8, 8]);
  const page = await open({ as: admin });
  await card(page, 'NPS', '−60').click();

  const chart = page.getByRole('img', { name: 'Line chart of NPS by day' });
  const topOf = async (words) => (await text(chart, words).boundingBox()).y;
  assert.ok((await topOf('16 Mar')) > (await topOf('−80')));
});
