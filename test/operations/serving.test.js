import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { webRoot } from '../browser/support/app.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { startTestServer } from '../support/server.js';
import { assertServesWebApp } from './support/web-app.js';

const server = await startTestServer({ after }, { webRoot });

test('the web app is served whole, and compressed for browsers that accept it', () =>
  assertServesWebApp(server));

test('/ leads to the app, and only addresses under /app fall back to its page', async () => {
  for (const route of ['/', '/app']) {
    assert.equal((await fetch(server.url + route)).url, `${server.url}/app/`);
  }
  const page = expectStatus(await server.get('/app/'), 200);
  assert.equal(expectStatus(await server.get('/app/ticket/abc'), 200), page);
  expectRefusal(await server.get('/nowhere'), 404);
});

test('browsers check the page each time, so an upgrade reaches them', async () => {
  for (const route of ['/app/', '/app/ticket/abc']) {
    assert.match((await server.get(route)).headers['cache-control'], /no-cache|max-age=0/);
  }
});

test('replies carry security headers that still let the app load over plain HTTP', async () => {
  for (const route of ['/app/', '/app/ticket/abc', '/health', '/me']) {
    const { headers } = await server.get(route);
    assert.equal(headers['x-content-type-options'], 'nosniff');
    assert.equal(headers['referrer-policy'], 'no-referrer');
    const policy = headers['content-security-policy'];
    assert.match(policy, /script-src 'self'(;|$)/);
    assert.match(policy, /frame-ancestors '(self|none)'/);
    assert.doesNotMatch(policy, /upgrade-insecure-requests/);
  }
});

test('the OpenAPI description covers every route, with its fields and who may call it', async () => {
  const { openapi, paths } = await server.read('/openapi.json');
  assert.match(openapi, /^3\./);
  const described = server.app.routeTable.filter(
    ({ method, schema }) => !schema?.hide && method !== 'HEAD' && method !== 'OPTIONS',
  );
  assert.ok(described.length > 40);
  for (const { method, url } of described) {
    assert.ok(paths[url.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()], `${method} ${url}`);
  }
  const { schema } = paths['/intake'].post.requestBody.content['application/json'];
  assert.deepEqual(schema.required, ['intakeKey', 'score']);
  assert.deepEqual(paths['/intake'].post.security, []);
  assert.ok(paths['/responses'].get.parameters.some(({ name }) => name === 'minScore'));
});
