import { useEffect, useRef } from 'react';

const PAUSE_MS = 300;

function sortCells(scroller) {
  const cells = [...scroller.querySelectorAll('[data-row]')].map((row) => row.parentElement);
  const sorted = [...cells].sort((a, b) => a.offsetTop - b.offsetTop);
  if (sorted.every((cell, index) => cell === cells[index])) return;
  // Moving the focused row would drop its focus, and a click that is under way.
  const fixed = Math.max(
    0,
    sorted.findIndex((cell) => cell.matches(':focus-within')),
  );
  sorted[fixed].before(...sorted.slice(0, fixed));
  sorted[fixed].after(...sorted.slice(fixed + 1));
}

/**
 * Recycling shuffles rows in the document, which is the order that the Tab key and screen readers
 * follow. Call the result after each layout, and they are sorted once the list is still.
 */
export function useReadingOrder(list) {
  const timer = useRef(null);
  useEffect(() => () => clearTimeout(timer.current), []);
  return () => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => sortCells(list.current.getScrollableNode()), PAUSE_MS);
  };
}
