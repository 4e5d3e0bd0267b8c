import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { FilterButton, FilterChips } from '@/components/lists/filter-controls';
import { PagedList } from '@/components/lists/paged-list';
import { RefusedNotice } from '@/components/tickets/refused-notice';
import { TicketFilterSheet } from '@/components/tickets/ticket-filter-sheet';
import { TicketRow } from '@/components/tickets/ticket-row';
import {
  Button,
  EmptyState,
  FloatingButton,
  Screen,
  SearchField,
  SegmentedControl,
} from '@/components/ui';
import { useDebounced } from '@/hooks/use-debounced';
import { useTickets } from '@/hooks/use-tickets';
import { idsOf, useTicketFilter } from '@/stores/filters';
import { useMay, useTimeZone } from '@/stores/session';
import { ticketChips } from '@/utils/filter-words';

const SEGMENTS = [
  {
    value: 'open',
    label: 'Open',
    title: 'No open tickets',
    message: 'Alert rules open tickets for you, or add one with the + button.',
  },
  {
    value: 'mine',
    label: 'Mine',
    title: 'Nothing is assigned to you',
    message: 'A ticket appears here as soon as someone gives it to you.',
  },
  {
    value: 'resolved',
    label: 'Resolved',
    title: 'No resolved tickets',
    message: 'Resolved and closed tickets are kept here.',
  },
];

function NoTickets({ segment, isFiltered, onClear }) {
  if (!isFiltered) {
    return (
      <EmptyState icon="clipboard-check-outline" title={segment.title} message={segment.message} />
    );
  }
  return (
    <EmptyState
      icon="filter-remove-outline"
      title="No tickets match"
      message={`Nothing under ${segment.label} fits your search and filters.`}
      action={<Button variant="secondary" label="Show all tickets" onPress={onClear} />}
    />
  );
}

function Tickets({ query, ...props }) {
  const timeZone = useTimeZone();
  const renderRow = useCallback(
    (ticket) => <TicketRow ticket={ticket} timeZone={timeZone} />,
    [timeZone],
  );
  return (
    <PagedList
      list={useTickets(query)}
      label="Tickets"
      renderRow={renderRow}
      describeWaiting={(count) => `${count} new or changed`}
      {...props}
    />
  );
}

/** A link to a segment, as in a notification, shows all of it. */
function useLinkedSegment() {
  const { segment } = useLocalSearchParams();
  const navigation = useNavigation();
  useEffect(() => {
    if (!segment) return;
    useTicketFilter.getState().replace({ segment });
    navigation.setParams({ segment: undefined });
  }, [segment, navigation]);
}

export default function TicketsScreen() {
  const manages = useMay('manageTickets');
  const { filter, change, clear } = useTicketFilter();
  const [filtering, setFiltering] = useState(false);
  useLinkedSegment();
  const q = useDebounced(filter.q.trim());
  const chips = ticketChips(filter);
  // Staff see only their own tickets, so Open would repeat Mine.
  const segments = manages ? SEGMENTS : SEGMENTS.slice(1);
  const segment = segments.find(({ value }) => value === filter.segment) ?? segments[0];

  return (
    <Screen
      tab
      title="Tickets"
      scroll={false}
      actions={<FilterButton count={chips.length} onPress={() => setFiltering(true)} />}
      floating={
        manages && <FloatingButton label="New ticket" onPress={() => router.push('/ticket/new')} />
      }
    >
      <View className="gap-2 px-4 pb-2">
        <RefusedNotice />
        <SegmentedControl
          label="Which tickets"
          options={segments}
          value={segment.value}
          onChange={(value) => change({ segment: value })}
        />
        <SearchField
          label="Search by title or number"
          value={filter.q}
          onChangeText={(text) => change({ q: text })}
        />
      </View>
      <FilterChips chips={chips} onChange={change} onClear={clear} />
      <Tickets
        query={{ ...idsOf(filter), q, segment: segment.value }}
        endRoom={manages}
        empty={
          <NoTickets segment={segment} isFiltered={chips.length > 0 || q !== ''} onClear={clear} />
        }
      />
      <TicketFilterSheet visible={filtering} onClose={() => setFiltering(false)} />
    </Screen>
  );
}
