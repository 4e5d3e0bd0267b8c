// Each takes and gives `{ id, name }` or null, and searches on the server, however long the list.
// Filters pass `withArchived`, as an archived site or survey keeps its answers and tickets.
import { keepPreviousData } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { SURVEY_KINDS } from '@domain/kpi';
import { ROLE_LABELS } from '@domain/roles';
import { Picker } from '@/components/ui';
import { useDebounced } from '@/hooks/use-debounced';
import { useMembers } from '@/hooks/use-members';
import { useRegions } from '@/hooks/use-regions';
import { useSites } from '@/hooks/use-sites';
import { useSurveys } from '@/hooks/use-surveys';

const PAGE = 30;
/** A dropdown cannot keep its place when pages are dropped, so it stops before any would be. */
const MOST_OPTIONS = 5 * PAGE;

/** For two pickers in a wrapping row: they share it until a long name needs a line of its own. */
export const SIDE_BY_SIDE = 'min-w-[47%] max-w-full grow';

const recordPicker = (useRecords, optionOf) =>
  function RecordPicker({ value, onChange, surveyId, regionId, withArchived, ...props }) {
    const [hasOpened, setOpened] = useState(false);
    const [search, setSearch] = useState('');
    const list = useRecords(
      {
        q: useDebounced(search.trim()),
        surveyId,
        regionId,
        archived: withArchived ? 'any' : null,
        limit: PAGE,
      },
      { enabled: hasOpened, placeholderData: keepPreviousData },
    );
    const options = useMemo(() => list.items.map(optionOf), [list.items]);
    const loadsMore = list.hasMore && options.length < MOST_OPTIONS;

    return (
      <Picker
        {...props}
        value={value?.id ?? null}
        valueLabel={value?.name}
        onChange={(id, option) => onChange(id && { id, name: option.label, ...option.facts })}
        options={options}
        search={search}
        onSearch={setSearch}
        onOpen={() => (hasOpened ? list.refresh() : setOpened(true))}
        onEndReached={loadsMore ? list.loadMore : undefined}
        loading={!list.error && (list.isPending || loadsMore)}
        endNote={list.hasMore && 'Search to find the others'}
        loadError={list.error}
      />
    );
  };

export const SitePicker = recordPicker(useSites, ({ id, name, archived }) => ({
  value: id,
  label: name,
  hint: archived ? 'Archived' : null,
}));

export const RegionPicker = recordPicker(useRegions, ({ id, name }) => ({
  value: id,
  label: name,
}));

export const SurveyPicker = recordPicker(useSurveys, ({ id, name, kind, archived }) => ({
  value: id,
  label: name,
  hint: `${SURVEY_KINDS[kind].label}${archived ? ' · Archived' : ''}`,
  facts: { kind },
}));

export const MemberPicker = recordPicker(useMembers, ({ userId, name, role, email }) => ({
  value: userId,
  label: name,
  hint: `${ROLE_LABELS[role]} · ${email}`,
}));
