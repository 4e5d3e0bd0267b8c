import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { accountRoutes } from './accounts/routes.js';
import { alertRoutes } from './alerts/routes.js';
import { integrationRoutes } from './chat/routes.js';
import { erasingRoutes } from './erasing/routes.js';
import { fileRoutes, uploadRoutes } from './files/routes.js';
import { formPages } from './form/routes.js';
import { acceptFiles, acceptJson, acceptJsonAndForms } from './http/bodies.js';
import { BODY_LIMIT } from './http/body-text.js';
import { limitBodyTimes, UPLOAD_LIMIT_MS } from './http/deadlines.js';
import { errorHandler, validateWith } from './http/errors.js';
import { healthRoutes } from './http/health.js';
import { addRoutes } from './http/routing.js';
import { SECURITY_HEADERS } from './http/security-headers.js';
import { limitUnsentReplies } from './http/unsent-replies.js';
import { serveWebApp } from './http/web-app.js';
import { releaseAcrossSites } from './intake/held.js';
import { intakeRoutes } from './intake/routes.js';
import { jobRoutes } from './jobs/routes.js';
import { kpiRoutes } from './kpis/routes.js';
import { notFound } from './problems.js';
import { responseRoutes } from './responses/routes.js';
import { ruleRoutes } from './rules/routes.js';
import { regionRoutes, siteRoutes } from './sites/routes.js';
import { surveyRoutes } from './surveys/routes.js';
import { ticketRoutes } from './tickets/routes.js';
import { ticketSummaryRoutes } from './tickets/summary-routes.js';
import { version } from './version.js';

const API_DESCRIPTION = {
  openapi: '3.1.0',
  info: { title: 'Survey Feedback', version },
  components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
};

const withHeaders = (headers) => (_request, reply, done) => {
  reply.headers(headers);
  done();
};

export async function buildApp(services, webRoot) {
  const handleError = errorHandler(services);
  const app = Fastify({
    loggerInstance: services.log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT,
    requestTimeout: UPLOAD_LIMIT_MS,
    trustProxy: services.settings.trustProxy,
    frameworkErrors: handleError,
    routerOptions: { maxParamLength: 20_000 },
  });
  app.decorate('routeTable', []);
  app.decorateRequest('session', null);
  app.setValidatorCompiler(validateWith);
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw notFound('Route');
  });
  acceptJson(app);

  app.addHook('onRequest', withHeaders(SECURITY_HEADERS));
  limitBodyTimes(app);
  limitUnsentReplies(app);
  await app.register(swagger, { openapi: API_DESCRIPTION, transform: jsonSchemaTransform });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
  await serveWebApp(app, webRoot);

  await app.register(async (api) => {
    // One member's data must not stay in a shared browser's or a proxy's cache.
    api.addHook('onRequest', withHeaders({ 'cache-control': 'no-store' }));
    addRoutes(api, services, [
      ...healthRoutes(services),
      ...accountRoutes(services),
      ...regionRoutes,
      ...siteRoutes,
      ...surveyRoutes({ onArchive: releaseAcrossSites }),
      ...responseRoutes,
      ...kpiRoutes,
      ...alertRoutes,
      ...ruleRoutes,
      ...ticketRoutes,
      ...ticketSummaryRoutes,
      ...jobRoutes,
      ...erasingRoutes(services),
      ...fileRoutes(services),
      ...integrationRoutes(services),
    ]);
    await api.register(async (uploads) => {
      acceptFiles(uploads);
      addRoutes(uploads, services, uploadRoutes());
    });
  });

  await app.register(async (forms) => {
    await forms.register(cors, { methods: ['POST'], maxAge: 86_400 });
    acceptJsonAndForms(forms);
    addRoutes(forms, services, intakeRoutes(services));
  });
  await app.register(formPages(services), { prefix: '/f' });
  return app;
}
