// Marks on other scripts make different letters (й, ガ), so only Latin and Greek ones go.
const ACCENTED = /([A-Za-z\u00c0-\u02af\u0370-\u03ff])[\u0300-\u036f]+/g;
// Unicode gives these no decomposition, and the last sigma of a word has its own form.
const PLAIN_LETTERS = { ø: 'o', ł: 'l', đ: 'd', ħ: 'h', ŧ: 't', ς: 'σ' };

/** The form in which text is searched and sorted: no letter case, width or accents. */
export const fold = (text) =>
  text
    .normalize('NFKD')
    .replace(ACCENTED, '$1')
    .toLowerCase()
    .toUpperCase() // The round trip turns ß into ss.
    .toLowerCase()
    .replace(/[øłđħŧς]/g, (letter) => PLAIN_LETTERS[letter])
    .normalize('NFC');

export const keywordsOf = (query = '') => [...new Set(fold(query).split(/\s+/).filter(Boolean))];

export function containsKeywords(text, query) {
  const folded = fold(text ?? '');
  return keywordsOf(query).every((word) => folded.includes(word));
}
