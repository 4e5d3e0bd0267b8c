import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ERASED_WORDING } from '../../domain/responses.js';
import { eventually } from '../support/eventually.js';
import { addRule, addSurvey, answer, answerAll, createTeam } from '../support/fixtures.js';
import { startApp } from './support/app.js';
import { button, field, fill, openTab, see, tap } from './support/controls.js';
import { screenshot } from './support/inspect.js';
import { applyFilters, expectRows, listOn, openTicket } from './support/lists.js';
import { networkOf, SLOW_MS, storageOf, untilStored } from './support/network.js';

const WORDS = 'Ring 07700 900123';
const ROW = new RegExp(WORDS);

/** Searches covered screens and attributes too, and what the device has stored. */
const untilForgotten = (page) =>
  eventually(async () => {
    const stored = await storageOf(page);
    assert.ok(stored.includes(String.raw`/erasures":"{\"data\":1`), 'The device has yet to wipe');
    assert.doesNotMatch(stored, ROW);
    assert.ok(!(await page.content()).includes(WORDS), 'The page has the words');
  });

async function startTeam(t) {
  const { server, open } = await startApp(t);
  const team = await createTeam(server);
  return { server, open, ...team, survey: await addSurvey(team.admin) };
}

async function expectNps(page, value, count) {
  await see(button(page, /^NPS/), value);
  await button(page, /^NPS/).getByText(`${count} responses`).waitFor();
}

test('test answer: erased, it leaves every device, whether open, offline or closed', async (t) => {
  const { server, open, admin, manager, survey } = await startTeam(t);
  await answerAll(server, survey, [10, 10, 9, 5, 3]);
  const id = await answer(server, survey, 10, { comment: WORDS });

  async function openAndRead() {
    const page = await open({ as: manager });
    const network = await networkOf(page);
    await expectNps(page, '33', 6);
    await openTab(page, 'Feed');
    await applyFilters(page, () => page.getByLabel('Keyword').fill('ring'));
    await tap(page, ROW);
    await untilStored(page, `[\\"response\\",\\"${id}`);
    await tap(page, 'Back');
    await tap(page, 'Clear all');
    await button(page, ROW).waitFor();
    await openTab(page, 'Dashboard');
    return { page, network };
  }
  const devices = [await openAndRead(), await openAndRead(), await openAndRead()];
  const [online, offline, closed] = devices;
  online.network.setLatency(SLOW_MS);
  await offline.network.cut();
  await closed.page.goto('about:blank');

  assert.equal((await admin.delete(`/responses/${id}`)).status, 204);
  offline.network.mend();
  await closed.page.goto(`${server.url}/app/`);
  for (const { page } of devices) {
    await expectNps(page, '20', 5);
    await untilForgotten(page);
  }

  // With no server to ask, whatever is still in memory would show.
  await online.network.cut();
  await openTab(online.page, 'Feed');
  await expectRows(listOn(online.page, 'Responses'), /^Score (\d+)/, ['3', '5', '9', '10', '10']);
  await applyFilters(online.page, () => online.page.getByLabel('Keyword').fill('ring'));
  await see(online.page, 'This didn’t load');
});

test('erased words leave open screens, alerts, tickets and earlier wordings', async (t) => {
  const { server, open, admin, manager, staff, survey } = await startTeam(t);
  await addRule(admin, { autoTicket: true });
  const id = await answer(server, survey, 1, { comment: WORDS });
  const [ticket] = await admin.all('/tickets');
  await admin.change(`/tickets/${ticket.id}`, { title: 'Call back', assigneeId: staff.userId });

  const onResponse = await open({ as: admin });
  await openTab(onResponse, 'Feed');
  await tap(onResponse, ROW);
  await button(onResponse, 'View ticket').waitFor();

  const onTicket = await open({ as: manager });
  await networkOf(onTicket, { latency: SLOW_MS });
  await openTab(onTicket, 'Alerts');
  await button(onTicket, ROW).waitFor();
  await openTicket(onTicket, ticket);
  const draft = onTicket.getByLabel('Comment', { exact: true });
  await draft.fill('Half a thought');

  // Staff have their tickets stored without opening them.
  const onList = await open({ as: staff });
  const pages = [onResponse, onTicket, onList];
  for (const page of pages) await untilStored(page, WORDS);

  await admin.delete(`/responses/${id}`);
  for (const page of pages) await untilForgotten(page);
  await screenshot(onResponse, 'response-erased');
  await see(onTicket, ERASED_WORDING.description);
  assert.equal(await draft.inputValue(), 'Half a thought');
  await untilStored(onList, ERASED_WORDING.description, 'timeline');
});

test('open ticket forms lose erased words, keep what was typed, and can be saved', async (t) => {
  const { server, open, admin, manager, survey } = await startTeam(t);
  await addRule(admin, { autoTicket: true });
  const id = await answer(server, survey, 1, { comment: WORDS });
  const [ticket] = await admin.all('/tickets');

  const editing = await open({ as: manager });
  await openTicket(editing, ticket);
  await tap(editing, 'Edit ticket');
  const creating = await open({ as: manager });
  await creating.goto(`${server.url}/app/ticket/new?responseId=${id}`);
  await fill(creating, { Title: 'Check the boiler' });

  await admin.delete(`/responses/${id}`);
  for (const [page, description] of [
    [editing, ERASED_WORDING.description],
    [creating, ''],
  ]) {
    await untilForgotten(page);
    assert.equal(await field(page, 'Description').inputValue(), description);
  }
  await see(creating, /^This response has been erased/);
  await screenshot(creating, 'ticket-new-erased');
  await screenshot(editing, 'ticket-edit-erased');

  await tap(creating, 'Create ticket');
  await fill(editing, { Title: 'Call back' });
  await tap(editing, 'Save');
  await eventually(async () =>
    assert.deepEqual(
      (await admin.all('/tickets')).map(({ title, responseId }) => [title, responseId]).sort(),
      [
        ['Call back', null],
        ['Check the boiler', null],
      ],
    ),
  );
});
