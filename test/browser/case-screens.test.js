import { test } from 'node:test';
import {
  addComment,
  addRule,
  addSite,
  addSurvey,
  addTicket,
  answer,
  createTeam,
} from '../support/fixtures.js';
import { startApp } from './support/app.js';
import { assertAccessible, screenshot } from './support/inspect.js';
import { button, field, openTab, pick } from './support/controls.js';
import { applyFilters, comment, openTicket } from './support/lists.js';

const PLAIN = {
  site: 'Lobby',
  survey: 'Guest stay',
  person: 'Ada Admin',
  words: 'Soap dispenser empty, and nobody at the desk to tell.',
};
const LONG = {
  site: '福井県立恐竜博物館 新館三階 特別展示室前の多目的トイレと休憩スペース',
  survey: 'Post-departure satisfaction questionnaire for conference and banqueting guests',
  person: 'Maximiliana Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh',
  words:
    '二階のトイレに紙がありませんでした。 https://example.org/a/very/long/address/with/no/spaces/in/it/at/all',
};
const DEVICES = [
  { name: 'light', texts: PLAIN, colorScheme: 'light' },
  { name: 'dark', texts: PLAIN, colorScheme: 'dark' },
  { name: 'narrow', texts: LONG, viewport: { width: 320, height: 640 } },
  { name: 'wide', texts: LONG, viewport: { width: 1280, height: 800 } },
];

async function seed(server, { site, survey: name, person, words }) {
  const { admin, manager, staff } = await createTeam(server, { name: person });
  const siteId = (await addSite(admin, site)).id;
  const survey = await addSurvey(admin, { name });
  await addRule(admin, { autoTicket: true });
  await answer(server, await addSurvey(admin, { name: 'Team pulse', kind: 'enps' }), 3, {
    comment: 'Rotas come out too late.',
  });
  await answer(server, await addSurvey(admin, { name: 'Washrooms', kind: 'csat' }), 5, { siteId });
  await answer(server, survey, 8, { siteId });
  await answer(server, survey, 10, { siteId, comment: 'Wonderful breakfast.' });
  await answer(server, survey, 2, { siteId, comment: words, answers: { 'Was it clean?': 'No' } });
  const [, ticket] = await admin.all('/tickets');
  await admin.change(`/tickets/${ticket.id}`, { assigneeId: staff.userId });
  await addComment(admin, ticket, words);
  await addComment(manager, ticket, 'Refills are in the store room.');
  await addComment(staff, ticket, 'On my way');
  await addTicket(admin, {
    title: 'Lift stuck between floors',
    priority: 'urgent',
    assigneeId: admin.userId,
  });
  await admin.post(`/alerts/${(await admin.all('/alerts'))[1].id}/read`);
  return { admin, manager, staff, ticket };
}

for (const { name, texts, ...device } of DEVICES) {
  test(`the feed, ticket and alert screens are accessible: ${name}`, async (t) => {
    const { server, open } = await startApp(t);
    const { admin, staff, ticket } = await seed(server, texts);

    async function inspect(page, screen, ready) {
      await ready.first().waitFor();
      await screenshot(page, `${screen}-${name}`);
      await assertAccessible(page);
    }

    const page = await open({ as: admin, ...device });
    await openTab(page, 'Alerts');
    await inspect(page, 'alerts', button(page, /^Unread/));
    await openTab(page, 'Feed');
    await inspect(page, 'feed', button(page, /^Score 2,/));
    await applyFilters(page, async () => {
      await pick(page, 'Site', texts.site);
      await pick(page, 'Highest score', '6');
      await inspect(page, 'feed-filters', button(page, 'Show results'));
    });
    await inspect(page, 'feed-filtered', button(page, /^Score 2,/));
    await button(page, /^Score 2,/).click();
    await inspect(page, 'response', page.getByText('Was it clean?'));
    await button(page, 'Create ticket').click();
    await inspect(page, 'new-ticket', field(page, 'Title'));
    await button(page, 'Back').click();
    await button(page, 'Back').click();
    await openTab(page, 'Tickets');
    await inspect(page, 'tickets', button(page, /^#3 /));
    await openTicket(page, ticket);
    await inspect(page, 'ticket', page.getByText('On my way'));

    const own = await open({ as: staff, ...device });
    await inspect(own, 'staff-tickets', button(own, /^#2 /));
    await openTicket(own, ticket);
    await own.context().setOffline(true);
    await comment(own, 'Refilled both dispensers.');
    await inspect(own, 'staff-ticket-offline', own.getByText(/^Offline/).filter({ visible: true }));
  });
}
