// A write whose reply is lost may have been made. These let the member try again safely.
import { newRequestId } from '@/data/api/request-id';

const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** Sending the same thing again after a failure reuses its requestId. */
function repeatable(send) {
  let unanswered = null;
  return async (input) => {
    if (!isSame(unanswered?.input, input)) unanswered = { input, requestId: newRequestId() };
    const result = await send({ ...input, requestId: unanswered.requestId });
    unanswered = null;
    return result;
  };
}

/** The server takes a requestId with one content only, so at most one of these is not refused. */
async function createFromAny(save, [input, ...others], requestId) {
  try {
    return await save({ ...input, requestId });
  } catch (error) {
    if (error.code !== 'request_reused' || others.length === 0) throw error;
    return createFromAny(save, others, requestId);
  }
}

/** However the input changes between tries, they make one record, which ends as the last says. */
function creatingOnce(save) {
  let requestId = null;
  let unanswered = [];

  async function create(input) {
    const record = await createFromAny(save, [input, ...unanswered], requestId);
    const corrections = Object.entries(input).filter(([name, value]) => {
      const differs = (other) => !isSame(other[name], value);
      return differs(record) && unanswered.some(differs);
    });
    if (corrections.length === 0) return record;
    return save({ id: record.id, ...Object.fromEntries(corrections) });
  }

  async function attempt(input) {
    if (unanswered.length === 0) requestId = newRequestId();
    try {
      const record = await create(input);
      unanswered = [];
      return record;
    } catch (error) {
      if (!error.isRefusal) unanswered.push(input);
      throw error;
    }
  }

  // A second tap gets the outcome of the first.
  let underWay = null;
  return (input) => (underWay ??= attempt(input).finally(() => (underWay = null)));
}

/** Wraps a collection's `save`, for one form. */
export function repeatableSave(save) {
  const [create, change] = [creatingOnce(save), repeatable(save)];
  return (input) => (input.id ? change(input) : create(input));
}
