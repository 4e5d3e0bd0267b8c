import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { HOUR_MS } from '../../domain/calendar.js';
import { addRule, addSite, addSurvey, addTicket, answer, answerAll } from '../support/fixtures.js';
import { expectStatus } from '../support/http.js';
import { isSend } from './support/network.js';
import { PLATFORMS } from './support/platforms.js';
import {
  connected,
  drained,
  integrationOf,
  pathOf,
  textsOf,
  untilPosted,
} from './support/scene.js';

const APP = 'https://feedback.example.org';

async function withSurvey(t, kind, details) {
  const scene = await connected(t, kind);
  // The clock now moves only when told to.
  scene.server.clock.advance(0);
  return { ...scene, survey: await addSurvey(scene.admin, details) };
}

for (const kind of PLATFORMS) {
  describe(`alerts on ${kind.name}`, () => {
    test("a ticket's alerts go in its thread, once each, and link to the app", async (t) => {
      const { platform, server, admin, channel, survey } = await withSurvey(t, kind);
      await server.restart({ PUBLIC_URL: APP });
      await addRule(admin, { autoTicket: true, groupTickets: true });
      await addRule(admin, { type: 'unresolved_ticket_over', threshold: 1 });
      await answerAll(server, survey, [1, 2], { comment: 'No soap' });
      server.clock.advance(2 * HOUR_MS);
      await server.sweepRules();
      await drained(admin, platform);

      const [root, ...alerts] = await untilPosted(channel, 4);
      const [ticket] = await admin.all('/tickets');
      for (const { text } of [root, ...alerts])
        assert.ok(text.endsWith(`\n${APP}/app/ticket/${ticket.id}`), text);
      for (const words of [
        /^Alert: No soap/,
        /^Alert: 1 more answer/,
        /^Alert: .*unresolved after 1 hour/,
      ]) {
        assert.equal(alerts.find(({ text }) => words.test(text))?.rootId, root.id, String(words));
      }
    });

    test('those of one rule and site within a minute follow as one post', async (t) => {
      const { platform, server, admin, channel, survey } = await withSurvey(t, kind);
      const [lobby, pier] = [await addSite(admin), await addSite(admin, 'Pier')];
      await addRule(admin);
      const complain = (comment, { id } = lobby) =>
        answer(server, survey, 0, { comment, siteId: id });
      for (const comment of ['First', 'Second']) await complain(comment);
      await complain('Elsewhere', pier);
      await drained(admin, platform);
      await complain('Third');
      expectStatus(await admin.delete(`/responses/${await complain('Erased')}`), 204);
      assert.match(
        textsOf(await untilPosted(channel, 2)).join(),
        /^Alert: First.*,Alert: Elsewhere/,
      );

      server.clock.advance(60_000);
      const more = (await untilPosted(channel, 3))[2];
      assert.match(more.text, /^2 more alerts from the same rule. The latest: Third/);
      assert.equal(more.rootId, null);
      await drained(admin, platform);
      server.clock.advance(60_000);
      await complain('Later');
      assert.match((await untilPosted(channel, 4))[3].text, /^Alert: Later/);
    });

    test('one that is erased, or switched off, while it waits is never posted', async (t) => {
      const { platform, network, server, admin, channel, survey } = await withSurvey(t, kind);
      await addRule(admin);
      network.fault = (request) => isSend(request) && 'down';
      const [erased] = await answerAll(server, survey, [0, 1]);
      expectStatus(await admin.delete(`/responses/${erased}`), 204);
      assert.equal((await integrationOf(admin, platform)).pending, 1);
      assert.equal((await admin.change(pathOf(platform), { postAlerts: false })).pending, 0);
      await answer(server, survey, 2);
      await server.stop();
      network.fault = () => {};
      await server.start();
      await addTicket(admin);
      await drained(admin, platform);
      assert.match((await untilPosted(channel, 1))[0].text, /^Ticket #1/);
    });

    test("an employee's score and words are never posted", async (t) => {
      const { platform, server, admin, channel, survey } = await withSurvey(t, kind, {
        kind: 'enps',
      });
      const rule = await addRule(admin);
      const responseId = await answer(server, survey, 3, { comment: 'My boss shouts' });
      await admin.change(`/alert-rules/${rule.id}`, { autoTicket: true });
      await answer(server, survey, 3, { comment: 'My boss shouts' });
      // As release 0.1.0 worded it.
      const words = (end) => ({
        title: `eNPS score 3/10${end}`,
        description: `eNPS score 3/10${end}`,
      });
      const stored = await addTicket(admin, { ...words(''), responseId });
      await admin.change(`/tickets/${stored.id}`, words(' at Lobby'));
      await addRule(admin, { type: 'unresolved_ticket_over', threshold: 1 });
      server.clock.advance(2 * HOUR_MS);
      await server.sweepRules();
      await drained(admin, platform);
      for (const { text } of await untilPosted(channel, 7)) assert.doesNotMatch(text, /3|shouts/);
    });
  });
}
