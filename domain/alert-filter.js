/** The alerts' filter, for one alert. The server's SQL is tested against this. */
export const matchesAlertFilter = (alert, { unread, type, siteId, regionId }) =>
  (unread ?? !alert.read) !== alert.read &&
  (!type || alert.type === type) &&
  (!siteId || alert.siteId === siteId) &&
  (!regionId || alert.regionId === regionId);
