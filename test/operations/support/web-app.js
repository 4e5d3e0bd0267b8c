import assert from 'node:assert/strict';

/** The page, its scripts and styles, and every font and picture that those name, all arrive. */
export async function assertServesWebApp(server) {
  async function download(route, encoding = 'identity') {
    const reply = await fetch(server.url + route, { headers: { 'accept-encoding': encoding } });
    assert.equal(reply.status, 200, route);
    assert.equal(reply.headers.get('content-encoding') ?? 'identity', encoding, route);
    return { type: reply.headers.get('content-type'), text: await reply.text() };
  }
  const linksIn = ({ text }) => new Set(text.match(/(?<=")\/app\/[^"\s]+\.\w+(?=")/g));

  const linked = linksIn(await download('/app/'));
  for (const route of linked) {
    const file = await download(route);
    assert.doesNotMatch(file.type, /html/, `${route} is missing, so the page came instead`);
    if (!/\.(js|css)$/.test(route)) continue;
    for (const encoding of ['br', 'gzip']) assert.deepEqual(await download(route, encoding), file);
    for (const more of linksIn(file)) linked.add(more);
  }
  assert.ok([...linked].some((route) => route.endsWith('.woff2')));
}
