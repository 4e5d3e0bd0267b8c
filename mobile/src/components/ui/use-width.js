import { useState } from 'react';

/** A view's width, for drawings that need it in pixels: give the view the second value as `onLayout`. */
export function useWidth() {
  const [width, setWidth] = useState(0);
  // A screen that is covered by another measures 0 on the web.
  return [width, ({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)];
}
