import { malformed, Problem, serverFault, STATUS_OF, unavailable } from '../problems.js';
import { tooLarge } from './body-text.js';

const FASTIFY_PROBLEMS = {
  FST_ERR_CTP_BODY_TOO_LARGE: tooLarge,
  FST_ERR_CTP_INVALID_MEDIA_TYPE: () =>
    new Problem('unsupported_type', 'Send the body as JSON, with Content-Type: application/json'),
  FST_ERR_BAD_URL: () => malformed('The address is malformed'),
};

/** Validates with a zod schema, reporting the first fault of each field. */
export const validateWith =
  ({ schema }) =>
  (input) => {
    const { data, error } = schema.safeParse(input);
    if (!error) return { value: data };
    const fields = {};
    for (const { path, message } of error.issues) fields[path[0] ?? 'body'] ??= message;
    return { error: new Problem('invalid', Object.values(fields).join('. '), { fields }) };
  };

function toProblem(error, database) {
  if (error instanceof Problem) return error;
  if (error.code in FASTIFY_PROBLEMS) return FASTIFY_PROBLEMS[error.code]();
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const code = Object.keys(STATUS_OF).find((one) => STATUS_OF[one] === error.statusCode);
    return new Problem(code ?? 'malformed', error.message);
  }
  if (database.isUnavailable(error)) return unavailable();
  if (database.isMissingParent(error)) {
    return new Problem('record_removed', 'Something this needs was just removed');
  }
  return serverFault();
}

export const errorHandler =
  ({ database }) =>
  (error, request, reply) => {
    const problem = toProblem(error, database);
    const { status, code, message, fields, problems, retryAfter } = problem;
    // The route's pattern is logged, not the address, which can hold what someone searched for.
    if (status >= 500 && problem !== error) {
      request.log.error({ err: error, route: request.routeOptions.url }, message);
    }
    if (retryAfter) reply.header('retry-after', retryAfter);
    return reply.code(status).send({ code, message, fields, problems });
  };
