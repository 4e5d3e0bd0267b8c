export const forms = () => [];
