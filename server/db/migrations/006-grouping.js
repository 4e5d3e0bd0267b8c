export const grouping = () => [];
