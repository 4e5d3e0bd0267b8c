import { DEFAULT_PERIOD } from '@domain/calendar';
import { create } from 'zustand';

const filterStore = (initial) =>
  create((set) => ({
    filter: initial,
    change: (changes) => set(({ filter }) => ({ filter: { ...filter, ...changes } })),
    clear: () => set({ filter: initial }),
  }));

export const NO_FEED_FILTER = {
  survey: null,
  region: null,
  site: null,
  minScore: null,
  maxScore: null,
  from: null,
  to: null,
  hasComment: null,
  q: '',
  inAnswers: null,
};
export const NO_TICKET_FILTER = { region: null, site: null, priority: null, assignee: null, q: '' };

export const useDashboardFilter = filterStore({
  period: DEFAULT_PERIOD,
  survey: null,
  region: null,
  site: null,
});
export const useFeedFilter = filterStore(NO_FEED_FILTER);
export const useTicketFilter = filterStore(NO_TICKET_FILTER);

export function clearFilters() {
  for (const store of [useDashboardFilter, useFeedFilter, useTicketFilter]) {
    store.getState().clear();
  }
}

/** Filters and forms hold `{ id, name }` so that they can show the name; the server takes ids. */
export const idsOf = ({ survey, region, site, assignee, ...rest }) => ({
  ...rest,
  ...(survey && { surveyId: survey.id }),
  ...(region && { regionId: region.id }),
  ...(site && { siteId: site.id }),
  ...(assignee && { assigneeId: assignee.id }),
});
