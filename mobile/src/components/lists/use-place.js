import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useImperativeHandle, useInsertionEffect, useRef, useState } from 'react';

/** Scrolled less than this, a list still counts as being at its top. */
const TOP_PX = 40;

/** Where the reader is in a FlashList. At its top new rows push in; further down nothing moves. */
export function usePlace(list) {
  const scroller = useRef(null);
  const [isAtTop, setAtTop] = useState(true);
  const [shownId, setShownId] = useState(list.id);
  if (shownId !== list.id) {
    setShownId(list.id);
    setAtTop(true);
  }
  const keepsPlace = list.isHeld ?? (!isAtTop || list.hasAbove);

  // FlashList always follows the first row in view, unless told before a layout not to. Switching
  // maintainVisibleContentPosition off instead would unmount its anchor, and iOS jumps by the
  // difference when a new one is mounted.
  useInsertionEffect(() => {
    if (!keepsPlace) scroller.current?.prepareForLayoutAnimationRender();
  }, [keepsPlace, list.items]);

  const showTop = () => scroller.current.scrollToOffset({ offset: 0, animated: false });

  // A live list lets go by itself when it can't find the reader's place again.
  useEffect(() => {
    if (list.isHeld === false && scroller.current.getAbsoluteLastScrollOffset() > TOP_PX) showTop();
  }, [list.isHeld]);

  function goToTop() {
    list.rewind();
    list.refresh();
    setAtTop(true);
    showTop();
  }

  // Tapping the tab that is already open goes back to the top.
  const tabTarget = useRef(null);
  useImperativeHandle(tabTarget, () => ({ scrollToTop: goToTop }));
  useScrollToTop(tabTarget);

  function onScroll({ nativeEvent }) {
    const atTop = nativeEvent.contentOffset.y <= TOP_PX;
    setAtTop(atTop);
    list.onScroll?.({
      isAtTop: atTop,
      topRow: list.items[scroller.current.getFirstVisibleIndex()],
    });
  }

  return { scroller, isAtTop, goToTop, onScroll };
}
