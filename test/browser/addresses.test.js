// Loads every address afresh, as a link or a reload does, as each role and signed out.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addRule, addSite, addSurvey, addTicket, answer, createTeam } from '../support/fixtures.js';
import { startApp } from './support/app.js';

const HOMES = { admin: 'Dashboard', manager: 'Dashboard', staff: 'Tickets', none: 'Welcome back' };

/** Each address with its heading, grouped by who may open it. */
async function addressesOf(server, { admin, staff }) {
  const site = await addSite(admin);
  const survey = await addSurvey(admin);
  const rule = await addRule(admin);
  const responseId = await answer(server, survey, 9);
  const ticket = await addTicket(admin, { assigneeId: staff.member.userId });
  return {
    nobody: { 'no-such-page': null },
    none: {
      'sign-in': 'Welcome back',
      'sign-up': 'Create an organisation',
      join: 'Join your team',
      reset: 'Set a new password',
    },
    'admin manager staff': {
      tickets: 'Tickets',
      [`ticket/${ticket.id}`]: 'Ticket #1',
      alerts: 'Alerts',
      settings: 'Settings',
      'settings/profile': 'Profile',
      'settings/password': 'Password',
      'settings/notifications': 'Notifications',
      [`ticket/answers?id=${ticket.id}`]: '0 answers',
      'settings/delete-data': 'Delete my data',
    },
    'admin manager': {
      dashboard: 'Dashboard',
      'trend?kind=csat': 'CSAT trend',
      'ticket-figures': 'Ticket figures',
      feed: 'Feed',
      [`response/${responseId}`]: 'Response',
      'ticket/new': 'New ticket',
      [`ticket/edit?id=${ticket.id}`]: 'Edit ticket #1',
    },
    admin: {
      'settings/organisation': 'Organisation',
      'settings/integrations': 'Integrations',
      'settings/sites': 'Sites',
      'settings/sites/new': 'New site',
      [`settings/sites/${site.id}`]: 'Site',
      'settings/regions': 'Regions',
      'settings/surveys': 'Surveys',
      'settings/surveys/new': 'Create survey',
      [`settings/surveys/${survey.id}`]: 'Survey',
      [`settings/surveys/edit?id=${survey.id}`]: 'Edit survey',
      [`settings/import?surveyId=${survey.id}`]: 'Import',
      'settings/rules': 'Alert rules',
      'settings/rules/new': 'New alert rule',
      [`settings/rules/${rule.id}`]: 'Alert rule',
      'settings/members': 'Members',
      'settings/members/invite': 'Invite a member',
    },
  };
}

for (const [role, home] of Object.entries(HOMES)) {
  test(`an address opens its screen, or else ${home}: role ${role}`, async (t) => {
    const { server, open } = await startApp(t);
    const team = await createTeam(server);
    const groups = await addressesOf(server, team);
    const page = await open({ as: team[role] });

    for (const [roles, addresses] of Object.entries(groups)) {
      for (const [address, heading] of Object.entries(addresses)) {
        await page.goto(`${server.url}/app/${address}`);
        const name = roles.split(' ').includes(role) ? heading : home;
        await page
          .getByRole('heading', { level: 1, name, exact: true })
          .waitFor()
          .catch(async () => {
            const shown = await page.locator('body').innerText();
            assert.fail(`${address} should open "${name}", but ${page.url()} shows "${shown}"`);
          });
      }
    }
  });
}
