import { useEffect, useRef, useState } from 'react';

const NEAR_END_PX = 80;

const isAtEnd = ({ offset, height, content }) => offset + height >= content - NEAR_END_PX;

/** A pending status is left out: its badge says so, beside the buttons that the member is using. */
const namesToShow = (unsent) =>
  unsent
    .filter(({ text, refusal }) => text || refusal)
    .map(({ requestId, refusal }) => `${requestId} ${refusal}`);

/**
 * Keeps a timeline's end in view for a reader who scrolled to it, and goes there for each unsent
 * comment and refusal. For one who is reading further up, it counts in `unseen` what others have
 * added since. `events` are newest first.
 */
export function useTimelineScroll(events, unsent, userId) {
  const scroller = useRef(null);
  const view = useRef({ offset: 0, height: 0, content: 0, following: false });
  const shown = useRef([]);
  const newest = events[0]?.seq;
  const [seenUpTo, setSeenUpTo] = useState(newest);
  // Restoring a backup takes the newest event back.
  if (newest < (seenUpTo ?? Infinity)) setSeenUpTo(newest);

  function resize(sizes) {
    Object.assign(view.current, sizes);
    if (view.current.following) scroller.current?.scrollToEnd({ animated: false });
    if (view.current.following || isAtEnd(view.current)) setSeenUpTo(newest);
  }

  useEffect(() => {
    const names = namesToShow(unsent);
    if (names.some((name) => !shown.current.includes(name))) {
      view.current.following = true;
      scroller.current.scrollToEnd({ animated: false });
    }
    shown.current = names;
  }, [unsent]);

  return {
    unseen: events.filter(({ seq, authorId }) => seq > seenUpTo && authorId !== userId).length,

    showEnd() {
      resize({ following: true });
    },

    scrollProps: {
      ref: scroller,
      scrollEventThrottle: 50,
      onLayout: ({ nativeEvent }) => resize({ height: nativeEvent.layout.height }),
      onContentSizeChange: (width, content) => resize({ content }),
      onScroll({ nativeEvent: { contentOffset, layoutMeasurement, contentSize } }) {
        const offset = contentOffset.y;
        // A composer that empties, or a bubble that shrinks, also moves the offset up.
        const sizes = { height: layoutMeasurement.height, content: contentSize.height };
        const wasResized = Object.entries(sizes).some(
          ([name, size]) => Math.abs(size - view.current[name]) > 1,
        );
        const movedUp = offset < view.current.offset && !wasResized;
        view.current.offset = offset;
        if (isAtEnd({ offset, ...sizes })) {
          view.current.following ||= offset > 0;
          setSeenUpTo(newest);
        } else if (movedUp) view.current.following = false;
      },
    },
  };
}
