import { Kysely } from 'kysely';

/** Gives each transaction's handle the means to send a change without waiting for its answer. */
const senders = new WeakMap();

export const sendInTransaction = (trx, query) => senders.get(trx)(query.compile());

/**
 * Kysely's own transactions wait for each answer before they send the next statement. These share
 * a pipelined connection, so PostgreSQL works on one statement while we prepare the next.
 */
export const pipelinedTransactions = (pool, Dialect) =>
  async function transaction(work) {
    const client = await pool.connect();
    const answers = [];
    let failure, isBroken;

    // The first failure is the cause. Later statements only report an aborted transaction.
    function query(text, values = []) {
      const answer = client.query(text, values);
      answers.push(answer.catch((error) => (failure ??= error)));
      return answer;
    }
    const connect = async () => ({ query, release() {} });
    const trx = new Kysely({ dialect: new Dialect({ pool: { connect } }) });
    senders.set(trx, ({ sql, parameters }) => void query(sql, [...parameters]));

    try {
      await query('begin');
      const result = await work(trx);
      await Promise.all(answers);
      if (failure) throw failure;
      await query('commit');
      return result;
    } catch (error) {
      await query('rollback').catch(() => (isBroken = true));
      throw failure ?? error;
    } finally {
      client.release(isBroken);
    }
  };
