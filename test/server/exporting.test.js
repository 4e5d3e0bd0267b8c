import assert from 'node:assert/strict';
import { once } from 'node:events';
import { get } from 'node:http';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { recordHistory } from '../../server/files/import-job.js';
import { openMany, times } from '../support/bulk.js';
import { ALL_FOUR, exported, importFile, lines, longFile, upload } from '../support/files.js';
import {
  addRegion,
  addSite,
  addSurvey,
  addTicket,
  answer,
  createTeam,
  idsOf,
  setScope,
} from '../support/fixtures.js';
import { expectRefusal } from '../support/http.js';
import { seeded } from '../support/seeded.js';
import { startTestServer } from '../support/server.js';

const NOW = Date.parse('2025-11-10T12:00:00Z');
const server = await startTestServer({ after }, { now: NOW });

test('an export is UTF-8 with a BOM, with local times and with formulas as text', async () => {
  const admin = await server.signUp({ timeZone: 'Asia/Kolkata' });
  const survey = await addSurvey(admin);
  const site = await addSite(admin, '@Café', { regionId: (await addRegion(admin)).id });
  const answeredAt = '2025-11-09T12:09:18Z';
  const first = await answer(server, survey, 0, {
    answeredAt,
    siteId: site.id,
    comment: '=1+1',
    answers: { Room: '7' },
  });
  const second = await answer(server, survey, 3, { answeredAt, comment: '- no soap' });
  const { headers, body } = await admin.get('/responses/export');
  assert.equal(headers['content-type'], 'text/csv; charset=utf-8');
  assert.equal(headers['content-disposition'], 'attachment; filename="responses-2025-11-10.csv"');
  assert.deepEqual(body.split('\r\n'), [
    'id,answeredAt,survey,kind,site,region,score,comment,answers',
    `${second},2025-11-09T17:39:18+05:30,Guest stay,nps,,,3,'- no soap,{}`,
    `${first},2025-11-09T17:39:18+05:30,Guest stay,nps,'@Café,North,0,'=1+1,"{""Room"":""7""}"`,
    '',
  ]);
  const [start] = await (await beginExport(admin)).toArray();
  assert.equal(start.toString('hex', 0, 3), 'efbbbf');
});

test('only our own export loses its formula guard, and it goes only into its own scale', async () => {
  const admin = await server.signUp();
  const [survey, csat] = [await addSurvey(admin), await addSurvey(admin, { kind: 'csat' })];
  await importFile(
    admin,
    survey,
    lines('Date,Score,Site,Comment', "2025-01-01,4,,'=1+1"),
    ALL_FOUR,
  );
  assert.equal((await admin.all('/responses'))[0].comment, "'=1+1");
  expectRefusal(
    await upload(admin, csat, await admin.read('/responses/export')),
    422,
    /another scale/,
  );
});

const AWKWARD = [...`=+-@'"\\,;|\t\n\r {}:＝é表😀\u2028\ufeff\ufffd`, '\r\n', 'a', '1', 'sep='];
const text = fc.oneof(
  fc.string({ unit: fc.constantFrom(...AWKWARD), maxLength: 8 }),
  fc.string({ unit: 'binary', maxLength: 8 }),
);
const histories = fc.record({
  zones: fc.shuffledSubarray(['Europe/London', 'America/St_Johns', 'Asia/Tokyo'], { minLength: 2 }),
  sites: fc.array(text, { minLength: 3, maxLength: 3 }),
  responses: fc.array(
    fc.record({
      score: fc.nat(10),
      // These 29 days hold both zones' changes of the clocks.
      ago: fc.noBias(fc.integer({ min: 0, max: 29 * 86_400_000 })),
      site: fc.nat(3),
      comment: text,
      answers: fc.dictionary(text, text, { maxKeys: 3, noNullPrototype: true }),
    }),
    { minLength: 1, maxLength: 25, size: 'max' },
  ),
});

test('export then import keeps every score, time, site, comment and answer', async () => {
  const contentOf = async (admin) =>
    (await admin.all('/responses')).map(
      ({ score, answeredAt, siteName, comment, answers, questions }) =>
        JSON.stringify([answeredAt, score, siteName, comment, answers, questions]),
    );
  const holds = fc.asyncProperty(histories, async ({ zones, sites, responses }) => {
    const [from, to] = await Promise.all(
      zones.slice(0, 2).map((timeZone) => server.signUp({ timeZone })),
    );
    const survey = await addSurvey(from);
    const siteIds = idsOf(await Promise.all(sites.map((name, n) => addSite(from, `${name}${n}`))));
    for (const { score, ago, site, ...words } of responses) {
      await answer(server, survey, score, {
        answeredAt: new Date(NOW - ago),
        siteId: siteIds[site],
        ...words,
      });
    }
    await importFile(
      from,
      survey,
      lines('Date,Score,b,10,2', `1969-07-20,9,x,y,${'z'.repeat(9000)}`),
    );
    await importFile(to, await addSurvey(to), await from.read('/responses/export'), {});
    assert.deepEqual((await contentOf(to)).sort(), (await contentOf(from)).sort());
  });
  await fc.assert(holds, seeded(20));
});

