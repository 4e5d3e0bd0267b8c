// Walks the app as a café with one site, and as each role of a company with 60.
import { test } from 'node:test';
import { DAY_MS } from '../../domain/calendar.js';
import { READY_RULES } from '../../domain/ready-rules.js';
import { PLATFORMS, startPlatform } from '../chat/support/platforms.js';
import { connect } from '../chat/support/scene.js';
import { lines } from '../support/files.js';
import {
  addRegion,
  addRule,
  addSite,
  answer,
  answerAll,
  setScope,
  together,
} from '../support/fixtures.js';
import { addForm } from '../support/form.js';
import { startApp } from './support/app.js';
import { button, choose, openRow, openTab, pick, tap } from './support/controls.js';
import { chooseFile } from './support/files.js';
import { MARKUP, startWalk, UNBROKEN } from './support/walk.js';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

// Width changes no colour, so two devices check everything. Pictures are taken on all four.
const DEVICES = [
  { viewport: PHONE, colorScheme: 'light' },
  { viewport: SMALL_PHONE, colorScheme: 'dark' },
  { viewport: PHONE, colorScheme: 'dark' },
  { viewport: SMALL_PHONE, colorScheme: 'light' },
].slice(0, process.env.SCREENSHOTS ? 4 : 2);

const FOR_SEVERAL_SITES = /region|their sites|your sites|for all sites|(lowest|most open) first/i;

const SURVEY = { name: 'After your visit', kind: 'csat' };
const COMPLAINT = 'No soap, and the floor is wet';
const TOWNS = ['Leeds', 'Dover', 'Newcastle upon Tyne'];
const HISTORY = lines('Date,Branch,Score,Comment,Till', `2025-03-04,${UNBROKEN},2,${MARKUP},3`);

async function cafe(server) {
  const owner = await server.signUp({ name: 'Olive Owner', organisationName: 'Harbour Café' });
  const { id: siteId } = await addSite(owner, 'Harbour Café');
  const survey = await addForm(owner, SURVEY);
  await addRule(owner, { ...READY_RULES.washroom, surveyId: survey.id });
  await answerAll(server, survey, [5, 4, 5, 3, 5], { siteId });
  await answer(server, survey, 1, { siteId, comment: COMPLAINT });
  return owner;
}

/** Its manager and staff have one of its three regions. Ticket #1 is there, overdue and free. */
async function company(server) {
  const admin = await server.signUp({ organisationName: 'Harbour Coffee Company' });
  const regions = [];
  for (const name of ['North', MARKUP, UNBROKEN]) regions.push(await addRegion(admin, name));
  const sites = await together(60, (index) =>
    addSite(admin, `${TOWNS[index % 3]} ${index + 1}`, { regionId: regions[index % 3].id }),
  );
  const manager = await admin.invite('manager', 'Mona Manager');
  const staff = await admin.invite('staff', 'Sam Staff');
  for (const member of [manager, staff])
    await setScope(admin, member, { regionIds: [regions[0].id] });
  const scope = { regionIds: regions.slice(1).map(({ id }) => id) };
  await admin.create('/invites', { role: 'staff', scope, uses: 20 });

  const survey = await addForm(admin, SURVEY);
  for (const rule of Object.values(READY_RULES)) await addRule(admin, rule);
  await answerAll(server, survey, [1, 2, 1, 1], { siteId: sites[0].id, comment: COMPLAINT });
  for (let day = 0; day < 3; day++) {
    await together(9, (index) =>
      answerAll(server, survey, [5, 2 + ((index + day) % 4)], { siteId: sites[index].id }),
    );
    server.clock.advance(DAY_MS);
  }
  await server.sweepRules();
  return { admin, manager, staff };
}

async function scrollToEnd(page) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 3000);
}

const endOf =
  ({ page, inspect }, name, words) =>
  async () => {
    await scrollToEnd(page);
    await inspect(`${name}-end`, words);
  };

async function walkFigures(walk) {
  const { page, inspect, enter } = walk;
  await inspect('dashboard', 'Open tickets');
  await enter(tap(page, /^CSAT/), 'trend', 'Scores given', {
    further: endOf(walk, 'trend', 'Scores given'),
  });
  await enter(tap(page, 'Ticket figures'), 'ticket-figures', 'Median time');
  await openTab(page, 'Feed');
  await inspect('feed', /After your visit/);
  await enter(tap(page, 'Filters'), 'feed-filters', 'Show results', { leave: 'Close' });
  await enter(tap(page, 'More actions'), 'feed-actions', 'Export as CSV', { leave: 'Close' });
}

