import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { numberSought } from '@domain/tickets';
import { FilterButton, FilterChips } from '@/components/lists/filter-controls';
import { PagedList } from '@/components/lists/paged-list';
import { BulkBar } from '@/components/tickets/bulk-bar';
import { BulkProgress } from '@/components/tickets/bulk-progress';
import { ListActions } from '@/components/tickets/list-actions';
import { NoTickets } from '@/components/tickets/no-tickets';
import { RefusedNotice } from '@/components/tickets/refused-notice';
import { TicketFilterSheet } from '@/components/tickets/ticket-filter-sheet';
import { TicketRow } from '@/components/tickets/ticket-row';
import { Button, FloatingButton, Screen, SearchField, SegmentedControl } from '@/components/ui';
import { useBackButton } from '@/hooks/use-back-button';
import { useBulkChange } from '@/hooks/use-bulk-change';
import { useSelection } from '@/hooks/use-selection';
import { useTicketView } from '@/hooks/use-ticket-view';
import { useTickets } from '@/hooks/use-tickets';
import { useTicketFilter } from '@/stores/filters';
import { useMay, useTimeZone } from '@/stores/session';
import { TICKET_SHORTCUTS, ticketChips } from '@/utils/filter-words';

function useRenderRow(selection, maySelect) {
  const timeZone = useTimeZone();
  const chosenIds = useShallow(({ isOn, ids }) => (isOn ? ids : undefined))(selection);
  const onToggle = maySelect ? selection.toggle : undefined;
  return useCallback(
    (ticket) => (
      <TicketRow
        ticket={ticket}
        timeZone={timeZone}
        isChosen={chosenIds?.includes(ticket.id)}
        onToggle={onToggle}
      />
    ),
    [timeZone, chosenIds, onToggle],
  );
}

const shortcutsOf = ({ segment, filter }) =>
  numberSought(filter.q) ? [] : TICKET_SHORTCUTS.filter(({ field }) => field !== segment.ignores);

export default function TicketsScreen() {
  const manages = useMay('manageTickets');
  const { filter, change, clear } = useTicketFilter();
  const [filtering, setFiltering] = useState(false);
  const view = useTicketView();
  const list = useTickets(view.query);
  const selection = useSelection(list);
  const bulk = useBulkChange();
  const isChanging = bulk.job?.state === 'running';
  const isSelecting = selection.isOn;
  const renderRow = useRenderRow(selection, manages && !isChanging);
  const chips = ticketChips(view.filter);
  useBackButton(isSelecting && selection.stop);
  if (isSelecting && !manages) selection.stop();

  function startChange(counted) {
    selection.stop();
    bulk.start(counted);
  }

  const listAction = isSelecting ? (
    <Button compact variant="plain" label="Done" className="-mx-2" onPress={selection.stop} />
  ) : (
    <ListActions view={view} isChanging={isChanging} onSelect={selection.chooseNone} />
  );

  return (
    <Screen
      tab
      title="Tickets"
      scroll={false}
      actions={
        <>
          {manages && listAction}
          <FilterButton count={chips.length} onPress={() => setFiltering(true)} />
        </>
      }
      floating={
        manages &&
        !isSelecting && (
          <FloatingButton label="New ticket" onPress={() => router.push('/ticket/new')} />
        )
      }
      footer={isSelecting && <BulkBar selection={selection} view={view} onAgreed={startChange} />}
    >
      <View className="gap-2 px-4 pb-1">
        <RefusedNotice />
        <BulkProgress bulk={bulk} />
        <SegmentedControl
          label="Which tickets"
          options={view.segments}
          value={view.segment.value}
          onChange={(segment) => change({ segment })}
        />
        <SearchField
          label="Search by title or number"
          value={filter.q}
          onChangeText={(q) => change({ q })}
        />
      </View>
      <FilterChips chips={chips} shortcuts={shortcutsOf(view)} onChange={change} onClear={clear} />
      <PagedList
        list={list}
        label="Tickets"
        renderRow={renderRow}
        describeWaiting={(count) => `${count} new or changed`}
        endRoom={manages}
        empty={<NoTickets view={view} onClear={clear} />}
      />
      <TicketFilterSheet
        segment={view.segment}
        visible={filtering}
        onClose={() => setFiltering(false)}
      />
    </Screen>
  );
}
