import { existsSync } from 'node:fs';
import { join, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import { notFound } from '../problems.js';

const HASHED_FILE = /[.-][0-9a-f]{32}[.@]/;

/** Serves the web build, if there is one, at /app/. Any screen's address gives the same page. */
export async function serveWebApp(app, root) {
  if (!existsSync(join(root, 'index.html'))) return;
  for (const url of ['/', '/app']) {
    app.get(url, { schema: { hide: true } }, (_request, reply) => reply.redirect('/app/'));
  }
  await app.register(
    async (scope) => {
      await scope.register(fastifyStatic, {
        root,
        preCompressed: true,
        cacheControl: false,
        setHeaders(response, path) {
          const lasting = HASHED_FILE.test(path.split(sep).at(-1));
          response.setHeader('cache-control', lasting ? 'max-age=31536000, immutable' : 'no-cache');
          response.setHeader('vary', 'accept-encoding');
        },
      });
      scope.setNotFoundHandler((request, reply) => {
        const isFile = /^\/app\/(_expo|assets)\//.test(request.url);
        if (request.method !== 'GET' || isFile) throw notFound('File');
        return reply.sendFile('index.html');
      });
    },
    { prefix: '/app' },
  );
}
