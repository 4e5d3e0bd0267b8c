import assert from 'node:assert/strict';
import { eventually } from './eventually.js';
import { expectStatus } from './http.js';

export const addRegion = (admin, name = 'North') => admin.create('/regions', { name });

export const addSite = (admin, name = 'Lobby', details = {}) =>
  admin.create('/sites', { name, ...details });

/** `scope` is null, or has `regionIds`, `siteIds` or both. */
export const setScope = (admin, { userId }, scope) => admin.change(`/members/${userId}`, { scope });

export const addSurvey = (admin, details) =>
  admin.create('/surveys', { name: 'Guest stay', kind: 'nps', siteIds: [], ...details });

export const addRule = (admin, details) =>
  admin.create('/alert-rules', { type: 'single_score_below', threshold: 4, ...details });

export const addTicket = (manager, details) =>
  manager.create('/tickets', { title: 'Soap dispenser empty', ...details });

export const addComment = (member, ticket, text = 'On my way', details = {}) =>
  member.create(`/tickets/${ticket.id}/comments`, { text, ...details });

/** A ticket's events, oldest first. */
export const timelineOf = async (member, ticket) =>
  (await member.all(`/tickets/${ticket.id}/events`)).reverse();

/** Posts one response to a survey and gives its id. */
export async function answer(server, { intakeKey }, score, details) {
  return expectStatus(await server.intake({ intakeKey, score, ...details }), 201, 'Intake').id;
}

/** Posts the scores one after another and gives the ids. */
export async function answerAll(server, survey, scores, details) {
  const ids = [];
  for (const score of scores) ids.push(await answer(server, survey, score, details));
  return ids;
}

/** Waits for a job to succeed, and gives it as it ended. */
export async function finished(member, { id }) {
  const job = await eventually(
    async () => {
      const now = await member.read(`/jobs/${id}`);
      return now.state !== 'running' && now;
    },
    { timeout: 120_000 },
  );
  assert.equal(job.state, 'done', job.message);
  return job;
}

export const erase = async (admin, filter) =>
  finished(admin, expectStatus(await admin.post('/responses/erase', { filter }), 202, 'Erase'));

/** A new organisation with one member of each role. */
export async function createTeam(server, details) {
  const admin = await server.signUp(details);
  const [manager, staff] = await Promise.all([
    admin.invite('manager', 'Mona Manager'),
    admin.invite('staff', 'Sam Staff'),
  ]);
  return { admin, manager, staff };
}

export const repeat = (value, count) => Array(count).fill(value);

/** Runs `task(0)` to `task(count - 1)` at the same time. */
export const together = (count, task) =>
  Promise.all(Array.from({ length: count }, (_, index) => task(index)));

export const idsOf = (records) => records.map(({ id }) => id);
