/** A phone's screen reader announces a modal by its heading; see the web file. */
export const nameDialog = () => undefined;
