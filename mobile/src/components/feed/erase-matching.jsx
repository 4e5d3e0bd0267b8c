import { View } from 'react-native';
import { plural } from '@domain/text';
import { JobNotStarted } from '@/components/lists/job-not-started';
import { Button, Failure, JobProgress, Notice, useConfirm } from '@/components/ui';
import { useCountMatching } from '@/hooks/use-erasing';
import { idsOf } from '@/stores/filters';
import { eraseQuestion } from '@/utils/erase-words';
import { describeChips, feedChips } from '@/utils/filter-words';

/** Inside the sheet, so that closing it drops a count that is still on its way. */
export function EraseChoice({ filter, isErasing, onAgreed }) {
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

export function ErasureProgress({ erasure }) {
  const { job, error, dismiss } = erasure;
  if (!job && !error) return null;
  return (
    <View className="px-4 pb-2">
      {error ? (
        <JobNotStarted
          {...erasure}
          refused="Nothing was erased."
          unsure="The server didn’t say whether erasing has begun. Asking again erases no more than you agreed to."
        />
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
