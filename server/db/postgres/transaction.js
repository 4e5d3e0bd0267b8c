/** Gives each transaction's handle the means to send a change without waiting for its answer. */
const senders = new WeakMap();

export const sendInTransaction = (trx, query) => senders.get(trx)(query.compile());

/**
 * Kysely's own transactions wait for each answer before they send the next statement. These share
 * a pipelined connection, so PostgreSQL works on one statement while we prepare the next.
 */
export const pipelinedTransactions = (pool, kyselyOn) =>
  async function transaction(work) {
    const client = await pool.connect();
    let failure, isBroken;

    function query(text, values = []) {
      const answer = client.query(text, values);
      // The first failure is the cause. Later statements only report an aborted transaction.
      answer.catch((error) => (failure ??= error));
      return answer;
    }
    const trx = kyselyOn({ connect: async () => ({ query, release() {} }) });
    senders.set(trx, ({ sql, parameters }) => void query(sql, [...parameters]));

    try {
      await query('begin');
      const result = await work(trx);
      await query('commit'); // After a failure, this rolls back.
      if (failure) throw failure;
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (isBroken = true));
      throw failure ?? error;
    } finally {
      client.release(isBroken);
    }
  };
