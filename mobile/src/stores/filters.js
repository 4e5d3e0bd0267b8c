import { DEFAULT_PERIOD } from '@domain/calendar';
import { NOBODY } from '@domain/tickets';
import { create } from 'zustand';

/**
 * `clear` takes off what narrows a list, and keeps the `view`, such as its segment. `replace` starts
 * from the defaults of both.
 */
const filterStore = (blank, view) =>
  create((set, get) => ({
    filter: { ...view, ...blank },
    change: (changes) => set({ filter: { ...get().filter, ...changes } }),
    clear: () => get().change(blank),
    replace: (filter) => set({ filter: { ...view, ...blank, ...filter } }),
  }));

export const NO_FEED_FILTER = {
  kind: null,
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
export const NO_TICKET_FILTER = {
  region: null,
  site: null,
  priority: null,
  assignee: null,
  overdue: null,
  q: '',
};
export const NO_ALERT_FILTER = { unread: null, type: null, region: null, site: null };

/** As a ticket filter's `assignee`. */
export const UNASSIGNED = { id: NOBODY, name: 'Unassigned' };

export const useDashboardFilter = filterStore(
  { survey: null, region: null, site: null },
  { period: DEFAULT_PERIOD },
);
export const useFeedFilter = filterStore(NO_FEED_FILTER);
/** With no segment, the member gets the one that they start on. */
export const useTicketFilter = filterStore(NO_TICKET_FILTER, { segment: null });
export const useAlertFilter = filterStore(NO_ALERT_FILTER);

export const FILTER_STORES = {
  dashboard: useDashboardFilter,
  feed: useFeedFilter,
  tickets: useTicketFilter,
  alerts: useAlertFilter,
};

export function clearFilters() {
  for (const store of Object.values(FILTER_STORES)) store.getState().replace({});
}

/** Filters and forms hold `{ id, name }` so that they can show the name; the server takes ids. */
export const idsOf = ({ survey, region, site, assignee, ...rest }) => ({
  ...rest,
  ...(survey && { surveyId: survey.id }),
  ...(region && { regionId: region.id }),
  ...(site && { siteId: site.id }),
  ...(assignee && { assigneeId: assignee.id }),
});
