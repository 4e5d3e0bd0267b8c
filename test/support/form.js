import { addSurvey } from './fixtures.js';
import { expectStatus } from './http.js';

/** A survey with its form on. */
export const addForm = (admin, details = {}) =>
  addSurvey(admin, { ...details, form: { enabled: true, ...details.form } });

export const pathOf = ({ formCode }, rest = '') => `/f/${formCode}${rest}`;

/** Posts as the page does. A field with a list is repeated. */
export function postForm(server, survey, fields, query) {
  const pairs = Object.entries(fields).flatMap(([name, value]) =>
    [value].flat().map((one) => [name, one]),
  );
  return server.request('POST', pathOf(survey, query), {
    raw: String(new URLSearchParams(pairs)),
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
  });
}

export const answerForm = async (...post) => expectStatus(await postForm(...post), 303, 'The form');
