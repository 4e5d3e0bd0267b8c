import { JobNotStarted } from '@/components/lists/job-not-started';
import { JobProgress } from '@/components/ui';
import { bulkOutcome, bulkProgress } from '@/utils/bulk-words';

/** `bulk` is what `useBulkChange` gives. */
export function BulkProgress({ bulk }) {
  const { job, agreed, error, dismiss } = bulk;
  if (error) {
    return (
      <JobNotStarted
        {...bulk}
        refused="No ticket was changed."
        unsure="The server didn’t say whether the change has begun. Asking again makes it only once."
      />
    );
  }
  return (
    job && (
      <JobProgress
        job={job}
        label={bulkProgress(agreed?.change)}
        doneMessage={bulkOutcome(agreed?.change, job)}
        onDismiss={dismiss}
      />
    )
  );
}
