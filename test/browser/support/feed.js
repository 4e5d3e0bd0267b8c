import { addSurvey, answer, together } from '../../support/fixtures.js';
import { startApp } from './app.js';
import { openTab } from './controls.js';
import { listOn } from './lists.js';

/** Finds the comment in the name of a row of the feed. */
export const COMMENT = /\/10 · [^,]+, (.*)$/;

/** An admin's page on the empty feed of a new organisation with one survey. */
export async function openFeed(t, { now, timeZone, device } = {}) {
  const { server, open } = await startApp(t, { now, env: { RATE_LIMITS: 'off' } });
  const admin = await server.signUp({ timeZone });
  const survey = await addSurvey(admin);
  const page = await open({ as: admin, ...device });
  await openTab(page, 'Feed');
  await page.getByText('No responses yet').waitFor();
  const say = (comment, score = 8, details) =>
    answer(server, survey, score, { comment, ...details });

  /** Posts "Word 1" to "Word COUNT". The last is the newest, and the others are in no order. */
  async function sayMany(count, word) {
    for (let first = 1; first < count; first += 100) {
      await together(Math.min(100, count - first), (index) => say(`${word} ${first + index}`));
    }
    await say(`${word} ${count}`);
  }

  return { server, admin, survey, page, say, sayMany, feed: listOn(page, 'Responses') };
}
