import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { READY_RULES } from '../../domain/ready-rules.js';
import { addRegion, addRule, addSite, addSurvey } from '../support/fixtures.js';
import { startApp } from './support/app.js';
import {
  button,
  choose,
  field,
  fill,
  openRow,
  openSetting,
  pick,
  see,
  tap,
  text,
} from './support/controls.js';

async function openRules(t, prepare) {
  const { server, open } = await startApp(t);
  const admin = await server.signUp();
  const made = await prepare(admin);
  const page = await open({ as: admin });
  await openSetting(page, 'Alert rules');
  return { admin, page, made };
}

const threeSurveys = async (admin) => ({
  csat: await addSurvey(admin, { name: 'Washrooms', kind: 'csat' }),
  enps: await addSurvey(admin, { name: 'Staff pulse', kind: 'enps', anonymous: true }),
  nps: await addSurvey(admin),
});

test('each ready choice is a whole rule in two taps, saved once, with no word of regions', async (t) => {
  const { admin, page, made } = await openRules(t, threeSurveys);
  await page.route('**/alert-rules', (route) => pause(300).then(() => route.continue()));
  for (const [choice, sentence] of Object.entries({
    'A washroom needs cleaning':
      'Alert when a CSAT score is below 3, and open a ticket for the site’s person.',
    'Morale drops': 'Alert when eNPS at any one site is below 0 over the last 168 hours.',
    'A complaint isn’t resolved': 'Alert when a ticket is unresolved for over 24 hours.',
  })) {
    await tap(page, 'New');
    await pick(page, 'Survey', 'Guest stay');
    await choose(page, choice);
    await see(page, sentence);
    await page.getByRole('radio', { name: choice, checked: true }).waitFor();
    assert.equal(await text(page, /region/i).count(), 0);
    await button(page, 'Save rule').dblclick();
    await button(page, 'Save rule').waitFor({ state: 'hidden' });
  }
  const [washroom, morale, complaint, ...others] = await admin.all('/alert-rules');
  assert.deepEqual(washroom, { ...washroom, ...READY_RULES.washroom, surveyId: made.csat.id });
  assert.deepEqual(morale, { ...morale, ...READY_RULES.morale, surveyId: made.enps.id });
  assert.deepEqual(complaint, { ...complaint, ...READY_RULES.complaint, surveyId: 'any' });
  assert.deepEqual(others, []);
});

test('the threshold suits the survey, and the form warns of one that matches all or nothing', async (t) => {
  const { admin, page } = await openRules(t, threeSurveys);
  const threshold = (label = 'Score is below') => field(page, label).inputValue();
  await tap(page, 'New');
  await pick(page, 'Survey', 'Staff pulse');
  await see(page, /^This survey is anonymous/);
  assert.equal(await threshold(), '7');
  await fill(page, { 'Score is below': '6' });
  await pick(page, 'Survey', 'Washrooms');
  assert.equal(await threshold(), '6');
  await see(page, 'Every answer would match, even the best score');

  await choose(page, 'A falling KPI');
  assert.equal(await threshold('KPI is below'), '60');
  await fill(page, { 'KPI is below': '0' });
  const never = 'No CSAT is below 0, so this rule could never fire';
  await see(page, never);
  await tap(page, 'Save rule');
  await page.getByRole('alert').getByText(never).waitFor();
  assert.equal(await text(page, never).count(), 1);
  assert.deepEqual(await admin.all('/alert-rules'), []);
});

test('a region takes the place of the site, and the ticket gets its priority', async (t) => {
  const { admin, page, made } = await openRules(t, async (client) => {
    await addRule(client, { siteId: (await addSite(client)).id, autoTicket: true });
    return addRegion(client);
  });
  await openRow(page, 'Alert when a score at Lobby is below 4');
  await pick(page, 'Region', 'North');
  await choose(page, 'Urgent');
  await see(page, 'Alert when a score in North is below 4, and open an urgent ticket.');
  await tap(page, 'Save rule');
  await see(page, 'Alert when a score in North is below 4');
  const [{ siteId, regionId, priority }] = await admin.all('/alert-rules');
  assert.deepEqual([siteId, regionId, priority], ['any', made.id, 'urgent']);
});
