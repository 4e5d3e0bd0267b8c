/** Calls `listener` with the key that another tab changed, or null if it cleared them all. */
export function onWriteFromOtherTab(listener) {
  const relay = (event) => listener(event.key);
  window.addEventListener('storage', relay);
  return () => window.removeEventListener('storage', relay);
}
