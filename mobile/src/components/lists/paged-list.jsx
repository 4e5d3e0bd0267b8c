import './keep-place.css';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useEffect, useRef, useState } from 'react';
import { RefreshControl, View } from 'react-native';
import { cappedCount } from '@domain/text';
import { NewPill } from '@/components/lists/new-pill';
import { usePlace } from '@/components/lists/use-place';
import { useReadingOrder } from '@/components/lists/use-reading-order';
import { Button, ErrorState, Skeleton, Spinner, Text } from '@/components/ui';
import { LIST_LIMITS } from '@/data/live-list/state';
import { keyOfRow } from '@/data/queries/pages';
import { classes, useColours } from '@/theme';

const SCREENS_AHEAD = 2;
const DRAW_AHEAD_PX = 300;
/** FlashList would draw its first screen two rows at a time, and lay out the page after each two. */
const FIRST_DRAW = { initialDrawBatchSize: 16 };
const SKELETON_AFTER_MS = 250;
const ROW_MARK = { row: true };

function ListEnd({ list, endRoom }) {
  return (
    <View className={endRoom ? 'items-center pb-24' : 'items-center pb-4'}>
      {list.hasMore && !list.error && <Spinner className="py-4" label="Loading more" />}
      {list.hasMore && list.error && (
        <>
          <Text variant="detail" tone="quiet" className="pt-3 text-center">
            {list.error.message}
          </Text>
          <Button compact variant="plain" label="Load more" onPress={list.loadMore} />
        </>
      )}
    </View>
  );
}

/** Says that the top of what is loaded is not the top of the list. It floats, to move no row. */
function RowsAbove({ list }) {
  const hasFailed = Boolean(list.error);
  const hadFailed = useRef(true);
  // FlashList tells only once that its start was reached, which may have been while offline.
  useEffect(() => {
    if (hadFailed.current && !hasFailed) list.loadAbove();
    hadFailed.current = hasFailed;
  });
  return (
    <View className={classes('absolute self-center', list.waiting > 0 ? 'top-14' : 'top-1')}>
      <Button
        compact
        icon="refresh"
        label={hasFailed ? 'Rows above didn’t load. Try again' : 'Loading rows above'}
        busy={!hasFailed}
        onPress={list.loadAbove}
      />
    </View>
  );
}

/** After a quick reply, a skeleton would only have flashed and held up the rows. */
function AwaitedRows() {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SKELETON_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isSlow && (
      <View className="px-4 pt-1">
        <Skeleton />
      </View>
    )
  );
}

function NoRows({ list, empty }) {
  if (list.isPending) return <Skeleton />;
  return list.hasData ? empty : <ErrorState error={list.error} onRetry={list.refresh} />;
}

function usePullToRefresh(list) {
  const { accent } = useColours();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await list.refresh();
    setRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={accent}
      colors={[accent]}
    />
  );
}

function Scroller({
  list,
  label,
  renderRow,
  header,
  empty,
  endRoom = false,
  describeWaiting = (count) => `${count} new`,
}) {
  const { scroller, isAtTop, goToTop, onScroll } = usePlace(list);

  const renderItem = useCallback(
    ({ item }) => (
      <View className="px-4 pb-2" dataSet={ROW_MARK}>
        {renderRow(item)}
      </View>
    ),
    [renderRow],
  );

  const restoreReadingOrder = useReadingOrder(scroller);
  const refreshControl = usePullToRefresh(list);
  const waiting = cappedCount(list.waiting, LIST_LIMITS.waiting);

  return (
    <View className="flex-1">
      <FlashList
        ref={scroller}
        role="region"
        aria-label={label}
        tabIndex={0}
        data={list.items}
        keyExtractor={keyOfRow}
        renderItem={renderItem}
        ListHeaderComponent={<View className="px-4 pt-1">{header}</View>}
        ListEmptyComponent={
          <View className="px-4">
            <NoRows list={list} empty={empty} />
          </View>
        }
        ListFooterComponent={<ListEnd list={list} endRoom={endRoom} />}
        refreshControl={refreshControl}
        drawDistance={DRAW_AHEAD_PX}
        overrideProps={FIRST_DRAW}
        onScroll={onScroll}
        onEndReached={list.hasMore ? list.loadMore : undefined}
        onEndReachedThreshold={SCREENS_AHEAD}
        onStartReached={list.hasAbove ? list.loadAbove : undefined}
        onStartReachedThreshold={SCREENS_AHEAD}
        onCommitLayoutEffect={restoreReadingOrder}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {list.waiting > 0 && <NewPill label={describeWaiting(waiting)} onPress={goToTop} />}
      {isAtTop && list.hasAbove && <RowsAbove list={list} />}
    </View>
  );
}

/** Builds the scroller once it is in front and has something to show, and then keeps it. */
function LazyScroller(props) {
  const { list, header } = props;
  const isWanted = list.isInFront && (Boolean(header) || !list.isPending);
  const [wasWanted, setWanted] = useState(isWanted);
  if (isWanted && !wasWanted) setWanted(true);
  return wasWanted ? <Scroller {...props} /> : list.isInFront && <AwaitedRows />;
}

/**
 * A screen's scrolling list, for what `usePagedList` or `useLiveList` gives. Rows are recycled, so
 * they must keep no state, and all are drawn again when `renderRow` changes. `endRoom` leaves space
 * for a floating button.
 */
export function PagedList(props) {
  // Measuring rows is slow, so the screen around them is painted first.
  const isScreenPainted = useDeferredValue(true, false);
  // Another filter starts at the top. With a header the list is one part of a longer page.
  return isScreenPainted && <LazyScroller key={props.header ? 'page' : props.list.id} {...props} />;
}
