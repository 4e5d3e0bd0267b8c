/** Each value once, without those that are unset. */
export const distinct = (values) => [...new Set(values.filter(Boolean))];
