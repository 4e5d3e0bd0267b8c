import { useState } from 'react';
import { EraseChoice } from '@/components/feed/erase-matching';
import { ExportButton } from '@/components/files/export-button';
import { IconButton, Sheet, Text } from '@/components/ui';
import { useExport } from '@/hooks/use-export';
import { idsOf } from '@/stores/filters';
import { useMay } from '@/stores/session';
import { describeChips, feedChips } from '@/utils/filter-words';

/** Behind a menu, since a bin beside Filters would look like a way to clear them. */
export function FeedActions({ filter, erasure }) {
  const [isOpen, setOpen] = useState(false);
  const exporting = useExport('responses', idsOf(filter));
  const chips = feedChips(filter);
  const mayErase = useMay('administer') && chips.length > 0;

  function erase(counted) {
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
        <Text tone="quiet" className="px-1">
          {chips.length > 0 ? describeChips(chips) : 'All responses'}
        </Text>
        <ExportButton exporting={exporting} />
        {mayErase && (
          <EraseChoice
            filter={filter}
            isErasing={erasure.job?.state === 'running'}
            onAgreed={erase}
          />
        )}
      </Sheet>
    </>
  );
}
