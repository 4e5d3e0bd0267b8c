export const imports = () => [];