test('an export holds what the same filters list for the same viewer, in that order', async () => {
  const { admin, manager } = await createTeam(server);
  const [survey, region] = [await addSurvey(admin), await addRegion(admin)];
  const sites = [];
  for (const n of [0, 1, 2])
    sites.push(await addSite(admin, `Site ${n}`, { regionId: n ? region.id : null }));
  await setScope(admin, manager, { siteIds: idsOf(sites.slice(0, 2)) });
  await importFile(admin, survey, longFile(1500, { sites: 4 }), ALL_FOUR);
  await openMany(
    server,
    admin,
    times(300, (n) => ({
      title: `Leak ${n}`,
      siteId: sites[n % 4]?.id ?? null,
      priority: n % 3 ? 'low' : 'high',
    })),
  );
  const filters = {
    responses: [
      {},
      { regionId: region.id },
      { q: 'comment 1', maxScore: 6 },
      { from: '2024-02-01', to: '2024-03-31', siteId: sites[0].id },
    ],
    tickets: [{}, { regionId: region.id }, { q: 'leak 1', priority: 'low' }, { q: '#13' }],
  };
  for (const viewer of [admin, manager]) {
    for (const list of Object.keys(filters)) {
      for (const filter of filters[list]) {
        const listed = idsOf(await viewer.all(`/${list}`, filter));
        assert.ok(listed.length > 0);
        assert.deepEqual(idsOf(await exported(viewer, list, filter)), listed);
      }
    }
  }
});

test('a ticket is exported with what its screen shows', async () => {
  const { admin, staff } = await createTeam(server, { timeZone: 'America/New_York' });
  const site = await addSite(admin, 'Lobby', { regionId: (await addRegion(admin)).id });
  const { id } = await addTicket(admin, {
    title: '+44 rang',
    description: 'Two\nlines',
    siteId: site.id,
    assigneeId: staff.userId,
  });
  await admin.change(`/tickets/${id}`, { status: 'resolved' });
  const at = '2025-11-10T07:00:00-05:00';
  assert.deepEqual(await exported(admin, 'tickets'), []);
  assert.deepEqual(await exported(admin, 'tickets', { segment: 'resolved' }), [
    {
      id,
      number: '1',
      title: "'+44 rang",
      description: 'Two\nlines',
      status: 'resolved',
      priority: 'medium',
      overdue: 'false',
      assignee: 'Sam Staff',
      site: 'Lobby',
      region: 'North',
      responseCount: '0',
      createdAt: at,
      updatedAt: at,
      resolvedAt: at,
    },
  ]);
});

/** Gives the reply, of which nothing has been read. */
async function beginExport({ token }) {
  const headers = { authorization: `Bearer ${token}` };
  const [reply] = await once(
    get(`${server.url}/responses/export`, { headers, agent: false }),
    'response',
  );
  return reply;
}

test('a reader who stalls and then loses sight gets a broken download, without the rest', async () => {
  const admin = await server.signUp();
  const [survey, site] = [await addSurvey(admin), await addSite(admin)];
  const long = { answeredAt: NOW, score: 9, answers: [['q', 'x'.repeat(15_000)]] };
  await server.database.write(admin.organisation.id, (tx) =>
    recordHistory(
      tx,
      survey,
      times(2500, () => long),
    ),
  );
  const losses = [
    (member) => admin.delete(`/members/${member.userId}`),
    (member) => admin.change(`/members/${member.userId}`, { role: 'staff' }),
    (member) => setScope(admin, member, { siteIds: [site.id] }),
  ];
  const readers = [];
  for (const lose of losses) {
    const member = await admin.invite('manager');
    readers.push({ member, lose, reply: await beginExport(member) });
  }
  // Time enough for the others to have ended too, had they not been held back.
  const whole = await admin.read('/responses/export');
  assert.equal(whole.split('\r\n').length, 2502);
  for (const { member, lose, reply } of readers) {
    await lose(member);
    let bytes = 0;
    await assert.rejects(
      reply.forEach((chunk) => (bytes += chunk.length)),
      { code: 'ECONNRESET' },
    );
    assert.ok(bytes < whole.length / 2, `${bytes} bytes came`);
  }
});
