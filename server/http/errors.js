import { conflict, malformed, Problem, unavailable } from '../problems.js';

const FASTIFY_PROBLEMS = {
  FST_ERR_CTP_BODY_TOO_LARGE: () => new Problem(413, 'The request is larger than 256 KB'),
  FST_ERR_CTP_INVALID_MEDIA_TYPE: () =>
    new Problem(415, 'Send the body as JSON, with Content-Type: application/json'),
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
    return { error: new Problem(422, Object.values(fields).join('. '), { fields }) };
  };

function toProblem(error, database) {
  if (error instanceof Problem) return error;
  if (error.code in FASTIFY_PROBLEMS) return FASTIFY_PROBLEMS[error.code]();
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Problem(error.statusCode, error.message);
  }
  if (database.isUnavailable(error)) return unavailable();
  if (database.isMissingParent(error)) return conflict('Something this needs was just removed');
  return new Problem(500, 'Something went wrong on the server');
}

export const errorHandler =
  ({ database }) =>
  (error, request, reply) => {
    const problem = toProblem(error, database);
    const { status, message, fields, retryAfter } = problem;
    // The route's pattern is logged, not the address, which can hold what someone searched for.
    if (status >= 500 && problem !== error) {
      request.log.error({ err: error, route: request.routeOptions.url }, message);
    }
    if (retryAfter) reply.header('retry-after', retryAfter);
    return reply.code(status).send({ message, fields });
  };
