import fc from 'fast-check';
import { SURVEY_KINDS } from '../../domain/kpi.js';
import { addSite, addSurvey, answer } from './fixtures.js';
import { seeded } from './seeded.js';

export const WORDS = [
  'soap',
  'SOAP!',
  'Café',
  'cafe',
  '厕所',
  '厕所没有纸',
  'ﾄｲﾚ',
  'トイレ',
  '100%',
  '1000',
  'a_b',
  'ok',
];

export const phrases = (words, maxLength) =>
  fc
    .array(fc.constantFrom(...words), { minLength: 1, maxLength })
    .map((chosen) => chosen.join(' '));

export const sometimes = (arbitrary) => fc.oneof(fc.constant(undefined), arbitrary);

/**
 * Gives the organisation four surveys and three sites, and a seeded stream of answers to them.
 * `posted` is what was sent, in that order: the plain answer that the server is checked against.
 */
export async function createHistory(server, admin, count) {
  const sites = await Promise.all(['Lobby', 'Pool', 'Spa'].map((name) => addSite(admin, name)));
  const surveys = await Promise.all(
    ['nps', 'nps', 'csat', 'enps'].map((kind) => addSurvey(admin, { kind })),
  );
  const record = fc.constantFrom(...surveys).chain((survey) =>
    fc.record({
      survey: fc.constant(survey),
      score: fc.integer({
        min: SURVEY_KINDS[survey.kind].minScore,
        max: SURVEY_KINDS[survey.kind].maxScore,
      }),
      siteId: fc.constantFrom(null, ...sites.map(({ id }) => id)),
      comment: fc.option(phrases(WORDS, 4), { freq: 3 }),
    }),
  );
  const records = fc.sample(fc.noBias(record), seeded(count));
  const posted = [];
  let next = 0;

  async function postLate(lateByMs) {
    const { survey, score, ...details } = records[next++ % count];
    const answeredAt = new Date(server.clock.now() - lateByMs).toISOString();
    const id = await answer(server, survey, score, { ...details, ...(lateByMs && { answeredAt }) });
    posted.push({ id, surveyId: survey.id, kind: survey.kind, score, answeredAt, ...details });
  }

  return { sites, surveys, posted, postLate, postOne: () => postLate(0) };
}
