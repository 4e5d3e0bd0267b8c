import { useState } from 'react';
import { ExportButton } from '@/components/files/export-button';
import { Button, IconButton, Notice, Sheet, Text } from '@/components/ui';
import { useExport } from '@/hooks/use-export';
import { describeTicketView } from '@/utils/filter-words';

/** What a manager can do with the whole list. `view` is from `useTicketView`. */
export function ListActions({ view, isChanging, onSelect }) {
  const [isOpen, setOpen] = useState(false);
  const exporting = useExport('tickets', view.query);

  function select() {
    setOpen(false);
    onSelect();
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="More actions"
        tone="quiet"
        onPress={() => setOpen(true)}
      />
      <Sheet title="Matching tickets" visible={isOpen} onClose={() => setOpen(false)}>
        <Text tone="quiet" className="px-1">
          {describeTicketView(view)}
        </Text>
        {isChanging && <Notice>You can change more once the present ones are done.</Notice>}
        <Button
          variant="secondary"
          icon="checkbox-multiple-marked-outline"
          label="Select tickets"
          disabled={isChanging}
          onPress={select}
        />
        <ExportButton exporting={exporting} />
      </Sheet>
    </>
  );
}