async function walkCases({ page, inspect, enter }, further) {
  for (const tab of ['Alerts', 'Tickets']) {
    const name = tab.toLowerCase();
    await openTab(page, tab);
    await inspect(name, /\d\d:\d\d/);
    await enter(tap(page, 'Filters'), `${name}-filters`, 'Show results', { leave: 'Close' });
  }
  await enter(tap(page, /^#1 /), 'ticket', 'Take it', { further });
}

async function walkSelecting({ page, inspect, enter }) {
  await tap(page, 'More actions');
  await inspect('tickets-actions', 'Select tickets');
  await tap(page, 'Select tickets');
  await tap(page, 'Select all that match');
  await inspect('tickets-selected', 'All that match');
  await enter(tap(page, 'Resolve'), 'tickets-confirm', /^Resolve \d+ tickets\?$/, {
    leave: 'Cancel',
  });
  await tap(page, 'Done');
}

async function walkOwnSettings({ page, inspect, visitSetting }) {
  await openTab(page, 'Settings');
  await inspect('settings', 'Your account');
  await visitSetting('With the app closed', 'By chat');
}

async function walkSurvey(walk) {
  const { page, inspect, enter } = walk;
  await endOf(walk, 'survey', 'Archive survey')();
  await enter(openRow(page, 'Edit form'), 'survey-wording', 'Save form');
  await openRow(page, 'Import');
  await inspect('import', 'Choose a file');
  await enter(chooseFile(page, `${UNBROKEN}.csv`, HISTORY), 'import-draft', 'Import 1 response', {
    further: endOf(walk, 'import-draft', MARKUP),
  });
}

/** `amongSites` and `amongMembers` go further from those lists. */
async function walkAdministering(walk, { amongSites, amongMembers } = {}) {
  const { page, enter, visitSetting } = walk;
  await visitSetting('Surveys', SURVEY.name, async () => {
    await enter(tap(page, 'New'), 'survey-new', 'Kind');
    await enter(openRow(page, SURVEY.name), 'survey', 'Print poster', {
      further: () => walkSurvey(walk),
    });
  });
  await visitSetting('Sites', /^(Harbour Café|Dover 11)$/, async () => {
    await enter(tap(page, 'New'), 'site-new', 'Person in charge');
    await amongSites?.(walk);
  });
  await visitSetting('Alert rules', 'Opens a ticket', () =>
    enter(tap(page, 'New'), 'rule-new', 'Start from', {
      further: endOf(walk, 'rule-new', 'Save rule'),
    }),
  );
  await visitSetting('Members', /\(you\)$/, async () => {
    await enter(tap(page, 'Invite'), 'invite', 'Their role');
    await amongMembers?.(walk);
  });
  await visitSetting('Integrations', 'Mattermost');
}

async function walkRegions({ page, inspect, enter }) {
  await tap(page, 'Regions');
  await inspect('regions', MARKUP);
  await openRow(page, UNBROKEN);
  await inspect('region', 'Delete region');
  await enter(openRow(page, 'Choose sites'), 'region-sites', `In ${MARKUP}`);
  await enter(openRow(page, 'Paste a list of sites'), 'many-sites', 'Move existing sites too');
  await tap(page, 'Back');
  await tap(page, 'Back');
}

async function walkScopes({ page, inspect, enter }) {
  await enter(tap(page, 'Open invites'), 'invites', 'Withdraw');
  await openRow(page, 'Mona Manager');
  await inspect('member', 'North');
  await enter(openRow(page, 'Their sites'), 'member-sites', 'Save their sites', { leave: 'Close' });
  await tap(page, 'Invite');
  await choose(page, 'Some sites');
  await pick(page, 'Regions', UNBROKEN);
  await button(page, 'Create invite code').scrollIntoViewIfNeeded();
  await inspect('invite-sites', UNBROKEN);
  await enter(tap(page, 'Create invite code'), 'invite-code', 'Copy invite link');
}

for (const device of DEVICES) {
  const name = `${device.viewport.width}-${device.colorScheme}`;

  test(`a café is shown nothing that needs several sites: ${name}`, async (t) => {
    const { server, open } = await startApp(t);
    const page = await open({ as: await cafe(server), ...device });
    const walk = startWalk(t, page, `${name}-cafe`, { unwanted: FOR_SEVERAL_SITES });
    await walkFigures(walk);
    await walkCases(walk);
    await walkOwnSettings(walk);
    await walkAdministering(walk);
  });

  test(`the screens of a company with 60 sites fit each role: ${name}`, async (t) => {
    const platform = await startPlatform(t, PLATFORMS[0]);
    const now = Date.now() - 3 * DAY_MS;
    const { server, open } = await startApp(t, { now, env: platform.serverEnv });
    const people = await company(server);
    await connect(people.admin, platform);

    for (const [role, person] of Object.entries(people)) {
      const page = await open({ as: person, ...device });
      const walk = startWalk(t, page, `${name}-company-${role}`);
      if (role !== 'staff') await walkFigures(walk);
      await walkCases(walk, () => walk.enter(tap(page, 'Read all answers'), 'answers', /^#1 /));
      if (role === 'manager') await walkSelecting(walk);
      await walkOwnSettings(walk);
      if (role === 'admin')
        await walkAdministering(walk, { amongSites: walkRegions, amongMembers: walkScopes });
      else await walk.visitSetting('Your sites', 'Leeds 1');
      await page.close();
    }
  });
}
