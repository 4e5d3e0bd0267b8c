// Walks the screens with awkward names, as each role and at each width.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../domain/calendar.js';
import { addRule, addSite, addSurvey, answerAll } from '../support/fixtures.js';
import { signIn, startApp } from './support/app.js';
import { button, choose, openRow, openTab, pick, see, tap } from './support/controls.js';
import { applyFilters } from './support/lists.js';
import { MARKUP, startWalk, UNBROKEN } from './support/walk.js';

const JAPANESE = '福井県立恐竜博物館 新館二階の化石研究体験室とミュージアムショップ';
const LONG = 'The Grand Metropolitan Riverside Hospitality and Conference Group International';

// Width changes no colour, so each is walked in one scheme. Pictures are taken in both.
const SCHEMES = ['light', 'dark'];
const schemesAt = (index) => (process.env.SCREENSHOTS ? SCHEMES : [SCHEMES[(index + 1) % 2]]);
const DEVICES = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
  { width: 1280, height: 800 },
].flatMap((size, index) => schemesAt(index).map((colorScheme) => ({ ...size, colorScheme })));

async function awkwardOrganisation(server) {
  const admin = await server.signUp({ name: UNBROKEN, organisationName: LONG });
  const manager = await admin.invite('manager', '佐藤 花子');
  const staff = await admin.invite('staff', MARKUP);
  const sites = [];
  for (const name of [MARKUP, JAPANESE, UNBROKEN]) sites.push(await addSite(admin, name));
  const survey = await addSurvey(admin, {
    name: `${MARKUP} ${JAPANESE}`,
    siteIds: sites.map(({ id }) => id),
  });
  for (const [day, low] of [2, 9, 5, 7, 8, 3].entries()) {
    await answerAll(server, survey, [low, low, 10, 9, day], { siteId: sites[day % 3].id });
    server.clock.advance(DAY_MS);
  }
  await addRule(admin, { surveyId: survey.id, siteId: sites[1].id, autoTicket: true });
  await addRule(admin, { type: 'kpi_below', threshold: -99, enabled: false });
  await answerAll(server, survey, [1], { siteId: sites[1].id, comment: MARKUP });
  const [ticket] = await admin.all('/tickets');
  await admin.change(`/tickets/${ticket.id}`, { title: MARKUP, assigneeId: staff.member.userId });
  return { admin, manager, staff };
}

async function walkSignedOut({ page, inspect }) {
  await inspect('sign-in', 'Welcome back');
  for (const [link, name, words] of [
    ['Create an organisation', 'sign-up', 'Sign up'],
    ['Join with an invite code', 'join', 'Invite code'],
    ['Forgot your password?', 'reset', 'Reset code'],
  ]) {
    await tap(page, link);
    await inspect(name, words);
    await tap(page, 'Back');
  }
}

async function walkDashboard({ page, inspect }) {
  await inspect('dashboard', '31 responses');
  await tap(page, 'Site: All sites');
  await inspect('picker', MARKUP);
  await choose(page, JAPANESE);
  await pick(page, 'Survey', MARKUP);
  await inspect('dashboard-filtered', '11 responses');
  await page.getByRole('button', { name: /^NPS/ }).click();
  await inspect('trend', 'Scores given');
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 3000);
  await inspect('trend-sites', UNBROKEN);
  await tap(page, 'Back');
}

async function walkFeed({ page, inspect }, role) {
  await openTab(page, 'Feed');
  await inspect('feed', MARKUP);
  await tap(page, 'Filters');
  await inspect('feed-filters', 'Show results');
  await tap(page, 'Close');
  await button(page, /^Score 1,/)
    .first()
    .click();
  await inspect('response', 'Detractor');
  await tap(page, 'Create ticket');
  await inspect('ticket-new', 'Description');
  await tap(page, 'Back');
  await (role === 'admin' ? walkErasing(page, inspect) : tap(page, 'Back'));
}

async function walkErasing(page, inspect) {
  await tap(page, 'Erase response');
  await inspect('erase-response', 'Erase for good');
  await tap(page, 'Cancel');
  await tap(page, 'Back');
  await applyFilters(page, async () => {
    await pick(page, 'Site', UNBROKEN);
    await inspect('feed-filters-chosen', 'Show results');
  });
  await tap(page, 'More actions');
  await inspect('erase-matching', 'Erase matching responses');
  await tap(page, 'Close');
}

async function walkCases({ page, inspect }, role) {
  await openTab(page, 'Alerts');
  await see(page, '1 unread');
  await inspect('alerts', /Low score · /);
  await openTab(page, 'Tickets');
  await inspect('tickets', MARKUP);
  await button(page, /^#1 /).click();
  await inspect('ticket', new RegExp(UNBROKEN));
  if (role !== 'staff') {
    await tap(page, 'Edit ticket');
    await inspect('ticket-edit', 'Description');
    await tap(page, 'Back');
  }
  await tap(page, 'Back');
}

async function walkSettings({ page, inspect, enter, visitSetting: visit }, { name, role }) {
  await openTab(page, 'Settings');
  await inspect('settings', name);
  await visit('Profile', /^Save/);
  await visit('Email', 'Change email');
  await visit('Password', 'Change password');
  if (role !== 'admin') {
    await visit('Delete my data', 'What stays', () =>
      enter(tap(page, 'Delete my data'), 'confirm', 'Delete for good', { leave: 'Cancel' }),
    );
    assert.equal(await page.getByText('Your organisation').count(), 0);
    return;
  }
  await visit('Delete my data', 'Choose another admin', () =>
    enter(tap(page, /^Delete organisation/), 'delete-organisation', 'Your password'),
  );
  await visit('Organisation', 'Time zone');
  await visit('Integrations', 'Mattermost');
  await visit('Sites', MARKUP, () => enter(openRow(page, MARKUP), 'site', 'Archive site'));
  await visit('Surveys', 'NPS · 3 sites', async () => {
    await enter(tap(page, 'New'), 'survey-new', 'Kind');
    await openRow(page, 'NPS · 3 sites');
    await inspect('survey', /siteId/);
    await enter(tap(page, 'Edit'), 'survey-edit', MARKUP);
    await tap(page, 'Back');
  });
  await visit('Alert rules', 'Opens a ticket', () =>
    enter(openRow(page, `Alert when an NPS score at ${JAPANESE} is below 4`), 'rule', 'Save rule'),
  );
  await visit('Members', MARKUP, async () => {
    await enter(openRow(page, MARKUP), 'member', 'Remove member', { leave: 'Close' });
    await tap(page, 'Invite');
    await inspect('invite', 'Their role');
    await enter(tap(page, 'Create invite code'), 'invite-code', 'Copy invite code');
  });
}

for (const { colorScheme, ...viewport } of DEVICES) {
  test(`screens are accessible, fit, and show markup as text: ${viewport.width} px, ${colorScheme}`, async (t) => {
    const { server, open } = await startApp(t, { now: Date.now() - 6 * DAY_MS });
    const { admin, manager, staff } = await awkwardOrganisation(server);
    const page = await open({ colorScheme, viewport, notifications: 'denied' });
    const device = `${viewport.width}-${colorScheme}`;

    await walkSignedOut(startWalk(t, page, device));
    for (const person of [admin, manager, staff]) {
      const { role } = person.member;
      const walk = startWalk(t, page, `${device}-${role}`);
      await signIn(page, person);
      if (role !== 'staff') {
        await walkDashboard(walk);
        await walkFeed(walk, role);
      }
      await walkCases(walk, role);
      await walkSettings(walk, person.member);
      await openRow(page, 'Sign out');
      await button(page, 'Sign in').waitFor();
    }
  });
}
