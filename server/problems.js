/** Every refusal's code, and the status that it belongs to. Programs branch on these codes. */
export const STATUS_OF = {
  malformed: 400,
  not_signed_in: 401,
  wrong_credentials: 401,
  organisation_deleted: 401,
  forbidden: 403,
  signup_closed: 403,
  not_found: 404,
  last_admin: 409,
  email_taken: 409,
  name_taken: 409,
  request_reused: 409,
  record_removed: 409,
  status_move: 409,
  ticket_reopened: 409,
  wording_changed: 409,
  too_many_rules: 409,
  region_in_use: 409,
  ticket_taken: 409,
  stays_anonymous: 409,
  already_imported: 409,
  channel_taken: 409,
  chat_not_set_up: 409,
  chat_not_connected: 409,
  precondition_failed: 412,
  too_large: 413,
  unsupported_type: 415,
  bad_range: 416,
  invalid: 422,
  too_many_requests: 429,
  server_fault: 500,
  chat_failed: 502,
  unavailable: 503,
};

/** A refusal that the caller can act on. Its message is shown to people as it is. */
export class Problem extends Error {
  constructor(code, message, { fields, problems, retryAfter } = {}) {
    super(message);
    Object.assign(this, { code, status: STATUS_OF[code], fields, problems, retryAfter });
  }
}

/** A problem that a form shows beside one field. */
export const fieldProblem = (code, field, message) =>
  new Problem(code, message, { fields: { [field]: message } });

export const malformed = (message) => new Problem('malformed', message);
export const notSignedIn = () => new Problem('not_signed_in', 'Sign in to continue');
export const wrongCredentials = () => new Problem('wrong_credentials', 'Wrong email or password');
export const forbidden = (message = 'Your role does not allow this') =>
  new Problem('forbidden', message);
export const notFound = (what) => new Problem('not_found', `${what} not found`);
export const invalid = (field, message) => fieldProblem('invalid', field, message);
export const unknownId = (field, what) => invalid(field, `${what} not found`);
export const tooManyRequests = (message, retryAfter) =>
  new Problem('too_many_requests', message, { retryAfter });
export const serverFault = () => new Problem('server_fault', 'Something went wrong on the server');
export const unavailable = () =>
  new Problem('unavailable', 'The database is unavailable or full. Try again shortly.', {
    retryAfter: 5,
  });

/** Stops a command with one line for the operator. */
export class OperatorError extends Error {}
