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
const [SAMPLE_BYTES, CLEAR_LEAD, WESTERN] = [4096, 1.3, 'windows-1252'];
// What spreadsheets save in. Of all that the detector knows, a rare one often fits a few words best.
const LATIN = 'cp1252 cp1250 cp1254 cp1257 cp1258 macroman';
const ALL = `${LATIN} cp1251 cp1253 cp1255 cp1256 cp874 cp932 cp949 gb18030 big5 euc-jp koi8-r`;
const NAMES = { MacRoman: 'macintosh', CP932: 'Shift_JIS', CP949: 'EUC-KR' };
// It is large, and a file in UTF-8 never needs it.
const detector = () => import('jschardet');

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
  let [sample, unfinished] = ['', ''];
  const isNew = (cell) => /[\x80-\xff]/.test(cell) && !sample.includes(cell);
  for await (const chunk of chunks) {
    const cells = (unfinished + chunk.toString('latin1')).split(/[\t\n\r";]|,(?! )/);
    unfinished = cells.pop().slice(-SAMPLE_BYTES * 8);
    for (const cell of cells) if (isNew(cell)) sample += `${cell} `;
    if (sample.length >= SAMPLE_BYTES) return Buffer.from(sample, 'latin1');
  }
  return Buffer.from(sample + unfinished, 'latin1');
}

async function guessFrom(sample) {
  const words = `${sample}`.split(' ').filter((word) => /\P{ASCII}/u.test(word));
  const strays = words.filter((word) => word.includes('\ufffd'));
  if (strays.length <= words.length / 2) return { name: 'UTF-8' };
  // Other scripts have runs of high bytes. Only katakana, each led by 0x83, may not.
  const fitting = /[\x80-\xff]{2}|\x83/.test(sample.toString('latin1')) ? ALL : LATIN;
  const options = { detectEncodings: fitting.split(' '), minimumThreshold: 0 };
  const all = (await detector()).detectAll(sample, options);
  const textOf = ({ encoding }) => iconv.decode(sample, encoding ?? WESTERN);
  // The detector lifts Western above a Turkish that has won, and gives it the same score.
  if (all[1]?.language === 'tr' && all[1].confidence === all[0].confidence) all.shift();
  const [best] = all;
  if (textOf(best) === textOf({ encoding: WESTERN })) return { name: WESTERN };
  const close = all.filter(({ confidence }) => confidence * CLEAR_LEAD >= best.confidence);
  const name = NAMES[best.encoding] ?? best.encoding.replace(/^(Windows-|cp)/i, 'windows-');
  return { name, isDoubtful: new Set(close.map(textOf)).size > 1 };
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
  const wide = start.includes(0) && /^UTF-(16|32)/i.exec((await detector()).detect(start).encoding);
  if (wide) return { name: given ?? `UTF-${wide[1]}${[0, 0xfe].includes(start[0]) ? 'BE' : 'LE'}` };
  if (await isUtf8(chunks())) return { name: given ?? 'UTF-8' };

  const sample = await tellingCells(chunks());
  const found = given ? { name: given } : await guessFrom(sample);
  return { ...found, example: iconv.decode(sample, found.name) };
}
