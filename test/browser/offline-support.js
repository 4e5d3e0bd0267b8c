import assert from 'node:assert/strict';
import { eventually } from '../support/eventually.js';
import { addTicket, createTeam, timelineOf } from '../support/fixtures.js';
import { startApp } from './support/app.js';

const BANNER = /^Offline — last updated (Yesterday )?\d\d:\d\d/;

export const banner = (page) => page.getByText(BANNER).filter({ visible: true });
export const pending = (page) => page.getByText('Pending', { exact: true });

/** A team, and a page on which the member with `role` has one ticket. */
export async function startWithTicket(t, role = 'staff') {
  const { server, open } = await startApp(t);
  const team = await createTeam(server);
  const ticket = await addTicket(team.admin, { assigneeId: team[role].userId });
  const page = await open({ as: team[role] });
  /** What the server has recorded since the ticket was opened and assigned. */
  const recorded = async () =>
    (await timelineOf(team.admin, ticket)).slice(2).map(({ text, to }) => text ?? to);
  const expectRecorded = (expected) =>
    eventually(async () => assert.deepEqual(await recorded(), expected));
  return { server, ...team, ticket, page, expectRecorded };
}

/** Waits until no part of the element is scrolled out of sight. */
export const expectInView = (locator) =>
  eventually(() =>
    locator.evaluate(
      (element) =>
        new Promise((resolve) => {
          const report = ([{ intersectionRatio }]) => resolve(intersectionRatio > 0.99);
          new IntersectionObserver(report).observe(element);
        }),
    ),
  );
