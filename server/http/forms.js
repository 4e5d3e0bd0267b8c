import { unescapeBuffer } from 'node:querystring';
import { getMultipartBoundary, parseMultipart } from '@remix-run/multipart-parser';
import { isBlank } from '../../domain/text.js';
import { malformed, Problem } from '../problems.js';
import { COMPRESSION_HINT, bodyText, textOf } from './body-text.js';

const NOT_UTF8 = 'The form must be encoded as UTF-8';

/** The question of `answers[q]`, `answers[q][]` and `answers[q][0]`; `answers[q][row]` is "q: row". */
const questionOf = (name) =>
  /^answers\[(.*?)\](?:\[\d*\])?$/s.exec(name)?.[1].replaceAll('][', ': ');

// Frameworks put a blank hidden field before radio buttons and tick boxes, in case none is chosen.
function chosen(values) {
  const filled = values.filter((value) => !isBlank(value));
  return filled.length > 1 ? filled : (filled[0] ?? values[0]);
}

/** A name with several values gives a list. `answers` is a Map, which keeps the form's order. */
function toRecord(entries) {
  const fields = new Map();
  const answers = new Map();
  for (const [name, value] of entries) {
    const question = questionOf(name);
    const [group, key] = question === undefined ? [fields, name] : [answers, question];
    if (!group.has(key)) group.set(key, []);
    group.get(key).push(value);
  }
  for (const [name, values] of fields) fields.set(name, chosen([...new Set(values)]));
  for (const [question, values] of answers) answers.set(question, chosen(values));
  if (answers.size > 0) fields.set('answers', answers);
  return Object.fromEntries(fields);
}

export function readUrlEncoded(bytes, type) {
  const text = bodyText(bytes, type);
  textOf(unescapeBuffer(bytes.toString('latin1')), type, NOT_UTF8);
  // Typed white space arrives encoded, so any around it all came from the file that was posted.
  return toRecord(new URLSearchParams(text.trim()));
}

// The parser takes a backslash for an escape, though browsers send it as it is.
const WITH_BACKSLASH = /; *name="([^"\\]*\\[^"]+)"/;

/** Browsers escape a name's quotation marks and line breaks, and .NET all of one beyond ASCII. */
const nameOf = ({ name = '', headers }) =>
  (WITH_BACKSLASH.exec(headers['content-disposition'])?.[1] ?? name)
    .replace(/%(22|0D|0A)/gi, decodeURIComponent)
    .replace(/^=\?utf-8\?B\?(.*)\?=$/i, (_word, base64) => Buffer.from(base64, 'base64'));

function valueOf({ bytes, headers }) {
  const encoding = headers['content-transfer-encoding']?.toLowerCase();
  if (encoding === 'quoted-printable') throw malformed(`A form’s fields cannot be ${encoding}`);
  const plain = encoding === 'base64' ? Buffer.from(String(Buffer.from(bytes)), 'base64') : bytes;
  return textOf(plain, headers['content-type'], NOT_UTF8);
}

/** Files are left out. */
export function readMultipart(bytes, type) {
  const boundary = getMultipartBoundary(type);
  if (!boundary) throw malformed('The Content-Type of a multipart form must name its boundary');
  try {
    const parts = [...parseMultipart(bytes, { boundary })];
    const fields = parts.filter((part) => part.filename === undefined);
    return toRecord(fields.map((part) => [nameOf(part), valueOf(part)]));
  } catch (error) {
    if (error instanceof Problem) throw error;
    if (error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA') throw malformed(NOT_UTF8);
    throw malformed(
      `The body is not a multipart form in UTF-8 with CRLF line ends: ${error.message}. ${COMPRESSION_HINT}`,
    );
  }
}
