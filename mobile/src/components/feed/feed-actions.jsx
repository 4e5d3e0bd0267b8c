import { EraseChoice } from '@/components/feed/erase-matching';
import { ExportButton } from '@/components/files/export-button';
import { MoreActions } from '@/components/lists/more-actions';
import { useExport } from '@/hooks/use-export';
import { idsOf } from '@/stores/filters';
import { useMay } from '@/stores/session';
import { describeChips, feedChips } from '@/utils/filter-words';

/** Behind a menu, since a bin beside Filters would look like a way to clear them. */
export function FeedActions({ filter, erasure }) {
  const exporting = useExport('responses', idsOf(filter));
  const chips = feedChips(filter);
  const mayErase = useMay('administer') && chips.length > 0;
  const matching = describeChips(chips) || 'All responses';
  return (
    <MoreActions title="Matching responses" matching={matching}>
      {(close) => (
        <>
          <ExportButton exporting={exporting} />
          {mayErase && (
            <EraseChoice
              filter={filter}
              isErasing={erasure.job?.state === 'running'}
              onAgreed={(counted) => {
                close();
                erasure.start(counted);
              }}
            />
          )}
        </>
      )}
    </MoreActions>
  );
}
