import { useState } from 'react';
import { View } from 'react-native';
import { plural } from '@domain/text';
import {
  Button,
  Failure,
  IconButton,
  JobProgress,
  Notice,
  Sheet,
  Text,
  useConfirm,
} from '@/components/ui';
import { useCountMatching } from '@/hooks/use-erasing';
import { idsOf } from '@/stores/filters';
import { eraseQuestion } from '@/utils/erase-words';
import { describeChips, feedChips } from '@/utils/filter-words';

/** Inside the sheet, so that closing it drops a count that is still on its way. */
function EraseChoice({ filter, isErasing, onAgreed }) {
  const count = useCountMatching();
  const [confirm, dialog] = useConfirm();
  const matching = describeChips(feedChips(filter));

  async function ask(counted) {
    if (counted.total === 0) return;
    const which = `Matching: ${matching}. Any that arrive from now on are kept.`;
    if (await confirm(eraseQuestion(counted.total, which))) onAgreed(counted);
  }

  return (
    <>
      <Text tone="quiet" className="px-1">
        {matching}
      </Text>
      <Failure of={count} />
      {count.data?.total === 0 && (
        <Notice tone="good">No responses match, so there is nothing to erase.</Notice>
      )}
      {isErasing && <Notice>You can erase more once the present ones have gone.</Notice>}
      <Button
        variant="danger"
        icon="trash-can-outline"
        label="Erase matching responses"
        busy={count.isPending}
        disabled={isErasing}
        onPress={() => count.mutate(idsOf(filter), { onSuccess: ask })}
      />
      {dialog}
    </>
  );
}

/** Behind a menu, since a bin beside Filters would look like a way to clear them. */
export function EraseMatchingButton({ filter, erasure }) {
  const [isOpen, setOpen] = useState(false);

  function start(counted) {
    setOpen(false);
    erasure.start(counted);
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="More actions"
        tone="quiet"
        onPress={() => setOpen(true)}
      />
      <Sheet title="Matching responses" visible={isOpen} onClose={() => setOpen(false)}>
        <EraseChoice
          filter={filter}
          isErasing={erasure.job?.state === 'running'}
          onAgreed={start}
        />
      </Sheet>
    </>
  );
}

function NotStarted({ error, retry, dismiss }) {
  return (
    <Notice
      tone="bad"
      action={
        <View className="flex-row flex-wrap gap-2">
          {!error.isRefusal && (
            <Button compact variant="secondary" label="Ask again" onPress={retry} />
          )}
          <Button compact variant="secondary" label="Dismiss" onPress={dismiss} />
        </View>
      }
    >
      {error.isRefusal
        ? `Nothing was erased. ${error.message}`
        : 'The server didn’t say whether erasing has begun. Asking again erases no more than you agreed to.'}
    </Notice>
  );
}

export function ErasureProgress({ erasure }) {
  const { job, error, dismiss } = erasure;
  if (!job && !error) return null;
  return (
    <View className="px-4 pb-2">
      {error ? (
        <NotStarted {...erasure} />
      ) : (
        <JobProgress
          job={job}
          label="Erasing responses"
          doneMessage={`Erased ${plural(job.total, 'response')}.`}
          onDismiss={dismiss}
        />
      )}
    </View>
  );
}
