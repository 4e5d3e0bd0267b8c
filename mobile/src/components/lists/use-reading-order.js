/** A phone's screen reader goes by where rows are drawn, so there is nothing to put right. */
export const useReadingOrder = () => undefined;
