import { malformed, Problem } from '../problems.js';
import { bodyText, expand } from './body-text.js';
import { readMultipart, readUrlEncoded } from './forms.js';

/** An empty body counts as none, as clients send their usual Content-Type without one. */
function readJson(bytes, type) {
  const text = bodyText(bytes, type);
  try {
    return text === '' ? undefined : JSON.parse(text);
  } catch (error) {
    throw malformed(`The body is not valid JSON: ${error.message}`);
  }
}

function accept(app, readers) {
  app.removeAllContentTypeParsers();
  for (const [type, read] of Object.entries(readers)) {
    app.addContentTypeParser(type, { parseAs: 'buffer' }, async ({ headers }, bytes) =>
      read(expand(bytes, headers['content-encoding']), headers['content-type']),
    );
  }
}

// Browsers label JSON as text/plain when a script gives no type.
const JSON_READERS = { 'application/json': readJson, 'text/plain': readJson };

export const acceptJson = (app) => accept(app, JSON_READERS);

export const acceptJsonAndForms = (app) =>
  accept(app, {
    ...JSON_READERS,
    'application/x-www-form-urlencoded': readUrlEncoded,
    'multipart/form-data': readMultipart,
  });

/** Leaves the body unread. Systems give a CSV file all sorts of types, so its content decides. */
export function acceptFiles(app) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', async () => {});
  app.addContentTypeParser(['application/json', 'multipart/form-data'], async () => {
    throw new Problem(
      'unsupported_type',
      'Send the file itself as the body, with Content-Type: text/csv',
    );
  });
}
