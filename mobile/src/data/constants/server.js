/** The server is self-hosted, so a phone has to be told where it is. */
export const ASKS_FOR_SERVER = true;
export const DEFAULT_SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
