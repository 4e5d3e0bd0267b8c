import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { brotliCompressSync, deflateSync, gzipSync } from 'node:zlib';
import { addSurvey } from '../support/fixtures.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after });
const admin = await server.signUp();
const { intakeKey, id: surveyId } = await addSurvey(admin);

const post = ([type, raw], headers) =>
  server.intake(undefined, { raw, headers: { 'content-type': type, ...headers } });
const stored = async (...request) =>
  admin.read(`/responses/${expectStatus(await post(...request), 201).id}`);

const json = (fields) => ['application/json', JSON.stringify({ intakeKey, score: 9, ...fields })];

const urlEncoded = (pairs) => [
  'application/x-www-form-urlencoded',
  String(new URLSearchParams([['intakeKey', intakeKey], ...pairs])),
];

/** Each part is what follows `name=` in its header, and its content: both as text or bytes. */
function rawMultipart(parts) {
  const start = '--edge\r\nContent-Disposition: form-data; name=';
  const pieces = [['"intakeKey"', intakeKey], ...parts].flatMap(([name, content]) => [
    ...[start, name, '\r\n\r\n'],
    ...[content, '\r\n'],
  ]);
  const body = Buffer.concat([...pieces, '--edge--\r\n'].map((piece) => Buffer.from(piece)));
  return ['multipart/form-data; boundary="edge"', body];
}

const multipart = (pairs) => rawMultipart(pairs.map(([name, value]) => [`"${name}"`, value]));
const pairsOf = (query) => [...new URLSearchParams(query)];
const NINE = ['score', '9'];

for (const [kind, form] of Object.entries({ urlEncoded, multipart })) {
  test(`${kind}: Question order: questions keep the form’s order, numbered or not`, async () => {
    const query = 'score=9&answers[Room]=a&answers[10]=b&answers[2]=c&answers[10]=d';
    const { questions, answers } = await stored(form(pairsOf(query)));
    assert.deepEqual(questions, ['Room', '10', '2']);
    assert.deepEqual(answers, { Room: 'a', 10: 'b, d', 2: 'c' });
  });

  test(`${kind}: a blank or equal twin of a field is passed over`, async () => {
    for (const scores of ['score=&score=9', 'score=9&score=', 'score=9&score=9']) {
      const query = `${scores}&comment=&comment=Cold&answers[a][]=&answers[a][]=Spa&answers[b]=`;
      const { score, comment, answers } = await stored(form(pairsOf(query)));
      assert.deepEqual([score, comment, answers], [9, 'Cold', { a: 'Spa', b: '' }]);
    }
    expectRefusal(await post(form(pairsOf('score=&score='))), 422, /score is required/);
    expectRefusal(await post(form(pairsOf('score=0&score=9'))), 422, /score must be one value/);
  });

  test(`${kind}: numbered choices are one answer, and a grid’s rows one each`, async () => {
    const query = 'answers[q][0]=Pool&answers[q][1]=Spa&answers[Rate][Bed]=4&answers[Age [1]]=30';
    assert.deepEqual((await stored(form([NINE, ...pairsOf(query)]))).answers, {
      q: 'Pool, Spa',
      'Rate: Bed': '4',
      'Age [1]': '30',
    });
  });
}

test('an empty list is no answers, and a filled one is refused', async () => {
  assert.deepEqual((await stored(json({ answers: [] }))).answers, {});
  expectRefusal(await post(json({ answers: [['Pool', 'Spa']] })), 422, /each question/);
});

test('answers hold 16,000 characters, questions included', async () => {
  const answers = { story: '😀'.repeat(15_988), all: ['a', 'b'] };
  assert.equal((await stored(json({ answers }))).answers.story, answers.story);
  const long = [NINE, [`answers[${'q'.repeat(6000)}]`, 'x'.repeat(10_001)]];
  for (const body of [
    json({ answers: { ...answers, x: '' } }),
    urlEncoded(long),
    multipart(long),
  ]) {
    assert.match(expectRefusal(await post(body), 422).fields.answers, /16,000 characters/);
  }
});

test('a browser’s multipart form keeps its text and leaves out its files', async () => {
  const question = 'Was it "good"; 100% 满意?';
  const form = new FormData();
  const fields = { intakeKey, score: 9, comment: 'Café \ufffd', [`answers[${question}]`]: '是' };
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('answers[photo]', new Blob([Buffer.from([0xff, 0xd8])]), 'photo.jpg');
  const message = new Response(form);
  const body = [message.headers.get('content-type'), Buffer.from(await message.arrayBuffer())];
  const { comment, answers } = await stored(body);
  assert.deepEqual([comment, answers], [fields.comment, { [question]: '是' }]);
  const noFileChosen = ['"answers[photo]"; filename=""', ''];
  assert.deepEqual((await stored(rawMultipart([NINE, noFileChosen]))).answers, {});
});

