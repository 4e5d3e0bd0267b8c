import { SURVEY_KINDS } from '@domain/kpi';

/** One word to a POSIX shell, whatever it holds. */
const quoted = (text) => `'${text.replaceAll("'", "'\\''")}'`;

/** A command that posts one answer. It has no requestId, or every run after the first would be a repeat. */
export function intakeRequest({ serverUrl, survey, siteId }) {
  const body = {
    intakeKey: survey.intakeKey,
    siteId,
    score: SURVEY_KINDS[survey.kind].maxScore,
    comment: 'Test answer',
  };
  return [
    `curl ${quoted(`${serverUrl}/intake`)}`,
    `-H ${quoted('Content-Type: application/json')}`,
    `-d ${quoted(JSON.stringify(body, null, 2))}`,
  ].join(' \\\n  ');
}
