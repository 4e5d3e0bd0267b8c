/** A refusal that the caller can act on. Its message is shown to people as it is. */
export class Problem extends Error {
  constructor(status, message, { fields, retryAfter } = {}) {
    super(message);
    Object.assign(this, { status, fields, retryAfter });
  }
}

export const malformed = (message) => new Problem(400, message);
export const notSignedIn = () => new Problem(401, 'Sign in to continue');
export const wrongCredentials = () => new Problem(401, 'Wrong email or password');
export const forbidden = (message = 'Your role does not allow this') => new Problem(403, message);
export const notFound = (what) => new Problem(404, `${what} not found`);
export const conflict = (message, fields) => new Problem(409, message, { fields });
export const invalid = (field, message) =>
  new Problem(422, message, { fields: { [field]: message } });
export const unknownId = (field, what) => invalid(field, `${what} not found`);
export const tooManyRequests = (message, retryAfter) => new Problem(429, message, { retryAfter });
export const unavailable = () =>
  new Problem(503, 'The database is unavailable or full. Try again shortly.', { retryAfter: 5 });

/** Stops a command with one line for the operator. */
export class OperatorError extends Error {}
