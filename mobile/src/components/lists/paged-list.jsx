import './keep-place.css';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { RefreshControl, View } from 'react-native';
import { cappedCount } from '@domain/text';
import { NewPill } from '@/components/lists/new-pill';
import { useReadingOrder } from '@/components/lists/use-reading-order';
import { Button, ErrorState, Skeleton, Spinner, Text } from '@/components/ui';
import { keyOfRow } from '@/data/queries/pages';
import { MAX_WAITING } from '@/hooks/use-live-list';
import { useColours } from '@/theme';

/** Scrolled less than this, a list still counts as being at its top. */
const TOP_PX = 40;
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
  const scroller = useRef(null);
  const [isScrolledDown, setScrolledDown] = useState(false);
  const [shownId, setShownId] = useState(list.id);
  if (shownId !== list.id) {
    setShownId(list.id);
    setScrolledDown(false);
  }

  function moveTo(scrolledDown) {
    setScrolledDown(scrolledDown);
    list.setScrolledDown?.(scrolledDown);
  }

  function goToTop() {
    list.rewind();
    list.refresh();
    moveTo(false);
    scroller.current.scrollToOffset({ offset: 0, animated: false });
  }

  // Tapping the tab that is already open goes back to the top.
  const tabTarget = useRef(null);
  useImperativeHandle(tabTarget, () => ({ scrollToTop: goToTop }));
  useScrollToTop(tabTarget);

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
  const waiting = cappedCount(list.waiting, MAX_WAITING);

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
        // At the top new rows should push in; further down nothing may move.
        maintainVisibleContentPosition={{ disabled: !isScrolledDown }}
        onScroll={({ nativeEvent }) =>
          moveTo(nativeEvent.contentOffset.y > TOP_PX || list.hasAbove)
        }
        onEndReached={list.hasMore ? list.loadMore : undefined}
        onEndReachedThreshold={SCREENS_AHEAD}
        onStartReached={list.hasAbove ? list.loadAbove : undefined}
        onStartReachedThreshold={SCREENS_AHEAD}
        onCommitLayoutEffect={restoreReadingOrder}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {list.waiting > 0 && <NewPill label={describeWaiting(waiting)} onPress={goToTop} />}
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
