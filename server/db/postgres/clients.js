import pg from 'pg';

export const SILENCE_LIMIT_MS = 10_000;
const MAX_PREPARED = 400;

export const isStalePlan = (error) => error.routine === 'RevalidateCachedQuery';

/**
 * Gives up a connection that leaves a statement unanswered. With pg's own `query_timeout` it would
 * go back to the pool, still waiting.
 */
export class WatchedClient extends pg.Client {
  #silence = null;

  constructor(options) {
    super(options);
    for (const event of ['drain', 'end']) this.on(event, () => clearTimeout(this.#silence));
  }

  #giveUp = () => {
    const error = new Error('PostgreSQL did not answer in time');
    this.connection.stream.destroy(Object.assign(error, { code: 'ETIMEDOUT' }));
  };

  query(...request) {
    clearTimeout(this.#silence);
    this.#silence = setTimeout(this.#giveUp, SILENCE_LIMIT_MS).unref();
    return super.query(...request);
  }

  /** Says goodbye without waiting for the reply, which may never come. */
  end(callback) {
    const ended = super.end(callback);
    this.connection.stream.destroySoon();
    return ended;
  }
}

/** Names its statements, so that PostgreSQL parses and plans each only once. */
export class PreparingClient extends WatchedClient {
  #names = new Map();
  #named = 0;

  #nameOf(text) {
    if (!this.#names.has(text) && this.#named < MAX_PREPARED) {
      this.#names.set(text, `s${this.#named++}`);
    }
    return this.#names.get(text);
  }

  async query(text, values = []) {
    const name = values.length > 0 ? this.#nameOf(text) : undefined;
    try {
      return await super.query({ name, text, values });
    } catch (error) {
      if (isStalePlan(error)) this.#names.clear(); // A column has changed its type.
      throw error;
    }
  }
}