test('multipart names may be unquoted or encoded, as .NET sends them', async () => {
  const encoded = `"=?utf-8?B?${Buffer.from('answers[Café]').toString('base64')}?="`;
  const parts = [NINE, ['answers[q1]', 'No'], [encoded, 'Oui']];
  const { score, answers } = await stored(rawMultipart(parts));
  assert.deepEqual([score, answers], [9, { q1: 'No', Café: 'Oui' }]);
});

test('multipart that is not UTF-8 is refused, never stored garbled', async () => {
  const labelled = (charset) => `"comment"\r\nContent-Type: text/plain; charset=${charset}`;
  const score = ['"score"', '9'];
  for (const part of [
    ['"comment"', Buffer.from('Café', 'latin1')],
    [Buffer.from('"answers[Café]"', 'latin1'), 'Yes'],
    [labelled('Shift_JIS'), Buffer.from([0x82, 0xa0])],
    [labelled('utf-16le'), Buffer.from('Холодно', 'utf16le')],
    [labelled('ISO-2022-JP'), '\x1b$B$"\x1b(B'],
  ]) {
    expectRefusal(await post(rawMultipart([score, part])), 400, /must be encoded as UTF-8/);
  }
  const ascii = [labelled('ISO-8859-1'), 'Cold'];
  assert.equal((await stored(rawMultipart([score, ascii]))).comment, 'Cold');
});

test('a part’s transfer encoding is undone or named', async () => {
  const encodedAs = (encoding, content) =>
    rawMultipart([NINE, [`comment\r\nContent-Transfer-Encoding: ${encoding}`, content]]);
  assert.equal((await stored(encodedAs('base64', 'Q2Fmw6k='))).comment, 'Café');
  expectRefusal(await post(encodedAs('quoted-printable', 'Caf=C3=A9')), 400, /quoted-printable/);
});

test('a compressed body is read, within the same 256 KB', async () => {
  const pairs = [NINE, ['comment', 'Café']];
  const compressors = { gzip: gzipSync, deflate: deflateSync, br: brotliCompressSync };
  for (const [type, raw] of [json({ comment: 'Café' }), urlEncoded(pairs), multipart(pairs)]) {
    for (const [encoding, compress] of Object.entries(compressors)) {
      const headers = { 'content-encoding': encoding };
      assert.equal((await stored([type, compress(raw)], headers)).comment, 'Café');
      expectRefusal(await post([type, compress(' '.repeat(300_000))], headers), 413);
      const cutShort = compress(raw).subarray(0, 20);
      expectRefusal(await post([type, cutShort], headers), 400, new RegExp(`valid ${encoding}`));
    }
    expectRefusal(await post([type, gzipSync(raw)]), 400, /compressed.*Content-Encoding/);
    assert.equal((await stored([type, raw], { 'content-encoding': 'UTF-8' })).comment, 'Café');
  }
});

test('a requestId that 0.1.0 stored matches the same content, and no other', async () => {
  const query =
    'score=9&comment=A%0D%0AB&siteId=&answers[Room]=A%0D%0AB&answers[2][]=a&answers[2][]=b';
  const answers = { z: [1, ''], 7: true, skipped: null };
  // The fingerprints are those that 0.1.0 wrote for these bodies.
  for (const [fingerprint, bodyWith] of [
    ['hEZi4-a-jZSYPBlkoHhXB3', (requestId) => json({ requestId })],
    ['lIk1QmnPFXCJD5-xw0GluF', (requestId) => json({ requestId, comment: ' Café ', answers })],
    [
      'v912iHDZePJaBmQH1oWYbR',
      (requestId) => urlEncoded(pairsOf(`${query}&requestId=${requestId}`)),
    ],
    [
      'wWLHnRebGuMgClQJayK-9Z',
      (requestId) => multipart([NINE, ['answers[%22q%22]', 'a'], ['requestId', requestId]]),
    ],
  ]) {
    await server.storage.query(
      'insert into requests ("orgId", "requestKey", fingerprint, "recordId") values (?, ?, ?, ?)',
      [admin.organisation.id, `${surveyId}:${fingerprint}`, fingerprint, 'r_earlier'],
    );
    assert.deepEqual(expectStatus(await post(bodyWith(fingerprint)), 200), { id: 'r_earlier' });
    expectRefusal(await post(json({ requestId: fingerprint, score: 1 })), 409);
  }
});

test('a backslash in a multipart question stays', async () => {
  const { questions } = await stored(multipart([NINE, ['answers[Yes\\No]', 'No']]));
  assert.deepEqual(questions, ['Yes\\No']);
});
