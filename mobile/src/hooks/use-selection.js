import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { listPosition } from '@domain/tickets';

const NONE = { isAll: false, ticked: [] };

/**
 * Whether a ticket is still in the list. A long list drops its furthest rows, so one that is missing
 * has left only if its place is among those that are loaded.
 */
function isListed(ticket, { items, hasAbove, hasMore }) {
  if (items.some(({ id }) => id === ticket.id)) return true;
  const [place, places] = [listPosition(ticket), items.map(listPosition)];
  return (hasAbove && place < Math.min(...places)) || (hasMore && place > Math.max(...places));
}

const chosenIn = (list, { isAll, ticked }) =>
  isAll ? list.items : ticked.filter((ticket) => isListed(ticket, list));

/**
 * Choosing tickets from a list of `useTickets`: those in `ids`, or with `isAll` all that match, loaded
 * or not. Another filter starts with none, so that nothing out of sight is ever changed.
 */
export function useSelection(list) {
  const [stored, setStored] = useState(null);
  if (stored && stored.listId !== list.id) setStored({ ...NONE, listId: list.id });
  const chosen = chosenIn(list, stored ?? NONE);

  // So that `toggle` stays the same function, and a tap draws only its own row again.
  const latest = useRef(null);
  useLayoutEffect(() => {
    latest.current = { chosen, listId: list.id };
  });
  const toggle = useCallback((ticket) => {
    const { chosen, listId } = latest.current;
    const others = chosen.filter(({ id }) => id !== ticket.id);
    const ticked = others.length < chosen.length ? others : [...chosen, ticket];
    setStored({ isAll: false, ticked, listId });
  }, []);

  return {
    isOn: Boolean(stored),
    isAll: Boolean(stored?.isAll),
    ids: chosen.map(({ id }) => id),
    toggle,
    chooseNone: () => setStored({ ...NONE, listId: list.id }),
    chooseAll: () => setStored({ ...NONE, isAll: true, listId: list.id }),
    stop: () => setStored(null),
  };
}
