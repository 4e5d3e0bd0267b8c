export class ApiError extends Error {
  /** `code` is the server's, or `no_answer` with a `status` of 0 when our server gave none. */
  constructor(status, { code, message, fields = {} }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  get isOutage() {
    return this.status === 0 || this.status === 503;
  }

  /** The server understood and said no, so sending the same thing again cannot help. */
  get isRefusal() {
    return this.status >= 400 && this.status < 500 && ![401, 408, 429].includes(this.status);
  }
}

/** Catches a deletion's "not found", which a second try hears when the first one's reply was lost. */
export function unlessAlreadyGone(error) {
  if (error.code !== 'not_found') throw error;
}
