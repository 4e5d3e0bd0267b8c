import chardet from 'chardet';
import iconv from 'iconv-lite';
import { invalid } from '../../problems.js';

const SAVE_AS_CSV = 'In your spreadsheet, choose Save As, then CSV UTF-8, and import that file';
/** By their first bytes, in hex. */
const OTHER_FORMATS = {
  '504b0304': `This is a workbook or a zip archive, not a CSV file. ${SAVE_AS_CSV}`,
  d0cf11e0: `This is an Excel workbook, not a CSV file. ${SAVE_AS_CSV}`,
  '255044462d': 'This is a PDF, not a CSV file. Export the responses as CSV, and import that file',
  '1f8b': 'This file is compressed. Unpack it, and import the CSV file inside',
};
const SAMPLE_BYTES = 4096;
const LONG_SAMPLE_BYTES = 300;
const SURE_CONFIDENCE = 30;
const WESTERN = 'windows-1252';
// Detection cannot always tell these pairs apart, and spreadsheets write the second.
const AS_SAVED = {
  'ISO-8859-1': WESTERN,
  'ISO-8859-2': 'windows-1250',
  'ISO-8859-7': 'windows-1253',
};
// Signs that no Western language has, a capital inside a word, or a word of accented letters alone.
const NOT_WESTERN =
  /[^\t-~À-ÖØ-Üß-öø-üœŒ€£°ªº¡¿«»´‘’“”„–—…•\xa0]|[a-z][À-Ü]|(?<![A-Za-zÀ-ü])[À-ü]{2,}(?![A-Za-zÀ-ü])/;

async function isUtf8(chunks) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    for await (const chunk of chunks) decoder.decode(chunk, { stream: true });
    decoder.decode();
    return true;
  } catch (error) {
    if (error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA') return false;
    throw error;
  }
}

/** The cells that are not plain ASCII. Among dates and English headers, any file looks Western. */
async function tellingCells(chunks) {
  let sample = '';
  for await (const chunk of chunks) {
    const cells = chunk.toString('latin1').split(/[\t\n\r",;]/);
    for (const cell of cells) if (/[\x80-\xff]/.test(cell)) sample += `${cell} `;
    if (sample.length >= SAMPLE_BYTES) break;
  }
  return Buffer.from(sample.slice(0, SAMPLE_BYTES), 'latin1');
}

function guessFrom(sample) {
  const [best = { name: WESTERN }] = chardet
    .analyse(sample)
    .filter(({ name, confidence }) => confidence > 0 && iconv.encodingExists(name));
  const name = AS_SAVED[best.name] ?? best.name;
  const western = iconv.decode(sample, WESTERN);
  const isOther = best.confidence >= SURE_CONFIDENCE && iconv.decode(sample, name) !== western;
  if (NOT_WESTERN.test(western)) return { name, isDoubtful: !isOther };
  return isOther ? { name, isDoubtful: sample.length < LONG_SAMPLE_BYTES } : { name: WESTERN };
}

/**
 * Gives `{ name }` for a file in Unicode. No other encoding can be told for certain, so those come
 * with an `example` for a person to check, and with `isDoubtful` if they must.
 */
export async function findEncoding({ chunks }, given) {
  const { value: start } = await chunks().next();
  if (!start) throw invalid('file', 'The file is empty');
  for (const [signature, refusal] of Object.entries(OTHER_FORMATS)) {
    if (start.toString('hex', 0, 8).startsWith(signature)) throw invalid('file', refusal);
  }
  if (given && !iconv.encodingExists(given)) {
    throw invalid('encoding', 'encoding must be a name such as windows-1252 or Shift_JIS');
  }
  const wide = start.includes(0) && chardet.detect(start.subarray(0, SAMPLE_BYTES));
  if (/^UTF-(16|32)/.test(wide)) return { name: given ?? wide };
  if (await isUtf8(chunks())) return { name: given ?? 'UTF-8' };

  const sample = await tellingCells(chunks());
  const found = given ? { name: given } : guessFrom(sample);
  return { ...found, example: iconv.decode(sample, found.name) };
}
