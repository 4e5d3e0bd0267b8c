import { isUtf8 } from 'node:buffer';
import { unescapeBuffer } from 'node:querystring';
import { malformed } from '../problems.js';

const decoder = new TextDecoder();

function textOf(bytes) {
  if (!isUtf8(bytes)) throw malformed('The body must be encoded as UTF-8');
  return decoder.decode(bytes);
}

/** An empty body counts as none, as clients send their usual Content-Type without one. */
async function parseJson(_request, bytes) {
  const text = textOf(bytes);
  try {
    return text === '' ? undefined : JSON.parse(text);
  } catch (error) {
    throw malformed(`The body is not valid JSON: ${error.message}`);
  }
}

/** `answers[q1]=No` nests, and a name that is repeated gives a list. Files are left out. */
function fromFormFields(entries) {
  const fields = new Map();
  const answers = new Map();
  for (const [name, value] of entries) {
    if (typeof value !== 'string') continue;
    const question = /^answers\[(.*?)\](?:\[\])?$/s.exec(name)?.[1];
    const [group, key] = question === undefined ? [fields, name] : [answers, question];
    if (!group.has(key)) group.set(key, []);
    group.get(key).push(value);
  }
  const toObject = (group) =>
    Object.fromEntries([...group].map(([key, all]) => [key, all.length > 1 ? all : all[0]]));
  return { ...toObject(fields), ...(answers.size > 0 && { answers: toObject(answers) }) };
}

async function parseUrlEncoded(_request, bytes) {
  textOf(unescapeBuffer(bytes.toString('latin1')));
  // Typed white space arrives encoded, so any at the end came from the file that was posted.
  return fromFormFields(new URLSearchParams(textOf(bytes).trimEnd()));
}

async function parseMultipart({ headers }, bytes) {
  const message = new Response(bytes, { headers: { 'content-type': headers['content-type'] } });
  const form = await message.formData().catch(() => {
    throw malformed('The body is not a valid form');
  });
  return fromFormFields(form);
}

function accept(app, parsers) {
  app.removeAllContentTypeParsers();
  for (const [type, parse] of Object.entries(parsers)) {
    app.addContentTypeParser(type, { parseAs: 'buffer' }, parse);
  }
}

// Browsers label JSON as text/plain when a script gives no type.
const JSON_PARSERS = { 'application/json': parseJson, 'text/plain': parseJson };

export const acceptJson = (app) => accept(app, JSON_PARSERS);

export const acceptJsonAndForms = (app) =>
  accept(app, {
    ...JSON_PARSERS,
    'application/x-www-form-urlencoded': parseUrlEncoded,
    'multipart/form-data': parseMultipart,
  });
