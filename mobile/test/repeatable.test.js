import { ApiError } from '@/data/api/api-error';
import { repeatableSave } from '@/data/api/repeatable';

/** A collection with the server's rule for requestIds. Each call meets the next of `fates`. */
function unreliableCollection(fates) {
  const records = [];
  const requests = new Map();

  function write({ id, requestId, ...fields }) {
    if (id) return Object.assign(records[id - 1], fields);
    const content = JSON.stringify(fields);
    if (!requests.has(requestId)) {
      records.push({ id: records.length + 1, ...fields });
      requests.set(requestId, { content, record: records.at(-1) });
    }
    if (requests.get(requestId).content === content) return requests.get(requestId).record;
    throw new ApiError(409, { code: 'request_reused', message: 'Reused' });
  }

  async function save(input) {
    const fate = fates.shift() ?? 'answered';
    if (fate === 'answered') return { ...write(input) };
    if (fate === 'reply lost') await Promise.allSettled([Promise.resolve(input).then(write)]);
    throw new ApiError(0, { message: 'No answer' });
  }

  return { records, save: repeatableSave(save) };
}

const sequences = (choices, length) =>
  length === 0
    ? [[]]
    : sequences(choices, length - 1).flatMap((rest) => choices.map((first) => [first, ...rest]));

test('whatever is lost, and however the form changes between tries, one record has the last input', async () => {
  for (const fates of sequences(['answered', 'request lost', 'reply lost'], 5)) {
    for (const priorities of sequences(['low', 'high', 'urgent'], 3)) {
      const { records, save } = unreliableCollection([...fates]);
      let input;
      do input = { title: 'Leak', priority: priorities.shift() ?? 'low' };
      while (!(await save(input).catch(() => null)));
      expect(records).toEqual([{ id: 1, ...input }]);
    }
  }
});

test('a retry leaves a colleague’s change to another field, and the next create is a new record', async () => {
  const { records, save } = unreliableCollection(['reply lost']);
  await expect(save({ title: 'Leak', priority: 'low' })).rejects.toThrow('No answer');
  records[0].title = 'Leak in room 4';
  await save({ title: 'Leak', priority: 'high' });
  await save({ title: 'Leak', priority: 'high' });
  expect(records).toEqual([
    { id: 1, title: 'Leak in room 4', priority: 'high' },
    { id: 2, title: 'Leak', priority: 'high' },
  ]);
});

test('two taps at once make one record', async () => {
  const { records, save } = unreliableCollection([]);
  await Promise.all([save({ name: 'Lobby' }), save({ name: 'Lobby' })]);
  expect(records).toEqual([{ id: 1, name: 'Lobby' }]);
});
