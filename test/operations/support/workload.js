import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';
import { onCleanup } from '../../support/cleanup.js';
import { eventually } from '../../support/eventually.js';
import { addRule, addSite, addSurvey, timelineOf, together } from '../../support/fixtures.js';
import { expectRefusal } from '../../support/http.js';

const MOST_WRITES = 50_000;
const MOST_ATTEMPTS = 3000;
const LOW_SCORE = 1;

const sorted = (records, field) => records.map((record) => record[field]).sort();

/**
 * Posts answers and works on tickets until stopped. Like a careful form or the app, it repeats a
 * write with the same requestId until it is acknowledged, and never afterwards.
 */
export async function startWorkload(t, server) {
  const admin = await server.signUp();
  const site = await addSite(admin);
  const survey = await addSurvey(admin);
  await addRule(admin, { threshold: LOW_SCORE, autoTicket: true });

  const acknowledged = { responses: [], tickets: [], comments: [], resolved: [] };
  const counts = { writes: 0, unreachable: 0, unavailable: 0 };
  let numbers = 0;
  let state = 'running';
  let failure;

  async function write(kind, send) {
    const number = ++numbers;
    for (let attempt = 0; attempt < MOST_ATTEMPTS && state !== 'abandoned'; attempt++) {
      const reply = await send(`write-${number}`, number).catch(() => null);
      if (reply?.status < 300) {
        counts.writes++;
        acknowledged[kind].push(reply.body);
        return reply.body;
      }
      if (reply) expectRefusal(reply, 503);
      counts[reply ? 'unavailable' : 'unreachable']++;
      await pause(30);
    }
    throw new Error(`A write to ${kind} was never acknowledged`);
  }

  const postAnswer = () =>
    write('responses', (requestId, number) => {
      const answer = { score: number % 11, comment: `Answer ${number}`, siteId: site.id };
      return server.intake({ intakeKey: survey.intakeKey, requestId, ...answer });
    });

  async function workTicket() {
    const { id } = await write('tickets', (requestId) =>
      admin.post('/tickets', { title: 'Check the lift', requestId }),
    );
    await write('comments', (requestId) =>
      admin.post(`/tickets/${id}/comments`, { text: 'On my way', requestId }),
    );
    await write('resolved', (requestId) =>
      admin.patch(`/tickets/${id}`, { status: 'resolved', requestId }),
    );
  }

  const writers = together(8, async (index) => {
    while (state === 'running' && numbers < MOST_WRITES) {
      await (index < 6 ? postAnswer() : workTicket());
    }
  }).catch((error) => (failure = error));
  onCleanup(t, () => (state = 'abandoned'));

  return {
    admin,
    survey,
    counts,
    acknowledged,
    /** Waits for one of the counts to rise by this much. */
    async seeMore(name, more) {
      const target = counts[name] + more;
      await eventually(() => Boolean(failure) || counts[name] >= target, { timeout: 60_000 });
      assert.ifError(failure);
    },
    /** Finishes the writes under way, then holds the stored data against every acknowledgement. */
    async finish() {
      state = 'finishing';
      await writers;
      assert.ifError(failure);
      t.diagnostic(JSON.stringify(counts));
      const { responses, tickets, comments } = await assertConsistent(admin);
      const byHand = tickets.filter(({ createdBy }) => createdBy !== null);
      assert.deepEqual(sorted(responses, 'id'), sorted(acknowledged.responses, 'id'));
      assert.deepEqual(sorted(byHand, 'id'), sorted(acknowledged.tickets, 'id'));
      assert.deepEqual(sorted(comments, 'id'), sorted(acknowledged.comments, 'id'));
      assert.ok(byHand.every(({ status }) => status === 'resolved'));
    },
  };
}

/** Nothing of the workload is half written: rows, rollups, alerts, tickets and events agree. */
export async function assertConsistent(admin) {
  const responses = await admin.all('/responses');
  const tickets = [
    ...(await admin.all('/tickets')),
    ...(await admin.all('/tickets', { segment: 'resolved' })),
  ];
  assert.equal(new Set(sorted(responses, 'comment')).size, responses.length);

  const { surveyId, siteId } = responses[0];
  for (const filter of [{}, { surveyId }, { siteId }, { surveyId, siteId }]) {
    const { distribution } = await admin.read('/kpis/trend', { kind: 'nps', ...filter });
    for (const { score, count } of distribution) {
      assert.equal(count, responses.filter((response) => response.score === score).length);
    }
  }

  const low = responses.filter(({ score }) => score < LOW_SCORE);
  const automatic = tickets.filter(({ createdBy }) => createdBy === null);
  const alerts = await admin.all('/alerts');
  assert.deepEqual(sorted(alerts, 'responseId'), sorted(low, 'id'));
  assert.deepEqual(sorted(automatic, 'responseId'), sorted(low, 'id'));
  assert.deepEqual(sorted(alerts, 'ticketId'), sorted(automatic, 'id'));
  assert.deepEqual(sorted(tickets, 'number'), tickets.map((_, index) => index + 1).sort());

  const comments = [];
  for (const ticket of tickets) {
    const events = await timelineOf(admin, ticket);
    comments.push(...events.filter(({ kind }) => kind === 'comment'));
    assert.deepEqual(
      events
        .filter(({ kind }) => kind !== 'comment')
        .map(({ kind, to }) => (kind === 'status' ? to : kind)),
      ticket.status === 'resolved' ? ['created', 'in_progress', 'resolved'] : ['created'],
    );
  }
  return { responses, tickets, comments };
}
