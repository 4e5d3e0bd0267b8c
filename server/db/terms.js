// What the search index holds. A term is a hash, salted with the organisation so that each has
// posting lists of its own. The index only proposes rows, so a clash of hashes costs a look.
import { keywordsOf } from '../../domain/keywords.js';

const FIRST_WIDE_CHARACTER = 0x2e80; // Chinese, Japanese and Korean, and emoji.
const MAX_QUERY_TERMS = 12;

/** FNV-1a, kept to 31 bits. */
function hash(seed, text, start = 0, end = text.length) {
  let value = seed;
  for (let at = start; at < end; at += 1) value = Math.imul(value ^ text.charCodeAt(at), 16777619);
  return value & 0x7fffffff;
}

const saltOf = (orgId) => hash(2166136261, orgId);

/** A term for a fact about a row, such as its site. Its spaces keep it apart from any text's. */
export const factTerm = (orgId, ...fact) => hash(saltOf(orgId), ` ${fact.join(' ')}`);

/**
 * The terms of folded text: each run of three characters, or of two in scripts whose words are
 * that short. Any part of the text has only terms that the whole has.
 */
export function textTerms(orgId, text) {
  const salt = saltOf(orgId);
  const terms = new Set();
  for (const word of text.split(/\s/)) {
    for (let start = 0; start < word.length; start += 1) {
      const end = start + (word.charCodeAt(start) < FIRST_WIDE_CHARACTER ? 3 : 2);
      if (end <= word.length) terms.add(hash(salt, word, start, end));
    }
  }
  return [...terms];
}

/** Terms that a text which matches `q` must have. */
export function keywordTerms(orgId, q) {
  const terms = textTerms(orgId, keywordsOf(q).join(' '));
  const count = Math.min(terms.length, MAX_QUERY_TERMS);
  return Array.from({ length: count }, (_, n) => terms[Math.floor((n * terms.length) / count)]);
}
