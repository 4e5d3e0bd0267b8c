/** The whole numbers from `first` to `last`, both included. */
export const range = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);
