import { after, test } from 'node:test';
import { HOUR_MS, PERIODS } from '../../domain/calendar.js';
import { together } from '../support/fixtures.js';
import { createHistory } from '../support/history.js';
import { expectRecount } from '../support/recount.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after }, { now: '2026-01-20T00:07:00Z' });
const admin = await server.signUp({ timeZone: 'Europe/London' });
const { sites, surveys, posted, postOne } = await createHistory(server, admin, 1000);

// About 75 days, across a clock change, in steps that land all round the clock.
for (let step = 0; step < 160; step++) {
  await together(5, postOne);
  server.clock.advance(11.23 * HOUR_MS);
}

async function expectEveryFigure(timeZone) {
  for (const period of PERIODS) {
    for (const surveyId of [undefined, surveys[0].id, surveys[2].id]) {
      for (const siteId of [undefined, sites[0].id])
        await expectRecount({ server, admin, sites, posted }, timeZone, period, {
          surveyId,
          siteId,
        });
    }
  }
}

test('every card, chart and site row equals a recount of the answers', () =>
  expectEveryFigure('Europe/London'));

for (const timeZone of ['Pacific/Kiritimati', 'Asia/Kathmandu', 'America/St_Johns']) {
  test(`and still does after moving to ${timeZone} while answers arrive`, async () => {
    let moved = false;
    await Promise.all([
      together(6, async () => {
        while (!moved) await postOne();
        await postOne();
      }),
      postOne()
        .then(() => admin.change('/organisation', { timeZone }))
        .finally(() => (moved = true)),
    ]);
    await expectEveryFigure(timeZone);
    server.clock.advance(7 * HOUR_MS);
  });
}

test('and after two changes of zone at once, and a restart', async () => {
  await Promise.all(
    ['Asia/Tokyo', 'Pacific/Pago_Pago'].map((timeZone) =>
      admin.patch('/organisation', { timeZone }),
    ),
  );
  await server.restart();
  await expectEveryFigure((await admin.read('/me')).organisation.timeZone);
});
