// Stored search text and terms come from `fold`, so a change here needs an upgrade job.

// Marks go only where writers leave them out. Elsewhere they make another letter (й, ガ, ؤ).
const OPTIONAL_MARKS = [
  /([A-Za-z\u00c0-\u02af\u0370-\u03ff])[\u0300-\u036f]+/g, // Latin and Greek accents
  /([аеиоуыэюяіє])[\u0300\u0301]/gi, // Cyrillic stress
  /(е)\u0308/gi, // ё
  /(\u0627)[\u0653-\u0655]+/g, // The hamza or madda on an alef
];
const ARABIC_VOWELS = /[\u0610-\u061a\u064b-\u0652\u0656-\u065f\u0670\u06d6-\u06ed\u0640]/g;
const HEBREW_POINTS = /[\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7]/g;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const APOSTROPHES = /[‘’‚‛‹›′`ʻʼʹ׳]/g;
const QUOTATION_MARKS = /[“”„‟«»″〝〞〟「」『』｢｣״]/g;
const HYPHENS = /[\u2010-\u2015\u2212\u2043\u05be]/g;
const PLAIN_ASCII = /^[\n -_a-~]*$/;
const HIRAGANA = /[\u3041-\u3096\u309d]/g;
// Unicode gives these no decomposition, and the last sigma of a word has its own form.
const PLAIN_LETTERS = { ø: 'o', ł: 'l', đ: 'd', ħ: 'h', ŧ: 't', ς: 'σ', '\u0671': '\u0627' };

const toKatakana = (letter) => String.fromCharCode(letter.charCodeAt(0) + 0x60);

function withoutOptionalMarks(text) {
  const unpointed = text.replace(ARABIC_VOWELS, '').replace(HEBREW_POINTS, '');
  return OPTIONAL_MARKS.reduce((plain, marked) => plain.replace(marked, '$1'), unpointed);
}

/** The form in which text is searched and sorted, whichever way it was typed. */
export function fold(text) {
  if (PLAIN_ASCII.test(text)) return text.toLowerCase();
  // Decomposing would turn ´ into a space and an accent, and ″ into two marks.
  const typed = text.replace(INVISIBLE, '').replaceAll('´', "'").replace(QUOTATION_MARKS, '"');
  return withoutOptionalMarks(typed.normalize('NFKD'))
    .toLowerCase()
    .toUpperCase() // The round trip turns ß into ss.
    .toLowerCase()
    .replace(/[øłđħŧς\u0671]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(APOSTROPHES, "'")
    .replace(HYPHENS, '-')
    .replace(HIRAGANA, toKatakana)
    .normalize('NFC');
}

const unquoted = (word) => word.replace(/^["']+|["',、،]+$/g, '') || word;

export const keywordsOf = (query = '') => [
  ...new Set(fold(query).split(/\s+/).filter(Boolean).map(unquoted)),
];

export function containsKeywords(text, query) {
  const folded = fold(text ?? '');
  return keywordsOf(query).every((word) => folded.includes(word));
}
