import { setImmediate as nextTurn } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { Problem } from '../problems.js';
import { unknownKey } from './admission.js';
import { storeResponses } from './store.js';

const MAX_BATCH = 200;
const BURST = 8;

/** A transaction costs much the same for few records as for many, so in a burst it waits for more. */
async function whileGrowing(inputs) {
  for (let seen = -1; inputs.length > seen; await nextTurn()) seen = inputs.length;
}

/** Records that arrive while their organisation is being written to share its next transaction. */
export function createIntake(database) {
  const openBatches = new Map();
  const inBurst = new Set();
  // A key never moves between organisations. Whether it still works is checked when storing.
  const organisationOfKey = new LRUCache({
    max: 10_000,
    fetchMethod: async (key) => (await database.lookups.surveyByIntakeKey(key))?.orgId,
    ignoreFetchAbort: true,
  });

  function openBatch(orgId) {
    const batch = { inputs: [] };
    const close = () => openBatches.get(orgId) === batch && openBatches.delete(orgId);
    openBatches.set(orgId, batch);
    const store = (tx) => {
      close();
      if (batch.inputs.length >= BURST) inBurst.add(orgId);
      else inBurst.delete(orgId);
      return storeResponses(tx, batch.inputs);
    };
    const write = () => database.write(orgId, store);
    const written = inBurst.has(orgId) ? whileGrowing(batch.inputs).then(write) : write();
    batch.outcomes = written.finally(close);
    return batch;
  }

  async function outcomeOf(orgId, input) {
    const open = openBatches.get(orgId);
    const batch = open?.inputs.length < MAX_BATCH ? open : openBatch(orgId);
    const index = batch.inputs.push(input) - 1;
    try {
      return (await batch.outcomes)[index];
    } catch (error) {
      if (error.code === 'organisation_deleted') throw unknownKey();
      // After a lost connection the batch may have been stored, so it is not tried again.
      if (batch.inputs.length === 1 || database.isUnavailable(error)) throw error;
      const [alone] = await database.write(orgId, (tx) => storeResponses(tx, [input]));
      return alone;
    }
  }

  return {
    async organisationOf(intakeKey) {
      const orgId = await organisationOfKey.fetch(intakeKey);
      if (!orgId) throw unknownKey();
      return orgId;
    },

    /** Resolves to `{ id, repeated }` once the response, its alerts and tickets are on disk. */
    async submit(orgId, input) {
      const outcome = await outcomeOf(orgId, input);
      if (outcome instanceof Problem) throw outcome;
      return outcome;
    },
  };
}
