import { atSite } from '@domain/responses';

/** The site's name, unless `title` has it already, as the titles that rules write do. */
export const siteUnlessIn = (title, siteName) =>
  [atSite(siteName), ` · ${siteName}`].some((words) => `${title} `.includes(`${words} `))
    ? null
    : siteName;

/** `place` is 'site' or 'region'. With a scope, "All sites" would read as the whole organisation. */
export const nameAll = (place, { scope }) => (scope ? `All your ${place}s` : `All ${place}s`);
