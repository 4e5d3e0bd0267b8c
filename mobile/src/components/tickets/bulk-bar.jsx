import { View } from 'react-native';
import { PRIORITY_LABELS } from '@domain/tickets';
import { MemberPicker } from '@/components/pickers/record-pickers';
import { PRIORITY_OPTIONS } from '@/components/tickets/ticket-badges';
import { Button, Chip, Failure, Notice, Picker, Spinner, Text, useConfirm } from '@/components/ui';
import { useCountForBulk } from '@/hooks/use-bulk-change';
import { bulkQuestion } from '@/utils/bulk-words';
import { describeTicketView } from '@/utils/filter-words';

/** The tickets differ, so a picker starts on none of its options. */
const MIXED = 'mixed';

function Changes({ areResolved, onChoose }) {
  const move = (label, status) => (
    <Chip selected label={label} onPress={() => onChoose({ status })} />
  );
  return (
    <View className="flex-row flex-wrap gap-x-1.5">
      <MemberPicker
        chip
        label="New assignee"
        noneLabel="Unassigned"
        value={{ id: MIXED, name: 'Assign' }}
        onChange={(member) => onChoose({ assigneeId: member?.id ?? null }, member?.name)}
      />
      <Picker
        chip
        label="New priority"
        options={PRIORITY_OPTIONS}
        value={MIXED}
        valueLabel="Priority"
        onChange={(priority) => onChoose({ priority }, `${PRIORITY_LABELS[priority]} priority`)}
      />
      {areResolved ? move('Reopen', 'open') : move('Resolve', 'resolved')}
      {move('Close', 'closed')}
    </View>
  );
}

/** What can be done with the `selection`. The server counts, and `onAgreed` gets what was confirmed. */
export function BulkBar({ selection, view, onAgreed }) {
  const { isAll, ids } = selection;
  const count = useCountForBulk();
  const [confirm, dialog] = useConfirm();

  function ask(change, target) {
    const matching = isAll && describeTicketView(view);
    async function onSuccess(counted) {
      if (counted.total === 0) return;
      if (await confirm(bulkQuestion(counted, { target, matching }))) onAgreed(counted);
    }
    count.mutate({ ...(isAll ? { filter: view.query } : { ids }), change }, { onSuccess });
  }

  return (
    <View role="toolbar" aria-label="Selected tickets" className="border-t border-line px-4 pb-1">
      <Failure of={count} className="mt-2" />
      {count.data?.total === 0 && <Notice className="mt-2">No tickets match any more.</Notice>}
      <View className="flex-row items-center gap-2">
        <Text variant="strong" role="status" className="flex-1">
          {isAll ? 'All that match' : `${ids.length} selected`}
        </Text>
        {count.isPending && <Spinner label="Counting" />}
        <Button
          compact
          variant="plain"
          className="-mr-3"
          label={isAll ? 'Select none' : 'Select all that match'}
          onPress={isAll ? selection.chooseNone : selection.chooseAll}
        />
      </View>
      {ids.length > 0 ? (
        <Changes areResolved={view.segment.value === 'resolved'} onChoose={ask} />
      ) : (
        <View className="min-h-11 justify-center">
          <Text variant="detail" tone="quiet">
            Tap the tickets that you want to change.
          </Text>
        </View>
      )}
      {dialog}
    </View>
  );
}
