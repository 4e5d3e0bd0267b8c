// Only the newest responses and the head of the ticket list are scanned. These tests bury what
// they look for deeper than that, where the search index has to propose it.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { containsKeywords, fold } from '../../domain/keywords.js';
import { matchesResponseFilter } from '../../domain/responses.js';
import { listPosition, matchesTicketFilter, PRIORITIES } from '../../domain/tickets.js';
import { keywordTerms, textTerms } from '../../server/db/terms.js';
import { openMany, storeMany, times } from '../support/bulk.js';
import { addSite, addSurvey, idsOf } from '../support/fixtures.js';
import { phrases, sometimes, WORDS } from '../support/history.js';
import { KEYWORD_CASES } from '../support/keyword-cases.js';
import { seeded } from '../support/seeded.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after }, { now: '2026-03-10T12:00:00Z' });

/** Gives them in the feed's order. */
async function store(admin, records) {
  const outcomes = await storeMany(server, admin, records);
  const stored = records.map(
    ({ answeredAt = server.clock.now(), answers = [], ...record }, index) => ({
      ...record,
      id: outcomes[index].id,
      answers: Object.fromEntries(answers),
      answeredAt: new Date(answeredAt).toISOString(),
    }),
  );
  return stored.reverse().sort((a, b) => b.answeredAt.localeCompare(a.answeredAt));
}

test('a text has every term that a search for any part of it needs', () => {
  const text = fc.string({
    unit: fc.oneof(
      fc.constantFrom(' ', '　', ...WORDS),
      fc.string({ unit: 'grapheme', maxLength: 2 }),
    ),
  });
  const property = fc.property(text, fc.nat(20), fc.nat(40), (whole, start, length) => {
    const q = [...whole].slice(start, start + length).join('');
    fc.pre(containsKeywords(whole, q));
    const terms = textTerms('o_1', fold(whole));
    return keywordTerms('o_1', q).every((term) => terms.includes(term));
  });
  fc.assert(property, seeded(2000));
});

test('old comments are found by the keyword rule in every script, in their own organisation', async () => {
  const texts = [...new Set(KEYWORD_CASES.map(([, text]) => text))];
  async function organisation() {
    const admin = await server.signUp();
    const { intakeKey } = await addSurvey(admin);
    const stored = await store(
      admin,
      texts.map((comment) => ({ intakeKey, score: 9, comment })),
    );
    await store(
      admin,
      times(1600, () => ({ intakeKey, score: 9 })),
    );
    return { admin, stored };
  }
  for (const { admin, stored } of [await organisation(), await organisation()]) {
    for (const [, , q] of KEYWORD_CASES) {
      const expected = stored.filter(({ comment }) => containsKeywords(comment, q));
      assert.deepEqual(idsOf(await admin.all('/responses', { q })), idsOf(expected), q);
    }
  }
});

test('keywords mixed with filters page like a plain answer, whether rare or common', async () => {
  const admin = await server.signUp();
  const surveys = [await addSurvey(admin), await addSurvey(admin)];
  const siteIds = idsOf([await addSite(admin, 'Lobby'), await addSite(admin, 'Pool')]);
  const rare = fc.sample(phrases(WORDS, 3), seeded(400));
  // "Common" is in too many for the index to help, and none of the newest has it.
  const stored = await store(
    admin,
    times(4000, (index) => ({
      intakeKey: surveys[index % 2].intakeKey,
      surveyId: surveys[index % 2].id,
      siteId: siteIds[index % 3] ?? null,
      score: index % 11,
      // Ten minutes apart, but every tenth is late, among them some that the index has yet to take.
      answeredAt: server.clock.now() - (index % 10 ? 4000 - index : (index * 37) % 4000) * 600_000,
      answers:
        index % 17 ? [] : [['Why', rare[index / 17] + ' and so on'.repeat(index % 2 ? 60 : 0)]],
      comment: index % 13 === 0 ? rare[index / 13] : index < 1300 ? 'common' : null,
    })),
  );
  const filters = fc.record({
    q: fc.oneof(phrases(WORDS, 2), fc.constant('common')),
    surveyId: sometimes(fc.constantFrom(...idsOf(surveys))),
    siteId: sometimes(fc.constantFrom(...siteIds)),
    minScore: sometimes(fc.nat(10)),
    maxScore: sometimes(fc.nat(10)),
    hasComment: sometimes(fc.boolean()),
    inAnswers: sometimes(fc.boolean()),
    from: sometimes(fc.constantFrom('2026-02-14', '2026-02-20T10:00:00+09:00')),
    to: sometimes(fc.constantFrom('2026-03-08', '2026-03-05T10:00:00Z')),
    limit: fc.constantFrom(20, 200),
  });
  for (const filter of [
    { q: 'common', limit: 200 },
    ...fc.sample(fc.noBias(filters), seeded(60)),
  ]) {
    const expected = stored.filter((response) => matchesResponseFilter(response, filter, 'UTC'));
    const found = await admin.all('/responses', filter);
    assert.deepEqual(idsOf(found), idsOf(expected), JSON.stringify(filter));
  }
});

test('tickets deep in a list are found in list order, by their present title', async () => {
  const admin = await server.signUp();
  const titleOf = (index) => (index % 97 === 0 ? WORDS[index % WORDS.length] : 'Common fault');
  const tickets = await openMany(
    server,
    admin,
    times(6000, (index) => ({ title: titleOf(index), priority: PRIORITIES[index % 4] })),
  );
  for (const [index, changes] of [
    [5999, { title: 'Renamed 厕所' }],
    [97 * 27, { title: 'Renamed soap' }],
    [97 * 12, { priority: 'low' }],
    [97 * 36, { status: 'resolved' }],
  ]) {
    tickets[index] = await admin.change(`/tickets/${tickets[index].id}`, changes);
  }
  tickets.sort((a, b) => listPosition(a) - listPosition(b));

  const searches = [...WORDS, 'renamed', '#5996', '99', 'fault 99', 'nowhere'];
  for (const q of searches) {
    for (const more of [{ limit: 20 }, { priority: 'low' }, { segment: 'resolved' }]) {
      const filter = { q, ...more };
      const expected = tickets.filter((ticket) => matchesTicketFilter(ticket, filter));
      const found = await admin.all('/tickets', filter);
      assert.deepEqual(idsOf(found), idsOf(expected), JSON.stringify(filter));
    }
  }
});

test('every response is found, wherever its batch ended and however far back it lies', async () => {
  const admin = await server.signUp();
  const { intakeKey } = await addSurvey(admin);
  const marked = [];
  for (const size of [255, 1, 1, 254, 2, 600, 167, 256, 1, 255, 900]) {
    const record = (index) => ({
      intakeKey,
      score: 9,
      comment: index === 0 || index === size - 1 ? 'Marked' : null,
    });
    marked.unshift(...(await store(admin, times(size, record))).filter(({ comment }) => comment));
    assert.deepEqual(idsOf(await admin.all('/responses', { q: 'marked' })), idsOf(marked));
  }
});
