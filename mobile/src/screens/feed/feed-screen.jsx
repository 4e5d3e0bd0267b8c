import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { ErasureProgress } from '@/components/feed/erase-matching';
import { FeedActions } from '@/components/feed/feed-actions';
import { FeedFilterSheet } from '@/components/feed/feed-filter-sheet';
import { ResponseRow } from '@/components/feed/response-row';
import { FilterButton, FilterChips } from '@/components/lists/filter-controls';
import { PagedList } from '@/components/lists/paged-list';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useErasure } from '@/hooks/use-erasing';
import { useFeed } from '@/hooks/use-responses';
import { idsOf, useFeedFilter } from '@/stores/filters';
import { useMay, useTimeZone } from '@/stores/session';
import { describeChips, feedChips } from '@/utils/filter-words';

function NoResponses() {
  const isAdmin = useMay('administer');
  return (
    <EmptyState
      icon="message-text-outline"
      title="No responses yet"
      message="Answers appear here the moment that someone sends one of your surveys."
      action={
        isAdmin && (
          <Button label="Set up a survey" onPress={() => router.push('/settings/surveys')} />
        )
      }
    />
  );
}

function NoMatches({ chips, onClear }) {
  return (
    <EmptyState
      icon="filter-remove-outline"
      title="No responses match"
      message={`None has all of: ${describeChips(chips)}. Remove a filter to see more.`}
      action={<Button variant="secondary" label="Show all responses" onPress={onClear} />}
    />
  );
}

// Apart from the screen, so that arriving answers render only the list.
function Responses({ filter, empty }) {
  const timeZone = useTimeZone();
  const renderRow = useCallback(
    (response) => <ResponseRow response={response} timeZone={timeZone} />,
    [timeZone],
  );
  return (
    <PagedList
      list={useFeed(idsOf(filter))}
      label="Responses"
      renderRow={renderRow}
      empty={empty}
    />
  );
}

export default function FeedScreen() {
  const { filter, change, clear } = useFeedFilter();
  const [filtering, setFiltering] = useState(false);
  const chips = feedChips(filter);
  const erasure = useErasure();
  return (
    <Screen
      tab
      title="Feed"
      scroll={false}
      actions={
        <>
          <FeedActions filter={filter} erasure={erasure} />
          <FilterButton count={chips.length} onPress={() => setFiltering(true)} />
        </>
      }
    >
      <FilterChips chips={chips} onChange={change} onClear={clear} />
      <ErasureProgress erasure={erasure} />
      <Responses
        filter={filter}
        empty={chips.length > 0 ? <NoMatches chips={chips} onClear={clear} /> : <NoResponses />}
      />
      <FeedFilterSheet visible={filtering} onClose={() => setFiltering(false)} />
    </Screen>
  );
}
