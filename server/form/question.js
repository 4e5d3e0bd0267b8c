import { scoresOf } from '../../domain/kpi.js';
import { LIMITS } from '../../domain/limits.js';
import { digest } from '../digest.js';
import { newId } from '../ids.js';
import { offeredSites } from './offered-sites.js';
import { render } from './pages.js';
import { pathTo, queryString } from './visit.js';

/** What the list of sites posts until one is chosen. A blank `siteId` would mean no site. */
export const UNCHOSEN = 'unchosen';

/** `given` is what a refused post held, and `mistake` names the words that say why. */
export function questionPage(reply, visit, { sites, more }, { given = {}, mistake } = {}) {
  const { address, survey } = visit;
  // A blank form always has a new requestId. Back shows the filled one with its old id, except
  // where the next person must not see it.
  if (!survey.anonymous && !address.kiosk) reply.header('cache-control', 'private, no-cache');
  return render(reply, 'question', {
    ...visit,
    site: visit.site ?? (sites.length === 1 && !more ? sites[0] : undefined),
    choices: sites.length > 1 && !more ? sites : [],
    again: `../${pathTo(address)}`,
    // A post to the page's own address would drop the copy that Back shows.
    action: `../${pathTo({ ...address, sent: 1 })}`,
    requestId: newId('q', 20),
    scores: scoresOf(survey.kind),
    // The same after the form's code is replaced, so that a kiosk still sends what it has kept.
    outbox: digest(survey.id).slice(0, 12),
    given,
    mistake,
    LIMITS,
    UNCHOSEN,
  });
}

export const sitesToOffer = (visit) =>
  visit.address.site ? { sites: [], more: false } : offeredSites(visit);

/** The site is asked for first if there are too many for a list, and once for a kiosk. */
export async function firstPage(reply, visit) {
  const { kiosk, q } = visit.address;
  const offer = await sitesToOffer(visit);
  if (!offer.more && !(kiosk && offer.sites.length > 1)) return questionPage(reply, visit, offer);
  return render(reply, 'sites', {
    ...visit,
    ...(q ? await offeredSites(visit, q) : offer),
    searchable: offer.more,
    linkTo: ({ id }) => queryString({ site: id, kiosk: Number(kiosk) }),
    LIMITS,
  });
}
