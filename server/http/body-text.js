import { isUtf8 } from 'node:buffer';
import { brotliDecompressSync, unzipSync } from 'node:zlib';
import { malformed, Problem } from '../problems.js';

export const BODY_LIMIT = 256 * 1024;

export const tooLarge = () => new Problem('too_large', 'The request is larger than 256 KB');

const EXPANDERS = new Map([
  ['gzip', unzipSync],
  ['deflate', unzipSync],
  ['br', brotliDecompressSync],
]);

// These spell other letters with ASCII's bytes, so they can pass for UTF-8.
const MISTAKABLE_CHARSET = /;\s*charset="?((?:utf-?(?:7|16|32)|ucs|iso-2022|hz)[\w-]*)/i;

const decoder = new TextDecoder();

/** Undoes a Content-Encoding. Clients also put charsets in that header, which change nothing. */
export function expand(bytes, encoding = '') {
  const expander = EXPANDERS.get(encoding.toLowerCase());
  if (!expander || bytes.length === 0) return bytes;
  try {
    return expander(bytes, { maxOutputLength: BODY_LIMIT });
  } catch (error) {
    if (error.code === 'ERR_BUFFER_TOO_LARGE') throw tooLarge();
    throw malformed(`The body is not valid ${encoding}, which its Content-Encoding names`);
  }
}

/** `refusal` is what to say if the bytes, of this Content-Type, are not UTF-8. */
export function textOf(bytes, type, refusal) {
  const charset = MISTAKABLE_CHARSET.exec(type)?.[1];
  if (charset) throw malformed(`Text must be encoded as UTF-8, not ${charset}`);
  if (!isUtf8(bytes)) throw malformed(refusal);
  return decoder.decode(bytes);
}

export const COMPRESSION_HINT =
  'If it is compressed, use gzip, deflate or br, and name that in Content-Encoding';

export const bodyText = (bytes, type) =>
  textOf(bytes, type, `The body must be encoded as UTF-8. ${COMPRESSION_HINT}`);
