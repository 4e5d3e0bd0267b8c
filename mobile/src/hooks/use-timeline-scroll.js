import { useRef, useState } from 'react';

const NEAR_END_PX = 80;

/**
 * Keeps a timeline's end in view for a reader who scrolled to it. For one who is reading further
 * up, it counts in `unseen` what others have added since. `events` are newest first.
 */
export function useTimelineScroll(events, userId) {
  const scroller = useRef(null);
  const view = useRef({ offset: 0, height: 0, content: 0, following: false });
  const newest = events[0]?.seq;
  const [seenUpTo, setSeenUpTo] = useState(newest);
  if (seenUpTo === undefined && newest !== undefined) setSeenUpTo(newest);

  const isAtEnd = ({ offset, height, content }) => offset + height >= content - NEAR_END_PX;

  function resize(sizes) {
    Object.assign(view.current, sizes);
    if (view.current.following) scroller.current.scrollToEnd({ animated: false });
    if (view.current.following || isAtEnd(view.current)) setSeenUpTo(newest);
  }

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
      onScroll({ nativeEvent }) {
        const movedUp = nativeEvent.contentOffset.y < view.current.offset;
        view.current.offset = nativeEvent.contentOffset.y;
        if (isAtEnd(view.current)) {
          view.current.following = view.current.offset > 0;
          setSeenUpTo(newest);
        } else if (movedUp) view.current.following = false;
      },
    },
  };
}
