import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { containsKeywords, fold } from '../../domain/keywords.js';
import { KEYWORD_CASES } from '../support/keyword-cases.js';
import { seeded } from '../support/seeded.js';

for (const [kind, text, query, matches] of KEYWORD_CASES) {
  test(`${kind}: “${query}” ${matches ? 'finds' : 'does not find'} “${text}”`, () => {
    assert.equal(containsKeywords(text, query), matches);
  });
}

test('a blank search matches everything, and a word never matches a missing comment', () => {
  assert.ok(containsKeywords(null, ' \t'));
  assert.equal(containsKeywords(null, 'null'), false);
});

test('every letter of every script is found by its upper and its lower case', () => {
  const missed = [];
  for (let point = 0; point < 0x20000; point++) {
    const letter = String.fromCodePoint(point);
    // The iota under ᾳ counts as an accent, though its capital is a letter of its own.
    if (letter.normalize('NFD').includes('\u0345')) continue;
    const cases = [letter.toLowerCase(), letter.toUpperCase()].filter((other) => other !== letter);
    if (/\p{L}/u.test(letter) && cases.some((other) => fold(other) !== fold(letter)))
      missed.push(letter);
  }
  assert.deepEqual(missed, []);
});

test('any run of whole characters finds the text it was cut from, however it is encoded', () => {
  const piece = fc.string({ unit: fc.constantFrom(...'aZéÑßøΣςΌйЁガｱ厕한😀%_ '), maxLength: 6 });
  const form = fc.constantFrom('NFC', 'NFD');
  fc.assert(
    fc.property(piece, piece, piece, form, form, (head, middle, tail, stored, typed) =>
      containsKeywords((head + middle + tail).normalize(stored), middle.normalize(typed)),
    ),
    seeded(1000),
  );
});
