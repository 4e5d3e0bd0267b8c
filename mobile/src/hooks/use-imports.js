import { useState } from 'react';
import { FILE_TOO_LARGE, MAX_FILE_BYTES } from '@domain/inputs/files';
import { importsApi } from '@/data/api/files';
import { pickFile } from '@/data/files/pick-file';
import { hint } from '@/data/realtime/hints';
import { useJob } from '@/hooks/use-job';
import { useCollection } from '@/hooks/use-paged-list';
import { useSingleWrite } from '@/hooks/use-single-write';
import { useWrite } from '@/hooks/use-write';

const ASK_AGAIN_MS = 2000;

// What the server tells every device, in case this one's socket is down.
const showChanges = () =>
  hint('records:changed', { kinds: ['imports', 'responses', 'sites', 'surveys', 'alerts'] });

const hasWorkUnderWay = ({ state }) =>
  state.data?.pages.some(({ items }) => items.some((item) => item.state !== 'done'));

export const useImports = (surveyId) =>
  useCollection(
    'imports',
    importsApi,
    { surveyId },
    { refetchInterval: (query) => hasWorkUnderWay(query) && ASK_AGAIN_MS },
  );

/** Follows the survey's latest import or undoing. `undo` is the write that starts the latter. */
export function useImportJob(surveyId) {
  const following = useJob(`import/${surveyId}`, { onEnd: showChanges });
  const undo = useWrite(importsApi.undo, { refreshes: ['imports'], onSuccess: following.follow });
  return { ...following, undo };
}

/** A column that the member has set to none must be sent blank, or it would be guessed again. */
function asQuery({ comment, site, ...settings }) {
  const orBlank = (column) => (column === null ? [''] : column);
  return { ...settings, comment: orBlank(comment), site: orBlank(site) };
}

/**
 * A file on its way to being imported. `draft` is null, or `{ file, settings, preview }` as last
 * checked by the server, so that what is imported is always what was shown.
 */
export function useImportDraft(surveyId, onStarted) {
  const [draft, setDraft] = useState(null);
  const send = ({ file, settings }, extra) =>
    importsApi.send(file, { surveyId, ...asQuery(settings), ...extra });

  const start = useSingleWrite(() => send(draft, { fileName: draft.file.name }), {
    refreshes: ['imports'],
    onSuccess(job) {
      setDraft(null);
      onStarted(job);
    },
  });
  const check = useWrite(async ({ file, settings }) => {
    start.reset();
    if (file.size > MAX_FILE_BYTES) throw new Error(FILE_TOO_LARGE);
    const preview = await send({ file, settings }, { dryRun: true });
    // Sending a doubtful guess back would pass it off as the member's choice.
    const encoding = preview.needsEncoding ? undefined : preview.mapping.encoding;
    return { file, preview, settings: { ...preview.mapping, encoding, omit: settings.omit } };
  });
  // Only the latest call's `onSuccess` runs, so a slow reply never replaces a newer one.
  const show = (file, settings) => check.mutate({ file, settings }, { onSuccess: setDraft });
  const pick = useWrite(pickFile, {
    onSuccess(file) {
      if (!file) return;
      setDraft(null);
      show(file, {});
    },
  });
  const settings = check.isPending ? check.variables.settings : draft?.settings;

  function change(changes) {
    if (start.isPending) return;
    // Another encoding spells the columns' names anew, and another column has its own dates.
    if (changes.encoding) return show(draft.file, changes);
    const { dateOrder, timeZone, ...columns } = settings;
    show(draft.file, { ...(changes.answeredAt ? columns : settings), ...changes });
  }

  // A second try hears this when the first one's reply was lost. The list then shows that import.
  const closeIfBegun = ({ code }) => code === 'already_imported' && setDraft(null);

  return {
    draft,
    settings,
    writes: [start, check, pick],
    isChecking: check.isPending,
    isStarting: start.isPending,
    pick: () => pick.mutate(),
    change,
    start: () => start.mutate(undefined, { onError: closeIfBegun }),
  };
}
