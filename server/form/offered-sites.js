import { listSites } from '../sites/sites.js';
import { bytesOnPage } from './pages.js';

const MOST_SITES = 60;
// What is left of a page's 15 KB when all its other texts are as long as they can be.
const ROOM_BYTES = 3600;
const MARKUP_BYTES = 42;

/** The survey's listed sites that match `q`, as far as they fit. `more` is true if some did not. */
export async function offeredSites({ db, survey }, q) {
  if (survey.siteIds === '[]') return { sites: [], more: false };
  const filter = { surveyId: survey.id, archived: 'false', q, limit: MOST_SITES };
  const { items, nextCursor } = await listSites(db, filter);
  let room = ROOM_BYTES;
  const sites = items.filter(({ name }) => (room -= MARKUP_BYTES + bytesOnPage(name)) >= 0);
  return { sites, more: nextCursor !== null || sites.length < items.length };
}
