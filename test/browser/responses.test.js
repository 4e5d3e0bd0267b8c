import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addSite, addSurvey, addTicket, answer, answerAll, repeat } from '../support/fixtures.js';
import { startApp } from './support/app.js';
import { button, fill, openTab, pick, see, tap, text } from './support/controls.js';
import { applyFilters, expectRows, listOn } from './support/lists.js';

const WEDNESDAY = '2026-03-18T12:00:00Z';

async function openFeed(t, prepare) {
  const { server, open } = await startApp(t, { now: WEDNESDAY });
  const admin = await server.signUp();
  const scene = { server, admin, survey: await addSurvey(admin) };
  const made = await prepare(scene);
  const page = await open({ as: admin });
  await openTab(page, 'Feed');
  return { ...scene, made, page, feed: listOn(page, 'Responses') };
}

test('a late upload is listed when it was given, and says when it arrived', async (t) => {
  const { server, survey, page, feed } = await openFeed(t, ({ server, survey }) =>
    answer(server, survey, 9, { answeredAt: '2026-03-18T11:55:00Z' }),
  );
  await tap(page, /^Score 9/);
  await see(page, '18 Mar 2026, 11:55');
  assert.equal(await text(page, 'Received').count(), 0);
  await tap(page, 'Back');

  await answer(server, survey, 2, { answeredAt: '2026-03-15T09:30:00Z' });
  await expectRows(feed, /(\d+ Mar)/, ['18 Mar', '15 Mar']);
  await expectRows(feed, /Received (\d+ Mar)/, [undefined, '18 Mar']);
  await tap(page, /^Score 2/);
  await see(page, '15 Mar 2026, 09:30');
  await see(page, '18 Mar 2026, 12:00');
});

test('a form’s answers can be searched, and are shown in its order', async (t) => {
  const { page, feed } = await openFeed(t, async ({ server, survey }) => {
    await answer(server, survey, 9, { comment: 'Lovely attic' });
    const fields = `intakeKey=${survey.intakeKey}&score=4&answers[Room]=Attic&answers[10]=Ten&answers[2]=Two`;
    await fetch(`${server.url}/intake`, { method: 'POST', body: new URLSearchParams(fields) });
  });
  await applyFilters(page, () => fill(page, { Keyword: 'attic' }));
  await expectRows(feed, /^Score (\d)/, ['9']);
  await applyFilters(page, () =>
    page.getByRole('switch', { name: 'Also search the answers' }).click(),
  );
  await expectRows(feed, /^Score (\d)/, ['4', '9']);
  await see(page, '“attic” in comment or answers');

  await tap(page, /^Score 4/);
  await see(page, 'Room');
  assert.deepEqual(await text(page, /^(Attic|Ten|Two)$/).allTextContents(), [
    'Attic',
    'Ten',
    'Two',
  ]);
});

test('every ticket made from a response can be reached from it', async (t) => {
  const {
    admin,
    page,
    made: responseId,
  } = await openFeed(t, ({ server, survey }) => answer(server, survey, 1));
  const first = await addTicket(admin, { responseId });
  for (const status of ['in_progress', 'resolved'])
    await admin.change(`/tickets/${first.id}`, { status });
  await tap(page, /^Score 1/);
  await see(page, '1 ticket');
  await addTicket(admin, { responseId, title: 'Call the guest' });

  for (const number of [2, 1]) {
    await tap(page, new RegExp(`^#${number} `));
    await see(page, `Ticket #${number}`);
    await tap(page, 'Back');
  }
});

test('archived sites and surveys are offered in filters, but not for a new ticket', async (t) => {
  const { page, feed } = await openFeed(t, async ({ server, admin, survey }) => {
    const [old, annex] = [
      await addSurvey(admin, { name: 'Summer' }),
      await addSite(admin, 'Annex'),
    ];
    await answer(server, survey, 9, { siteId: (await addSite(admin)).id });
    await answerAll(server, old, repeat(0, 5), { siteId: annex.id });
    await addTicket(admin);
    await addTicket(admin, { siteId: annex.id });
    await admin.change(`/sites/${annex.id}`, { archived: true });
    await admin.change(`/surveys/${old.id}`, { archived: true });
  });
  const pickAnnex = () => pick(page, 'Site', /^Annex\W+Archived/);
  await applyFilters(page, () => pick(page, 'Survey', /^Summer\W+NPS · Archived/));
  await expectRows(feed, /^Score (\d)/, repeat('0', 5));

  await openTab(page, 'Dashboard');
  await pickAnnex();
  await button(page, /^NPS .* −100 5 responses/).waitFor();

  await openTab(page, 'Tickets');
  await applyFilters(page, pickAnnex);
  await expectRows(listOn(page, 'Tickets'), /^#(\d)/, ['2']);
  await tap(page, 'New ticket');
  await tap(page, /^Site: /);
  await page.getByRole('radio', { name: 'Lobby' }).waitFor();
  assert.equal(await page.getByRole('radio', { name: 'Annex' }).count(), 0);
});

test('a long name shows its end in rows, pickers, chips and rankings', async (t) => {
  const name = 'Grand Metropolitan Riverside Conference Centre, West Wing 12';
  const { page } = await openFeed(t, async ({ server, admin, survey }) => {
    // Sites are ranked only where there are two.
    await addSite(admin, 'Annex');
    await answerAll(server, survey, repeat(9, 5), { siteId: (await addSite(admin, name)).id });
  });

  async function expectWhole(times) {
    await text(page, name)
      .nth(times - 1)
      .waitFor();
    const cut = await text(page, name).evaluateAll((nodes) =>
      nodes
        .filter(
          (node) => node.scrollWidth > node.clientWidth || node.scrollHeight > node.clientHeight,
        )
        .map((node) => node.outerHTML),
    );
    assert.deepEqual(cut, []);
  }

  await applyFilters(page, async () => {
    await pick(page, 'Site', name);
    await expectWhole(6);
  });
  await expectWhole(6);
  await openTab(page, 'Dashboard');
  await pick(page, 'Site', name);
  await expectWhole(1);
  await tap(page, /^NPS/);
  await see(page, 'Scores given');
  await expectWhole(2);
});
