import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import Ajv from 'ajv/dist/2020.js';
import { parse } from 'yaml';

// Calls of ours that the published files at hand do not describe.
const UNDESCRIBED = [
  /^POST .*\/(members\/ids|reactions)$/,
  /^DELETE .*\/members\//,
  /^POST .*\/leave$/,
];

const pointer = (...steps) =>
  steps.map((step) => `/${encodeURIComponent(String(step).replaceAll('/', '~1'))}`).join('');

function loadSchemas(folder) {
  const ajv = new Ajv({ strict: false, validateSchema: false, validateFormats: false });
  const operations = [];
  for (const name of readdirSync(folder, { recursive: true })) {
    if (!name.endsWith('.yaml') || name.includes('examples')) continue;
    const id = pathToFileURL(join(folder, name)).href;
    // Ajv loses track of a relative reference's base when one reference leads to another.
    const absolute = (key, value) => (key === '$ref' ? new URL(value, id).href : value);
    const { $schema, ...document } = parse(readFileSync(join(folder, name), 'utf8'), absolute);
    ajv.addSchema(document, id);
    for (const [template, methods] of Object.entries(document.paths ?? {})) {
      const route = template.trim().replace(/\{\w+\}/g, '[^/]*');
      const pattern = new RegExp(`^(/_matrix/client/v3)?${route}$`);
      operations.push({ id, template, methods, pattern });
    }
  }
  const messageSchema = 'matrix/data/event-schemas/schema/m.room.message$m.text.yaml';
  const textMessage = `${pathToFileURL(join(folder, messageSchema))}#/properties/content`;
  return { ajv, operations, textMessage };
}

let schemas;

function checkExchange({ method, path, query, body, status, answer }) {
  const { ajv, operations, textMessage } = schemas;
  const asked = `${method} ${path}`;
  if (UNDESCRIBED.some((pattern) => pattern.test(asked))) return;
  const verb = method.toLowerCase();
  const found = operations.find(({ methods, pattern }) => methods[verb] && pattern.test(path));
  assert.ok(found, `${asked} is not in the platform's API`);
  const operation = found.methods[verb];

  function check(ref, value) {
    const validate = ajv.getSchema(ref);
    assert.ok(validate(value), `${asked}: ${ajv.errorsText(validate.errors)}`);
  }
  const jsonAt = (...steps) =>
    `${found.id}#${pointer('paths', found.template, verb, ...steps, 'content', 'application/json', 'schema')}`;

  // Mattermost's source reads skipFetchThreads here, though its reference lists it for threads only.
  const known = ['skipFetchThreads', ...(operation.parameters ?? []).map(({ name }) => name)];
  for (const name of Object.keys(query))
    assert.ok(known.includes(name), `${asked} takes no ${name}`);
  if (operation.requestBody) check(jsonAt('requestBody'), body);
  if (body?.msgtype) check(textMessage, body);
  if (status < 300) assert.ok(operation.responses[status], `${asked} never answers ${status}`);
  // Synapse gives null for a member with no avatar, which the specification does not allow.
  if (path.endsWith('/joined_members')) return;
  if (operation.responses[status]?.content) check(jsonAt('responses', status), answer);
}

/** Checks recorded traffic against both platforms' OpenAPI files, if SHARED_DIR holds them. */
export function checkAgainstSchemas(exchanges) {
  if (!process.env.SHARED_DIR) return;
  schemas ??= loadSchemas(join(process.env.SHARED_DIR, 'chat/schemas'));
  exchanges.forEach(checkExchange);
}
