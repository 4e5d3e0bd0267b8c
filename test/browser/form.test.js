import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addSite, idsOf, together } from '../support/fixtures.js';
import { addForm, pathOf } from '../support/form.js';
import { startTestServer } from '../support/server.js';
import { launchChromium } from './support/chromium.js';
import { choose, see, tap } from './support/controls.js';
import { assertAccessible, screenshot } from './support/inspect.js';

const browser = await launchChromium();
after(() => browser.close());
const server = await startTestServer({ after });
const THANKS = 'Thank you for your feedback.';

async function newPhone(t, device) {
  const page = await browser.newPage({ viewport: { width: 390, height: 844 }, ...device });
  t.after(() => page.close());
  return page;
}

test('with scripts off, a repeat stores one answer and the next person another', async (t) => {
  const admin = await server.signUp();
  const link = server.url + pathOf(await addForm(admin));
  const page = await newPhone(t, { javaScriptEnabled: false });
  async function send(score) {
    await choose(page, score);
    await tap(page, 'Send');
    await see(page, THANKS);
    return (await admin.all('/responses')).length;
  }

  await page.goto(link);
  assert.equal(await send('9'), 1);
  await page.reload();
  await page.goBack();
  assert.equal(await send('9'), 1);
  await page.goBack();
  assert.equal(await send('8'), 2);
  await page.getByRole('link', { name: 'New answer' }).click();
  assert.equal(await send('8'), 3);
  await page.goto(link);
  assert.equal(await send('8'), 4);
});

test('after an anonymous answer, Back shows the next person a new, blank form', async (t) => {
  const survey = await addForm(await server.signUp(), { kind: 'enps', anonymous: true });
  const page = await newPhone(t, { javaScriptEnabled: false });
  const requestId = () => page.locator('[name=requestId]').inputValue();
  await page.goto(server.url + pathOf(survey));
  const first = await requestId();
  await choose(page, '2');
  await page.getByRole('textbox').fill('My manager shouts at us');
  await tap(page, 'Send');
  await see(page, THANKS);
  await page.goBack();
  assert.equal(await page.getByRole('textbox').inputValue(), '');
  assert.equal(await page.getByRole('radio', { checked: true }).count(), 0);
  assert.notEqual(await requestId(), first);
});

const admin = await server.signUp({ organisationName: 'Harbour Café' });
const siteIds = idsOf(await together(61, (n) => addSite(admin, `Floor ${n + 1} washroom`)));
const reasons = ['Cleanliness', 'No soap', 'Smell', 'Waiting time'];
const surveys = {
  nps: await addForm(admin, { siteIds: siteIds.slice(0, 3) }),
  csat: await addForm(admin, { kind: 'csat', siteIds, form: { reasons } }),
  enps: await addForm(admin, { kind: 'enps', anonymous: true }),
  arabic: await addForm(admin, { kind: 'enps', form: { language: 'ar' } }),
};
const PAGES = {
  nps: pathOf(surveys.nps),
  csat: pathOf(surveys.csat, `?site=${siteIds[0]}&kiosk=1`),
  sites: pathOf(surveys.csat),
  thanks: pathOf(surveys.nps, '/thanks'),
  poster: pathOf(surveys.csat, `/poster?site=${siteIds[0]}`),
  closed: '/f/unknown',
  arabic: pathOf(surveys.arabic),
  enps: pathOf(surveys.enps),
};

function measure() {
  const controls = [...document.querySelectorAll('input, select, textarea, button, a')];
  const boxes = controls
    .map((control) => control.getBoundingClientRect())
    .filter(({ width }) => width);
  return {
    overflow: document.documentElement.scrollWidth - innerWidth,
    tooSmall: boxes.filter(({ width, height }) => Math.min(width, height) < 44).length,
  };
}

for (const [colorScheme, width] of [
  ['light', 390],
  ['dark', 320],
]) {
  test(`every page is accessible and takes one request: ${colorScheme}, ${width} px`, async (t) => {
    const page = await newPhone(t, { colorScheme, viewport: { width, height: 844 } });
    const requested = [];
    page.on('request', (request) => requested.push(request.url()));
    async function inspect(name) {
      await screenshot(page, `form-${name}-${colorScheme}`);
      await assertAccessible(page);
      assert.deepEqual(await page.evaluate(measure), { overflow: 0, tooSmall: 0 }, name);
    }
    for (const [name, path] of Object.entries(PAGES)) {
      await page.goto(server.url + path);
      assert.deepEqual(requested.splice(0), [server.url + path]);
      await inspect(name);
    }
    await tap(page, 'Send');
    await see(page, 'Choose a score.');
    await inspect('mistake');
  });
}

test('each poster prints on one sheet, however long its question', async (t) => {
  const form = { question: 'Would you come again? '.repeat(9) };
  const survey = await addForm(admin, { siteIds: siteIds.slice(0, 3), anonymous: true, form });
  const { key } = await admin.read(`/surveys/${survey.id}/poster-key`);
  const page = await newPhone(t);
  await page.goto(server.url + pathOf(survey, `/poster?all=${key}`));
  for (const format of ['A4', 'Letter', 'A6']) {
    assert.equal(String(await page.pdf({ format })).match(/\/Type \/Page\b/g).length, 3, format);
  }
});
