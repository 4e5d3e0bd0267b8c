export const figures = () => [];
