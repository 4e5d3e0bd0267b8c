/** Follows real time until it is set or advanced; from then on it moves only when told to. */
export function createClock(start) {
  let fixed = null;
  const clock = {
    now: () => fixed ?? Date.now(),
    set(time) {
      fixed = new Date(time).getTime();
    },
    advance(milliseconds) {
      fixed = clock.now() + milliseconds;
    },
  };
  if (start !== undefined) clock.set(start);
  return clock;
}
