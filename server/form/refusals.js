import { languageFor } from '../../domain/languages.js';
import { render } from './pages.js';
import { addressOf, findSurvey } from './visit.js';

const KIOSK_RETRY_SECONDS = 60;

const browserLanguage = (headers) =>
  headers['accept-language']?.split(/\s*[,;]\s*/).find(languageFor) ?? 'en';

async function surveyLanguage(database, request) {
  try {
    return (await findSurvey(database, addressOf({ params: request.params }).formCode))?.form
      .language;
  } catch {
    return undefined; // The page is still owed.
  }
}

/** An onSend hook that turns what the server's error handler answers into a page for respondents. */
export const refusalsAsPages =
  ({ database }) =>
  (request, reply, _payload, done) => {
    const { statusCode } = reply;
    if (statusCode < 400 || !reply.getHeader('content-type').includes('json')) return done();
    if (request.query.kiosk) reply.header('refresh', KIOSK_RETRY_SECONDS);
    const why = statusCode === 404 ? 'closed' : 'failed';
    const page = (language) =>
      render(reply, 'refusal', { why }, language ?? browserLanguage(request.headers));
    if (statusCode >= 500) return done(null, page());
    surveyLanguage(database, request)
      .then(page)
      .then((html) => done(null, html), done);
  };
