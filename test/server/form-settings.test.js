import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { KINDS } from '../../domain/kpi.js';
import { LANGUAGES } from '../../domain/languages.js';
import { LIMITS } from '../../domain/limits.js';
import { range } from '../../domain/range.js';
import { nameColumns } from '../../server/db/names.js';
import { newId } from '../../server/ids.js';
import { wordsIn } from '../../server/surveys/words.js';
import { addSite, addSurvey, createTeam, idsOf } from '../support/fixtures.js';
import { addForm, pathOf } from '../support/form.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after });
const changeForm = async (admin, { id }, form) =>
  (await admin.change(`/surveys/${id}`, { form })).form;

async function addSites(admin, count, nameOf) {
  const sites = range(1, count).map((n) => ({
    id: newId('s'),
    ...nameColumns(nameOf(n)),
    archived: 0,
  }));
  await server.database.write(admin.organisation.id, (tx) => tx.insert('sites', sites));
  return idsOf(sites);
}

test('a form starts off, with its kind’s question, and only admins get its code', async () => {
  const { admin, manager } = await createTeam(server);
  const surveys = await Promise.all(KINDS.map((kind) => addSurvey(admin, { kind })));
  assert.equal(new Set(surveys.map(({ form }) => form.question)).size, 3);
  for (const { id, form, formCode, anonymous } of surveys) {
    assert.deepEqual(
      [form.enabled, form.language, form.reasons, anonymous],
      [false, 'en', [], false],
    );
    assert.ok(formCode);
    assert.equal((await manager.read(`/surveys/${id}`)).formCode, undefined);
  }
});

test('changes merge, and standard texts follow the language while own ones stay', async () => {
  const admin = await server.signUp();
  const survey = await addForm(admin, { form: { thanks: 'Cheers' } });
  await changeForm(admin, survey, { reasons: [' Noise ', '', 'Noise', 'Slow\nservice'] });
  const { reasons, ...echoed } = survey.form;
  assert.deepEqual(await changeForm(admin, survey, { ...echoed, language: 'pt-BR' }), {
    enabled: true,
    question: wordsIn('pt').questions.nps,
    commentPrompt: wordsIn('pt').commentPrompt,
    thanks: 'Cheers',
    language: 'pt-BR',
    reasons: ['Noise', 'Slow service'],
  });
  assert.equal((await changeForm(admin, survey, { thanks: ' ' })).thanks, wordsIn('pt').thanks);
});

test('a setting that cannot be shown is refused by name', async () => {
  const admin = await server.signUp();
  const { id } = await addForm(admin);
  for (const [form, words] of [
    [{ reasons: [...'abcdefghi'] }, /at most 8 reasons/],
    [{ reasons: ['x'.repeat(41)] }, /reason can have at most 40/],
    [{ reasons: [7] }, /reason must be text/],
    [{ question: 'x'.repeat(201) }, /Question can have at most 200/],
    [{ language: 'tlh' }, /Language must be one of en, de/],
  ]) {
    expectRefusal(await admin.patch(`/surveys/${id}`, { form }), 422, words);
  }
});

test('every language has every word, and its page holds none of the English', async () => {
  const admin = await server.signUp();
  const shapeOf = (words) =>
    JSON.stringify(words, (_key, value) => (typeof value === 'string' ? 0 : value));
  const { send, kept, likelihood } = wordsIn('en');
  for (const language of Object.keys(LANGUAGES).filter((one) => one !== 'en')) {
    assert.equal(shapeOf(wordsIn(language)), shapeOf(wordsIn('en')), language);
    const page = await server.read(
      pathOf(await addForm(admin, { anonymous: true, form: { language } })),
    );
    const direction = ['ar', 'he'].includes(language) ? 'rtl' : 'ltr';
    assert.ok(page.includes(`<html lang="${language}" dir="${direction}">`));
    for (const english of [`>${send}<`, kept, ...likelihood, 'undefined']) {
      assert.ok(!page.includes(english), `${language}: ${english}`);
    }
  }
});

test('names and texts are shown as text on every page', async () => {
  const markup = '"><img src=x>';
  const admin = await server.signUp({ organisationName: markup });
  const siteIds = idsOf([await addSite(admin, markup), await addSite(admin)]);
  const form = { question: markup, commentPrompt: markup, thanks: markup, reasons: [markup] };
  const survey = await addForm(admin, { siteIds, form });
  const at = `?site=${siteIds[0]}`;
  for (const page of ['', '?kiosk=1', `${at}&kiosk=1`, `/thanks${at}`, `/poster${at}`]) {
    const html = await server.read(pathOf(survey, page));
    assert.ok(html.includes('&quot;&gt;&lt;img src=x&gt;') && !html.includes('<img'), page);
  }
});

test('with the longest texts and thousands of sites, each page stays within 15 KB', async () => {
  const longest = (limit, n = '') => String(n).padEnd(limit, '語');
  const admin = await server.signUp({ organisationName: longest(LIMITS.organisationName) });
  const siteIds = await addSites(admin, LIMITS.surveySites, (n) => longest(LIMITS.siteName, n));
  const text = longest(LIMITS.formText);
  const reasons = range(1, LIMITS.reasons).map((n) => longest(LIMITS.reason, n));
  const form = { language: 'ja', question: text, commentPrompt: text, thanks: text, reasons };
  const survey = await addForm(admin, { kind: 'csat', form });
  const bytesOf = async (path) => Buffer.byteLength(await server.read(path));

  const kiosk = await bytesOf(pathOf(survey, `?site=${siteIds[0]}&kiosk=1`));
  const weights = [kiosk + (await bytesOf('/f/kiosk-worker.js'))];
  for (const count of [...range(10, 20), siteIds.length]) {
    await admin.change(`/surveys/${survey.id}`, { siteIds: siteIds.slice(0, count) });
    weights.push(await bytesOf(pathOf(survey)));
  }
  assert.ok(Math.max(...weights) <= 15_000, String(weights));
  assert.match(await server.read(pathOf(survey)), /type="search"/);
  assert.ok((await server.read(pathOf(survey, '?q=4321'))).includes(`?site=${siteIds[4320]}`));
});

test('a poster’s link starts with PUBLIC_URL, or else the address that was asked', async (t) => {
  const named = await startTestServer(t, { env: { PUBLIC_URL: 'https://example.org/feedback/' } });
  for (const [one, root] of [
    [server, server.url],
    [named, 'https://example.org/feedback'],
  ]) {
    const admin = await one.signUp();
    const [site, survey] = [await addSite(admin), await addForm(admin)];
    const poster = await one.read(pathOf(survey, `/poster?site=${site.id}`));
    assert.match(poster, /Lobby.*How likely.*<svg/s);
    assert.ok(poster.includes(`>${root}${pathOf(survey)}?site=${site.id}<`));
  }
});

test('the posters of all sites come a hundred at a time, and need the admin’s key', async () => {
  const admin = await server.signUp();
  await addSites(admin, 101, (n) => `Room ${n}`);
  const survey = await addForm(admin);
  expectStatus(await server.get(pathOf(survey, '/poster?all=1')), 404);
  const { key } = await admin.read(`/surveys/${survey.id}/poster-key`);
  const first = await server.read(pathOf(survey, `/poster?all=${key}`));
  assert.equal(first.match(/<article>/g).length, 100);
  const next = /<a href="([^"]+)"/.exec(first)[1].replace('&amp;', '&');
  assert.deepEqual((await server.read(pathOf(survey, `/poster${next}`))).match(/Room \d+/g), [
    'Room 101',
  ]);
});
