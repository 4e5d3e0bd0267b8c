import { acceptJsonAndForms } from '../http/bodies.js';
import { notFound } from '../problems.js';
import { takeAnswer } from './answer.js';
import { KIOSK_WORKER, PAGE_HEADERS, render } from './pages.js';
import { originOf, postersPage } from './posters.js';
import { firstPage } from './question.js';
import { refusalsAsPages } from './refusals.js';
import { addressOf, pathTo, visitTo } from './visit.js';

const KIOSK_THANKS_SECONDS = 5;
const NOT_IN_API = { schema: { hide: true } };

/** The respondents' pages: a Fastify plugin, to be registered under /f. */
export const formPages = (services) => async (app) => {
  const { database, settings } = services;
  const page = (url, show) =>
    app.get(url, NOT_IN_API, async (request, reply) =>
      show(reply, await visitTo(database, addressOf(request)), request),
    );

  acceptJsonAndForms(app);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(PAGE_HEADERS);
    done();
  });
  app.addHook('onSend', refusalsAsPages(services));
  app.setNotFoundHandler(() => {
    throw notFound('Form');
  });

  page('/:formCode', firstPage);
  app.post('/:formCode', NOT_IN_API, async (request, reply) =>
    takeAnswer(services, addressOf(request), request, reply),
  );
  page('/:formCode/thanks', (reply, visit) => {
    const again = `../../${pathTo(visit.address)}`;
    if (visit.address.kiosk) reply.header('refresh', `${KIOSK_THANKS_SECONDS}; url=${again}`);
    return render(reply, 'thanks', { ...visit, again });
  });
  page('/:formCode/poster', (reply, visit, request) =>
    postersPage(reply, visit, settings.publicUrl ?? originOf(request)),
  );
  app.get('/kiosk-worker.js', NOT_IN_API, (_request, reply) =>
    reply.type('text/javascript').send(KIOSK_WORKER),
  );
};
