import { setImmediate as nextTurn } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { Problem } from '../problems.js';
import { answersPerWrite, loadRules } from '../rules/react.js';
import { unknownKey } from './admission.js';
import { storeResponses } from './store.js';

const MAX_BATCH = 200;
const BURST = 8;

/** A transaction costs much the same for few records as for many, so in a burst it waits for more. */
async function whileGrowing(inputs) {
  for (let seen = -1; inputs.length > seen; await nextTurn()) seen = inputs.length;
}

/** A key or code never moves between organisations. Whether it still works is checked when storing. */
function organisationFinder(findSurvey) {
  const known = new LRUCache({
    max: 10_000,
    fetchMethod: async (key) => (await findSurvey(key))?.orgId,
    ignoreFetchAbort: true,
  });
  return async (key) => {
    const orgId = await known.fetch(key);
    if (!orgId) throw unknownKey();
    return orgId;
  };
}

/** Records that arrive while their organisation is being written to share its next transaction. */
export function createIntake(database) {
  const openBatches = new Map();
  const inBurst = new Set();

  function openBatch(orgId) {
    const batch = { inputs: [], outcomes: [] };
    const { inputs, outcomes } = batch;
    const close = () => openBatches.get(orgId) === batch && openBatches.delete(orgId);
    openBatches.set(orgId, batch);

    async function storeSome(tx) {
      const rules = await loadRules(tx);
      const room = answersPerWrite(rules);
      close();
      if (inputs.length >= BURST) inBurst.add(orgId);
      else inBurst.delete(orgId);
      return storeResponses(tx, inputs.slice(outcomes.length, outcomes.length + room), rules);
    }
    async function storeAll() {
      if (inBurst.has(orgId)) await whileGrowing(inputs);
      do outcomes.push(...(await database.write(orgId, storeSome)));
      while (outcomes.length < inputs.length);
    }
    batch.stored = storeAll().finally(close);
    return batch;
  }

  async function outcomeOf(orgId, input) {
    const open = openBatches.get(orgId);
    const batch = open?.inputs.length < MAX_BATCH ? open : openBatch(orgId);
    const index = batch.inputs.push(input) - 1;
    const error = await batch.stored.catch((failure) => failure);
    if (index < batch.outcomes.length) return batch.outcomes[index];
    if (error.code === 'organisation_deleted') throw unknownKey();
    // After a lost connection the batch may have been stored, so it is not tried again.
    if (batch.inputs.length === 1 || database.isUnavailable(error)) throw error;
    const [alone] = await database.write(orgId, (tx) => storeResponses(tx, [input]));
    return alone;
  }

  return {
    organisationOfKey: organisationFinder(database.lookups.surveyByIntakeKey),
    organisationOfForm: organisationFinder(database.lookups.surveyByFormCode),

    /** Resolves to `{ id, repeated }` once the response, its alerts and tickets are on disk. */
    async submit(orgId, input) {
      const outcome = await outcomeOf(orgId, input);
      if (outcome instanceof Problem) throw outcome;
      return outcome;
    },
  };
}
