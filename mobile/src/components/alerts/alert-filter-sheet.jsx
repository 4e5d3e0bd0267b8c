import { FilterSheet, FilterSwitch } from '@/components/lists/filter-controls';
import { PlaceFilters } from '@/components/lists/place-filters';
import { Picker } from '@/components/ui';
import { ALERT_LOOKS } from '@/data/constants/alert-types';
import { NO_ALERT_FILTER, useAlertFilter } from '@/stores/filters';

const TYPES = Object.entries(ALERT_LOOKS).map(([value, { label }]) => ({ value, label }));

export function AlertFilterSheet(sheet) {
  const { filter, change } = useAlertFilter();
  return (
    <FilterSheet {...sheet} filter={filter} blank={NO_ALERT_FILTER} onApply={change}>
      {(draft, set) => (
        <>
          <PlaceFilters filter={draft} onChange={set} />
          <Picker
            label="Type"
            noneLabel="Any type"
            options={TYPES}
            value={draft.type}
            onChange={(type) => set({ type })}
          />
          <FilterSwitch
            label="Only unread"
            value={draft.unread}
            onChange={(isOn) => set({ unread: isOn || null })}
          />
        </>
      )}
    </FilterSheet>
  );
}
