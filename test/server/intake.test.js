import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addRule, addSite, addSurvey, answer, idsOf, together } from '../support/fixtures.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { startTestServer } from '../support/server.js';

const NOW = '2026-03-10T12:00:00.000Z';
const server = await startTestServer({ after }, { now: NOW });
const admin = await server.signUp();
const [lobby, pool, cellar] = await Promise.all(
  ['Lobby', 'Pool', 'Cellar'].map((name) => addSite(admin, name)),
);
const nps = await addSurvey(admin, { siteIds: [lobby.id, cellar.id] });
const csat = await addSurvey(admin, { kind: 'csat' });
await admin.change(`/sites/${cellar.id}`, { archived: true });
await addRule(admin, { threshold: 5, autoTicket: true });

const stored = (reply) => admin.read(`/responses/${expectStatus(reply, 201).id}`);
const post = (details) => server.intake({ intakeKey: nps.intakeKey, score: 9, ...details });
const postAs = (type, raw) => server.intake(undefined, { raw, headers: { 'content-type': type } });
const postForm = (pairs) =>
  postAs(
    'application/x-www-form-urlencoded',
    String(new URLSearchParams([['intakeKey', nps.intakeKey], ...pairs])),
  );
const questions = (count) => Array.from({ length: count }, (_, index) => [`q${index}`, 'Yes']);

test('a record is stored with its survey, its site and the server’s time', async () => {
  const record = {
    score: 3,
    comment: 'Soap dispenser empty',
    siteId: lobby.id,
    answers: { q1: 'No' },
  };
  const reply = await post({ ...record, receivedAt: '2020-01-01T00:00:00Z', utm_source: 'qr' });
  assert.deepEqual(Object.keys(reply.body), ['id']);
  const response = await stored(reply);
  assert.deepEqual(response, {
    ...response,
    ...record,
    orgId: admin.organisation.id,
    surveyId: nps.id,
    kind: 'nps',
    surveyName: 'Guest stay',
    siteName: 'Lobby',
    receivedAt: NOW,
  });
});

test('what forms really send is accepted', async () => {
  const response = await stored(
    await post({
      score: '9',
      comment: ' \n',
      siteId: '',
      answers: { nights: 2, again: false, note: '' },
    }),
  );
  assert.deepEqual(
    [response.score, response.comment, response.siteId, response.siteName, response.answers],
    [9, null, null, null, { nights: '2', again: 'false', note: '' }],
  );
  assert.deepEqual((await stored(await post())).answers, {});
});

test('an HTML form is read like JSON', async () => {
  const response = await stored(
    await postForm([
      ['score', '0'],
      ['comment', '50% off & café + 厕所\r\nSecond line'],
      ['siteId', lobby.id],
      ['answers[q1]', 'No'],
      ['answers[Room no.]', '12'],
      ['submit', 'Send'],
    ]),
  );
  assert.deepEqual(
    [response.score, response.comment, response.siteId, response.answers],
    [0, '50% off & café + 厕所\nSecond line', lobby.id, { q1: 'No', 'Room no.': '12' }],
  );
});

test('a form’s questions may be numbered, or named like parts of a JavaScript object', async () => {
  for (const names of [['1', '2'], ['0'], ['5', '500'], ['constructor', 'toString', 'length']]) {
    const response = await stored(
      await postForm([['score', '9'], ...names.map((name) => [`answers[${name}]`, 'Yes'])]),
    );
    assert.deepEqual(response.answers, Object.fromEntries(names.map((name) => [name, 'Yes'])));
  }
});

test('a form’s group of tick boxes is kept as one answer', async () => {
  const many = Array.from({ length: 30 }, (_, index) => `Choice ${index}`);
  for (const name of ['answers[used]', 'answers[used][]']) {
    for (const choices of [['Pool'], ['Pool', 'Spa'], many]) {
      const response = await stored(
        await postForm([['score', '9'], ...choices.map((choice) => [name, choice])]),
      );
      assert.deepEqual(response.answers, { used: choices.join(', ') }, name);
    }
  }
});

test('a body posted from a file may have a byte-order mark and a final line break', async () => {
  const { intakeKey } = nps;
  const bodies = {
    'application/json': JSON.stringify({ intakeKey, score: 9, comment: 'Cold ' }),
    'application/x-www-form-urlencoded': `intakeKey=${intakeKey}&score=9&comment=Cold+`,
  };
  for (const [type, body] of Object.entries(bodies)) {
    assert.equal((await stored(await postAs(type, `\ufeff${body}\r\n`))).comment, 'Cold ', type);
  }
});

