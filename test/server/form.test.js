import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addRule, addSite, addSurvey, together } from '../support/fixtures.js';
import { addForm, answerForm, pathOf, postForm } from '../support/form.js';
import { expectStatus } from '../support/http.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after }, { now: '2026-03-10T12:00:00Z' });
const requestIdIn = (html) => /name="requestId" value="(\w+)"/.exec(html)[1];

async function expectClosed(survey, { site } = {}, words = /not taking answers/) {
  const query = site ? `?site=${site}` : '';
  const replies = await Promise.all([
    ...['', '/thanks', '/poster'].map((page) => server.get(pathOf(survey, page + query))),
    postForm(server, survey, { score: 5, siteId: site ?? '' }),
  ]);
  for (const reply of replies) {
    assert.match(expectStatus(reply, 404), words);
    assert.match(reply.headers['content-type'], /^text\/html/);
  }
}

test('the page is plain HTML that sets no cookie, and holds no key and no other address', async () => {
  const survey = await addForm(await server.signUp());
  const { headers, body } = await server.get(pathOf(survey));
  assert.match(body, /Harbour Hotel.*How likely are you to recommend us/s);
  assert.equal(body.match(/type="radio"/g).length, 11);
  assert.equal(headers['set-cookie'], undefined);
  assert.doesNotMatch(body, /<script|https?:|url\(|src=/);
  for (const secret of [survey.intakeKey, survey.id]) assert.ok(!body.includes(secret));
});

test('an answer is stored as intake stores it, and its reasons reach the ticket', async () => {
  const admin = await server.signUp();
  const site = await addSite(admin);
  const reasons = ['Dirty', 'No soap', 'Queue'];
  const survey = await addForm(admin, { kind: 'csat', form: { reasons, thanks: 'Ta!' } });
  await addRule(admin, { threshold: 3, autoTicket: true });
  const given = { score: 1, comment: 'Filthy\r\nfloor', answeredAt: '2026-03-10T11:00:00.000Z' };
  const reply = await postForm(server, survey, {
    ...given,
    siteId: site.id,
    reasons: reasons.slice(0, 2),
  });
  expectStatus(reply, 303);

  const [{ score, comment, answeredAt, siteId, answers }] = await admin.all('/responses');
  assert.deepEqual({ score, comment, answeredAt }, { ...given, comment: 'Filthy\nfloor' });
  assert.deepEqual([siteId, answers], [site.id, { Reasons: 'Dirty, No soap' }]);
  assert.match((await admin.all('/tickets'))[0].description, /Dirty, No soap/);

  const thanks = new URL(reply.headers.location, `https://proxy.test/prefix${pathOf(survey)}`);
  assert.equal(thanks.pathname, `/prefix${pathOf(survey, '/thanks')}`);
  assert.match(await server.read(pathOf(survey, '/thanks')), /Ta!/);
});

test('one page sent twice is one answer; changed content or a new page is another', async () => {
  const admin = await server.signUp();
  const survey = await addForm(admin);
  const [first, next] = await together(2, async () =>
    requestIdIn(await server.read(pathOf(survey))),
  );
  const count = async () => (await admin.all('/responses')).length;
  await together(3, () => answerForm(server, survey, { score: 9, requestId: first }));
  // A kiosk adds the time only when it tries again.
  await answerForm(server, survey, {
    score: 9,
    requestId: first,
    answeredAt: '2026-03-10T11:59:00Z',
  });
  assert.equal(await count(), 1);
  await answerForm(server, survey, { score: 9, comment: 'And another thing', requestId: first });
  await answerForm(server, survey, { score: 9, requestId: next });
  assert.equal(await count(), 3);
});

test('a mistake gives the page again, in its language, with what was entered', async () => {
  const admin = await server.signUp();
  const sites = [await addSite(admin, 'Bar'), await addSite(admin, 'Spa')];
  const siteIds = sites.map(({ id }) => id);
  const survey = await addForm(admin, { siteIds, form: { language: 'es', reasons: ['Ruido'] } });
  const entered = { score: 4, comment: '</textarea><b>', reasons: 'Ruido', siteId: siteIds[1] };
  const refused = async (change) =>
    expectStatus(await postForm(server, survey, { ...entered, ...change }), 422);

  for (const score of [[], '', 11, 6.5, [1, 2]]) {
    const page = await refused({ score });
    assert.match(page, /role="alert">Elija una puntuación/);
    assert.match(page, /selected>Spa<.*"Ruido" checked.*>&lt;\/textarea&gt;&lt;b&gt;</s);
  }
  assert.match(await refused({ comment: 'x'.repeat(2001) }), /"4" checked.*x{2001}.*Acorte/s);
  assert.match(await refused({ siteId: 'unchosen' }), /role="alert">Elija una ubicación/);
  assert.match(await refused({ reasons: 'Withdrawn' }), /El formulario ha cambiado/);
  assert.match(await refused({ answeredAt: '2020-01-01T00:00:00Z' }), /La fecha y la hora/);
  assert.deepEqual(await admin.all('/responses'), []);
});

test('a form that is off, archived, replaced or deleted is a polite page, also to a post', async () => {
  const admin = await server.signUp();
  await expectClosed(await addSurvey(admin));
  await expectClosed({ formCode: 'unknown' });

  const archived = await addForm(admin, { form: { language: 'de' } });
  await admin.change(`/surveys/${archived.id}`, { archived: true });
  await expectClosed(archived, {}, /nimmt keine Antworten an/);

  const survey = await addForm(admin);
  await expectClosed({ formCode: survey.intakeKey });
  expectStatus(await server.intake({ intakeKey: survey.formCode, score: 9 }), 422);
  await admin.post(`/surveys/${survey.id}/rotate-key`);
  await answerForm(server, survey, { score: 9 });
  const replaced = expectStatus(await admin.post(`/surveys/${survey.id}/rotate-form`), 200);
  await expectClosed(survey);
  await answerForm(server, replaced, { score: 9 });

  expectStatus(await admin.delete('/organisation', { password: admin.password }), 204);
  await expectClosed(replaced);
});

test('so is a site that is archived, unknown, unlisted or another organisation’s', async () => {
  const admin = await server.signUp();
  const [closed, unlisted] = [await addSite(admin, 'Closed'), await addSite(admin, 'Unlisted')];
  const listing = await addForm(admin, { siteIds: [closed.id] });
  await admin.change(`/sites/${closed.id}`, { archived: true });
  for (const site of [closed.id, unlisted.id, 's_unknown']) await expectClosed(listing, { site });
  await expectClosed(await addForm(admin), { site: (await addSite(await server.signUp())).id });
});

test('a link that leads nowhere is answered in the browser’s language', async () => {
  const headers = { 'accept-language': 'cy,fr-CA;q=0.8,en;q=0.5' };
  for (const path of ['/f/unknown', '/f/unknown/page', '/f/a%00b', '/f/']) {
    assert.match(expectStatus(await server.get(path, {}, { headers }), 404), /Ce formulaire/);
  }
});

test('the page offers the listed sites, assumes an only one, and names no others', async () => {
  const admin = await server.signUp();
  const [ten, two] = [await addSite(admin, 'Floor 10'), await addSite(admin, 'Floor 2')];
  const pageOf = async (siteIds, query) =>
    server.read(pathOf(await addForm(admin, { siteIds }), query));
  const atTwo = new RegExp(`type="hidden" name="siteId" value="${two.id}"`);
  assert.match(await pageOf([ten.id, two.id]), /<select.*Floor 2.*Floor 10/s);
  assert.match(await pageOf([two.id]), atTwo);
  assert.match(await pageOf([], `?site=${two.id}`), atTwo);
  assert.doesNotMatch(await pageOf([], '?q=floor'), /Floor/);
  assert.ok((await pageOf([ten.id, two.id], '?kiosk=1')).includes(`"?site=${two.id}&amp;kiosk=1"`));
});

test('odd input gets a page, and never a failure of the server', async () => {
  const survey = await addForm(await server.signUp());
  const replies = [];
  for (const odd of ['%00', '%ff', 'a&$&=b', '__proto__', 'x'.repeat(5000)]) {
    for (const name of ['site', 'kiosk', 'q', 'all', 'cursor']) {
      for (const page of ['', '/poster']) {
        replies.push(
          await server.get(pathOf(survey, `${page}?${name}=${odd.replace('$&', name)}`)),
        );
      }
    }
  }
  for (const odd of [null, 7, '\0', ['\0', {}], { toString: 1 }]) {
    replies.push(await server.post(pathOf(survey), odd));
    for (const name of ['score', 'comment', 'siteId', 'requestId', 'answeredAt', 'reasons']) {
      replies.push(await server.post(pathOf(survey), { score: 9, [name]: odd }));
    }
  }
  replies.push(await server.request('POST', pathOf(survey), { raw: '{' }));
  for (const { status, body } of replies.filter(({ status }) => status !== 303)) {
    assert.ok(status < 500 && body.startsWith('<!doctype html>'), `${status} ${body}`);
  }
});

test('one address may post 300 times a minute to each form, and then keeps its text', async (t) => {
  const limited = await startTestServer(t, { env: { RATE_LIMITS: 'on' } });
  const admin = await limited.signUp();
  const [busy, other] = [await addForm(admin), await addForm(admin)];
  await together(300, () => answerForm(limited, busy, { score: 9 }));
  const reply = await postForm(limited, busy, { score: 9, comment: 'Still here' });
  assert.match(expectStatus(reply, 429), /Wait a minute.*Still here/s);
  assert.ok(reply.headers['retry-after'] > 0);
  await answerForm(limited, other, { score: 9 });
});
