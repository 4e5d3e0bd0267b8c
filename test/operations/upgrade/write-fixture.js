// Has an earlier release write a small made-up organisation, and keeps its database and replies:
//   node test/operations/upgrade/write-fixture.js CHECKOUT_OF_THAT_RELEASE
// Run it through scripts/with-postgres.js for PostgreSQL's.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { HOUR_MS } from '../../../domain/calendar.js';
import {
  addComment,
  addRule,
  addSite,
  addSurvey,
  addTicket,
  answer,
  createTeam,
} from '../../support/fixtures.js';
import { ENGINE } from '../../support/storage.js';
import { readEverything } from './reads.js';

const fromRelease = (file) => import(path.resolve(process.argv[2], file));
const { startTestServer } = await fromRelease('test/support/server.js');
const { version } = await fromRelease('server/version.js');

const keep = (name, content) =>
  writeFileSync(
    path.join(import.meta.dirname, `${version}-${ENGINE}-${name}.gz`),
    gzipSync(content),
  );

function contentOf({ dataDir, env }) {
  if (ENGINE === 'sqlite') return readFileSync(path.join(dataDir, 'survey-feedback.db'));
  const dump = execFileSync('pg_dump', ['--inserts', '--no-owner', env.DATABASE_URL]);
  return String(dump).replace(/^(\\|--).*\n/gm, '');
}

test(`write the ${ENGINE} fixture of ${version}`, async (t) => {
  const server = await startTestServer(t, { now: '2026-01-01T09:00:00Z' });
  const { admin, manager, staff } = await createTeam(server, { timeZone: 'Asia/Tokyo' });
  await server.signUp();
  const sites = [];
  for (const name of ['Floor 10', 'Floor 2', 'floor 2 ', 'Gate: east'])
    sites.push(await addSite(admin, name));
  const survey = await addSurvey(admin, { siteIds: sites.map(({ id }) => id).reverse() });
  const anywhere = await addSurvey(admin, { name: 'Washrooms', kind: 'csat' });
  for (let index = 0; index < 300; index += 1) {
    server.clock.advance(6.5 * HOUR_MS);
    const words = index % 50 === 0 && {
      comment: 'The men’s room',
      answers: { Room: 'Suite', 2: 'No' },
    };
    await answer(server, survey, 2 + ((index * 7) % 9), { siteId: sites[index % 5]?.id, ...words });
  }

  await addRule(admin, { threshold: 2, autoTicket: true });
  await addRule(admin, { type: 'unresolved_ticket_over', threshold: 1 });
  const kpiRule = { type: 'kpi_below', threshold: 50, windowHours: 168, autoTicket: true };
  const [, edited] = [await addRule(admin, kpiRule), await addRule(admin, kpiRule)];
  const retried = {
    intakeKey: survey.intakeKey,
    score: 0,
    siteId: sites[3].id,
    comment: 'Ring Zebedee',
    answers: { b: '1', a: '2' },
    requestId: 'once',
  };
  const { body: receipt } = await server.intake(retried);
  await admin.change(`/alert-rules/${edited.id}`, { autoTicket: false });
  await addTicket(manager, {
    title: 'Women’s room',
    responseId: await answer(server, anywhere, 3),
  });
  server.clock.advance(2 * HOUR_MS);
  await server.sweepRules();

  await server.storage.query(
    `insert into integrations ("orgId", platform, "channelRef", "channelId", connected, cursor)
     values (?, 'chatA', 'tickets', 'channel', 1, '')`,
    [admin.organisation.id],
  );
  const [quoting, other] = await admin.all('/tickets');
  // Long enough to have had pages of its own in SQLite's file.
  await manager.change(`/tickets/${quoting.id}`, { description: 'Zebedee – '.repeat(400) });
  await manager.change(`/tickets/${quoting.id}`, { description: 'Call', assigneeId: staff.userId });
  await addComment(staff, quoting);
  await manager.change(`/tickets/${other.id}`, { status: 'resolved', siteId: sites[0].id });
  await staff.post('/alerts/read-all');
  await admin.post(`/alerts/${quoting.alertId}/read`);

  const replies = await readEverything(admin);
  await server.stop();
  keep('database', contentOf(server.storage));
  keep(
    'replies.json',
    JSON.stringify({ now: server.clock.now(), admin, staff, retried, receipt, replies }),
  );
});
