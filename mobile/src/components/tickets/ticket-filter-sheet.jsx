import { FilterSheet } from '@/components/lists/filter-controls';
import { MemberPicker, SitePicker } from '@/components/pickers/record-pickers';
import { PRIORITY_OPTIONS } from '@/components/tickets/ticket-badges';
import { Picker } from '@/components/ui';
import { NO_TICKET_FILTER, useTicketFilter } from '@/stores/filters';
import { useMay } from '@/stores/session';

export function TicketFilterSheet({ visible, onClose }) {
  const { filter, change } = useTicketFilter();
  const seesAllTickets = useMay('manageTickets');
  return (
    <FilterSheet
      visible={visible}
      filter={filter}
      blank={NO_TICKET_FILTER}
      onApply={change}
      onClose={onClose}
    >
      {(draft, set) => (
        <>
          <SitePicker
            withArchived
            label="Site"
            noneLabel="Any site"
            value={draft.site}
            onChange={(site) => set({ site })}
          />
          <Picker
            label="Priority"
            noneLabel="Any priority"
            options={PRIORITY_OPTIONS}
            value={draft.priority}
            onChange={(priority) => set({ priority })}
          />
          {seesAllTickets && (
            <MemberPicker
              label="Assignee"
              noneLabel="Anyone"
              value={draft.assignee}
              onChange={(assignee) => set({ assignee })}
            />
          )}
        </>
      )}
    </FilterSheet>
  );
}
