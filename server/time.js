export const isoTime = (ms) => (ms === null ? null : new Date(ms).toISOString());
