import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ERASED_WORDING } from '../../domain/responses.js';
import {
  addSite,
  addSurvey,
  addTicket,
  answer,
  answerAll,
  idsOf,
  together,
} from '../support/fixtures.js';
import { startApp } from './support/app.js';
import { button, fill, openTab, pick, see, tap } from './support/controls.js';
import { assertAccessible } from './support/inspect.js';
import { applyFilters, expectRows, listOn } from './support/lists.js';
import { networkOf, SLOW_MS } from './support/network.js';

const expectScores = (page, scores) =>
  expectRows(listOn(page, 'Responses'), /^Score (\d+)/, scores.map(String));

async function expectNoErasing(page) {
  await tap(page, 'More actions');
  await button(page, 'Export as CSV').waitFor();
  assert.equal(await button(page, 'Erase matching responses').count(), 0);
  await tap(page, 'Close');
}

async function openResponse(page, comment) {
  await openTab(page, 'Feed');
  await tap(page, new RegExp(`${comment}$`));
  await see(page, 'Answered');
}

test('a test answer is erased despite a lost reply, and every device reads 20 from 5', async (t) => {
  const { server, open } = await startApp(t);
  const admin = await server.signUp();
  const survey = await addSurvey(admin);
  await answerAll(server, survey, [10, 10, 9, 5, 3]);
  const responseId = await answer(server, survey, 10, { comment: 'Just testing' });
  const ticket = await addTicket(admin, { title: 'Just testing', responseId });
  const [page, other] = [
    await open({ as: admin }),
    await open({ as: await admin.invite('manager') }),
  ];
  const network = await networkOf(page);
  for (const device of [page, other]) {
    await button(device, /^NPS .* 33 6 responses/).waitFor();
    await openResponse(device, 'Just testing');
  }
  assert.equal(await button(other, 'Erase response').count(), 0);

  await tap(page, 'Erase response');
  await see(
    page,
    /can’t be undone.*stay, but lose its words.*typed, posts already in chat and backups remain/s,
  );
  await tap(page, 'Cancel');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await admin.read(`/responses/${responseId}`);

  const lost = network.loseReply(/^DELETE \/responses/);
  await tap(page, 'Erase response');
  await tap(page, 'Erase for good');
  await lost;
  await see(page, 'Response erased');
  await see(other, 'This response isn’t here');
  for (const device of [page, other]) {
    await tap(device, 'Go back');
    await expectScores(device, [3, 5, 9, 10, 10]);
    await openTab(device, 'Dashboard');
    await button(device, /^NPS .* 20 5 responses/).waitFor();
  }
  assert.equal((await admin.read(`/tickets/${ticket.id}`)).title, ERASED_WORDING.title);

  await openTab(other, 'Feed');
  await applyFilters(other, () => fill(other, { Keyword: 'testing' }));
  await see(other, 'No responses match');
  await expectNoErasing(other);
});

async function openStuckKiosk(t) {
  const { server, open } = await startApp(t);
  const admin = await server.signUp();
  const [survey, kiosk] = [await addSurvey(admin), await addSite(admin, 'Kiosk')];
  const atKiosk = (score, details) =>
    answer(server, survey, score, { siteId: kiosk.id, ...details });
  await together(60, () => atKiosk(0));
  const elsewhere = await answer(server, survey, 9);
  const page = await open({ as: admin });
  const network = await networkOf(page);
  await openTab(page, 'Feed');
  await button(page, 'Filters').waitFor();
  await expectNoErasing(page);
  await applyFilters(page, () => pick(page, 'Site', 'Kiosk'));
  await tap(page, 'More actions');
  return { server, admin, page, network, atKiosk, elsewhere };
}

test('erasing by filter takes only what was counted, once, on a slow network', async (t) => {
  const { admin, page, network, atKiosk, elsewhere } = await openStuckKiosk(t);
  const starts = [];
  page.on(
    'request',
    (request) => request.postData()?.includes('requestId') && starts.push(request),
  );
  network.setLatency(SLOW_MS);
  await button(page, 'Erase matching responses').dblclick();
  await see(page, 'Erase 60 responses?');
  const late = await atKiosk(7, { answeredAt: new Date(Date.now() - 600_000).toISOString() });
  await button(page, 'Erase for good').dblclick();

  await see(page, 'Erased 60 responses.');
  await expectScores(page, [7]);
  assert.deepEqual(idsOf(await admin.all('/responses')), [elsewhere, late]);
  assert.equal(starts.length, 1);

  await admin.delete(`/responses/${late}`);
  await tap(page, 'More actions');
  await tap(page, 'Erase matching responses');
  await see(page, 'No responses match, so there is nothing to erase.');
  assert.equal(await button(page, 'Erase for good').count(), 0);
});

test('an erasure is followed after a lost reply, another screen and a server restart', async (t) => {
  const { server, admin, page, network, atKiosk, elsewhere } = await openStuckKiosk(t);
  await tap(page, 'Erase matching responses');
  await see(page, 'Erase 60 responses?');
  const lost = network.loseReply(/^POST \/responses\/erase/);
  await tap(page, 'Erase for good');
  await lost;
  await see(page, /didn’t say whether erasing has begun/);
  await assertAccessible(page);
  const later = await atKiosk(7);

  await tap(page, 'Ask again');
  await see(page, 'Erased 60 responses.');
  assert.deepEqual(idsOf(await admin.all('/responses')), [later, elsewhere]);

  network.failReads(/\/jobs/);
  await tap(page, 'More actions');
  await tap(page, 'Erase matching responses');
  const asked = page.waitForRequest(/\/jobs\//);
  await tap(page, 'Erase for good');
  await asked;
  await openTab(page, 'Tickets');
  await server.restart();
  await openTab(page, 'Feed');
  await page.getByRole('progressbar', { name: 'Erasing responses' }).waitFor();
  await assertAccessible(page);
  network.mend();
  await see(page, 'Erased 1 response.');
  await see(page, 'No responses match');
});
