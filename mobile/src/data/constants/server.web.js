/** A browser talks to the server that it loaded the app from. */
export const ASKS_FOR_SERVER = false;
export const DEFAULT_SERVER_URL = window.location.origin;
