import { View } from 'react-native';
import { FilterSheet, FilterSwitch } from '@/components/lists/filter-controls';
import { PlaceFilters } from '@/components/lists/place-filters';
import { MemberPicker } from '@/components/pickers/record-pickers';
import { PRIORITY_OPTIONS } from '@/components/tickets/ticket-badges';
import { Picker } from '@/components/ui';
import { NO_TICKET_FILTER, UNASSIGNED, useTicketFilter } from '@/stores/filters';
import { useMay } from '@/stores/session';

/** Leaves out the filter that the `segment` ignores. */
export function TicketFilterSheet({ segment, visible, onClose }) {
  const { filter, change } = useTicketFilter();
  const listsMembers = useMay('monitor');
  const hasAssignee = segment.ignores !== 'assignee';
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
          <PlaceFilters filter={draft} onChange={set} />
          <Picker
            label="Priority"
            noneLabel="Any priority"
            options={PRIORITY_OPTIONS}
            value={draft.priority}
            onChange={(priority) => set({ priority })}
          />
          {hasAssignee && listsMembers && (
            <MemberPicker
              label="Assignee"
              noneLabel="Anyone"
              value={draft.assignee}
              onChange={(assignee) => set({ assignee })}
            />
          )}
          <View>
            {hasAssignee && (
              <FilterSwitch
                label="Only unassigned"
                value={draft.assignee?.id === UNASSIGNED.id}
                onChange={(isOn) => set({ assignee: isOn ? UNASSIGNED : null })}
              />
            )}
            {segment.ignores !== 'overdue' && (
              <FilterSwitch
                label="Only overdue"
                value={draft.overdue}
                onChange={(isOn) => set({ overdue: isOn || null })}
              />
            )}
          </View>
        </>
      )}
    </FilterSheet>
  );
}
