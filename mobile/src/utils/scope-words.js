import { plural } from '@domain/text';

const NAMES_SHOWN = 3;
const NO_SITES = 'No sites';

/** A scope narrows what a manager sees, but adds to what staff see. */
export const SCOPE_CHOICES = {
  manager: {
    without: { label: 'Every site', hint: 'All scores, answers, tickets and alerts' },
    with: { label: 'Only some sites', hint: 'Those sites, and their own tickets elsewhere' },
  },
  staff: {
    without: { label: 'No sites of their own', hint: 'They wait to be given a ticket' },
    with: { label: 'Some sites', hint: 'They can also take unassigned tickets there' },
  },
};

export const countScope = ({ regionIds, siteIds }) =>
  Object.entries({ region: regionIds.length, site: siteIds.length })
    .flatMap(([noun, count]) => (count > 0 ? plural(count, noun) : []))
    .join(' and ') || NO_SITES;

export function nameScope({ regions, sites }) {
  const names = [...regions, ...sites].map(({ name }) => name);
  const shown = names.slice(0, NAMES_SHOWN).join(', ') || NO_SITES;
  return names.length > NAMES_SHOWN ? `${shown} and ${names.length - NAMES_SHOWN} more` : shown;
}