test('malformed JSON is refused with the place of the fault', async () => {
  expectRefusal(await postAs('application/json', '{"score":9,}'), 400, /JSON.*position 11/);
});

test('text is stored as typed, less NUL', async () => {
  const typed = '  <b>Cold</b> &amp; "damp"\n\te\u0301 \\u0000 ＡＢ 👩‍🔧 ';
  const response = await stored(
    await post({ comment: `\0${typed}`, answers: { 'q\0': `${typed}\0` } }),
  );
  assert.deepEqual([response.comment, response.answers], [typed, { q: typed }]);
});

test('the limits themselves are within bounds', async () => {
  const [comment, answers] = ['😀'.repeat(2000), Object.fromEntries(questions(100))];
  const response = await stored(await post({ score: 10, comment, answers }));
  assert.deepEqual([response.comment, response.answers], [comment, answers]);
  for (const score of [1, 5]) await answer(server, csat, score);
});

test('a survey that lists no sites accepts any unarchived site of its organisation', async () => {
  assert.equal(
    (await stored(await post({ intakeKey: csat.intakeKey, score: 5, siteId: pool.id }))).siteName,
    'Pool',
  );
});

const REFUSALS = [
  ...[6.5, '6.5', null, '', ' ', true, undefined, -1, 11, 'nine', [9], '0x9', 1e21].map((score) => [
    `Odd scores: ${JSON.stringify(score)}`,
    { score },
    /score/i,
  ]),
  ['Odd scores: 0 on a CSAT survey', { intakeKey: csat.intakeKey, score: 0 }, /1 to 5/],
  ['Odd scores: 6 on a CSAT survey', { intakeKey: csat.intakeKey, score: 6 }, /1 to 5/],
  ['an unknown key', { intakeKey: 'k_7f2a' }, /key/i],
  ['no key', { intakeKey: undefined }, /key/i],
  ['a comment over 2,000 characters', { comment: 'x'.repeat(2001) }, /comment/i],
  ['over 100 answers', { answers: Object.fromEntries(questions(101)) }, /answers/i],
  ['an unknown site', { siteId: 's_lobby' }, /site/i],
  ['a site that the survey does not list', { siteId: pool.id }, /site/i],
  ['an archived site that the survey lists', { siteId: cellar.id }, /site/i],
  [
    'an archived site on a survey that lists none',
    { intakeKey: csat.intakeKey, siteId: cellar.id },
    /site/i,
  ],
];

const everything = () =>
  Promise.all(['/responses', '/alerts', '/tickets', '/kpis'].map((path) => admin.read(path)));

for (const [name, details, cause] of REFUSALS) {
  test(`${name} is 422, naming the cause, with nothing stored`, async () => {
    const before = await everything();
    expectRefusal(await post({ score: 2, ...details }), 422, cause);
    assert.deepEqual(await everything(), before);
  });
}

test('a form with too many answers is refused, not cut short', async () => {
  for (const count of [101, 1500]) {
    const pairs = questions(count).map(([name, value]) => [`answers[${name}]`, value]);
    expectRefusal(await postForm([['score', '9'], ...pairs]), 422);
  }
});

test('a bad record does not fail those that arrive with it', async () => {
  const survey = await addSurvey(admin);
  const records = [{ score: 9 }, { score: 11 }, { score: 0 }, { score: 9, siteId: cellar.id }];
  const replies = await together(80, (index) =>
    post({ intakeKey: survey.intakeKey, ...records[index % 4] }),
  );
  replies.forEach((reply, index) => expectStatus(reply, index % 2 === 0 ? 201 : 422));
  assert.deepEqual(
    idsOf(await admin.all('/responses', { surveyId: survey.id })).sort(),
    replies
      .filter(({ status }) => status === 201)
      .map(({ body }) => body.id)
      .sort(),
  );
});

test('a page on any origin may post, and read the answer', async () => {
  const origin = 'https://forms.example.org';
  const preflight = await server.request('OPTIONS', '/intake', {
    headers: {
      origin,
      'access-control-request-method': 'POST',
      'access-control-request-headers': 'content-type',
    },
  });
  assert.ok(preflight.status < 300);
  assert.match(preflight.headers['access-control-allow-headers'], /content-type/i);
  const replies = await together(2, (index) =>
    server.intake({ intakeKey: nps.intakeKey, score: [9, 99][index] }, { headers: { origin } }),
  );
  for (const { headers } of [preflight, ...replies]) {
    assert.ok(['*', origin].includes(headers['access-control-allow-origin']));
  }
});
