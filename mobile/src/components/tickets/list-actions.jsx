import { ExportButton } from '@/components/files/export-button';
import { MoreActions } from '@/components/lists/more-actions';
import { Button, Notice } from '@/components/ui';
import { useExport } from '@/hooks/use-export';
import { describeTicketView } from '@/utils/filter-words';

/** What a manager can do with the whole list. `view` is from `useTicketView`. */
export function ListActions({ view, isChanging, onSelect }) {
  const exporting = useExport('tickets', view.query);
  return (
    <MoreActions title="Matching tickets" matching={describeTicketView(view)}>
      {(close) => (
        <>
          {isChanging && <Notice>You can change more once the present ones are done.</Notice>}
          <Button
            variant="secondary"
            icon="checkbox-multiple-marked-outline"
            label="Select tickets"
            disabled={isChanging}
            onPress={() => {
              close();
              onSelect();
            }}
          />
          <ExportButton exporting={exporting} />
        </>
      )}
    </MoreActions>
  );
}
