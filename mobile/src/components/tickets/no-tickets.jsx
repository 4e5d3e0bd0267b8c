import { numberSought } from '@domain/tickets';
import { Button, EmptyState } from '@/components/ui';
import { useMay } from '@/stores/session';
import { ticketChips } from '@/utils/filter-words';

export function NoTickets({ view: { segment, filter }, onClear }) {
  const manages = useMay('manageTickets');
  if (!filter.q && ticketChips(filter).length === 0) {
    const message = (!manages && segment.staffMessage) || segment.message;
    return <EmptyState icon="clipboard-check-outline" title={segment.title} message={message} />;
  }
  const number = numberSought(filter.q);
  return (
    <EmptyState
      icon="filter-remove-outline"
      title="No tickets match"
      message={
        number
          ? `There is no ticket #${number} that you can see.`
          : `Nothing under ${segment.label} fits your search and filters.`
      }
      action={<Button variant="secondary" label="Show all tickets" onPress={onClear} />}
    />
  );
}
