import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onCleanup } from '../../support/cleanup.js';

/**
 * A way to the test's PostgreSQL whose connections can go silent, as behind a firewall that has
 * forgotten them: nothing passes, and neither end hears that the other has closed.
 */
export async function startSilentProxy(t, databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: url.port || 5432, noDelay: true };
  const links = [];
  let trigger = null;
  let isCut = false;

  function relay(near) {
    const link = { near, far: connect(target), isSilent: isCut, sent: '' };
    links.push(link);
    near.on('data', (bytes) => {
      link.sent += bytes;
      if (!trigger?.words.test(bytes)) return;
      link.isSilent = true;
      trigger.resolve();
      trigger = null;
    });
    for (const [from, to] of [
      [near, link.far],
      [link.far, near],
    ]) {
      from.on('data', (bytes) => link.isSilent || to.write(bytes));
      for (const event of ['end', 'error']) from.on(event, () => link.isSilent || to.end());
    }
  }

  const server = createServer({ allowHalfOpen: true, noDelay: true }, relay);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onCleanup(t, () => {
    server.close();
    for (const socket of links.flatMap(({ near, far }) => [near, far])) socket.destroy();
  });
  url.host = `127.0.0.1:${server.address().port}`;

  /** Silences the connections that have ever sent these words. */
  function silence(words) {
    for (const link of links) link.isSilent ||= words.test(link.sent);
  }

  return {
    url: url.href,
    silence,
    /** Silences the next connection to send these words, and resolves then. */
    silenceNext: (words) => new Promise((resolve) => (trigger = { words, resolve })),
    /** Silences every connection, and new ones until `mend`. */
    cut() {
      isCut = true;
      silence(/^/);
    },
    mend: () => (isCut = false),
  };
}
