import { create } from 'zustand';

/** How many forms, in front or covered, hold something that has not been saved. */
export const useDrafts = create(() => 0);

/** Counts one more, until the result is called. */
export function holdDraft() {
  useDrafts.setState((count) => count + 1);
  return () => useDrafts.setState((count) => count - 1);
}
