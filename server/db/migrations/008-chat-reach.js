export const chatReach = () => [];
