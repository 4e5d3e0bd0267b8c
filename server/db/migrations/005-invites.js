export const invites = () => [];
