// From a figure to exactly the records behind it: whatever filter the list had gives way.
import { router } from 'expo-router';
import { useFeedFilter, useTicketFilter } from '@/stores/filters';

/** From a screen above the tabs, `navigate` would stack a second set of them. */
const openTab = (path) => (router.canDismiss() ? router.dismissTo(path) : router.navigate(path));

/** `narrower` has the days, and any scores. */
export function openResponses({ kind, survey, region, site }, narrower) {
  useFeedFilter
    .getState()
    .replace({ ...(survey ? { survey } : { kind }), region, site, ...narrower });
  openTab('/feed');
}

export function openUnresolvedTickets({ region = null, site }, narrower) {
  useTicketFilter.getState().replace({ segment: 'open', region, site, ...narrower });
  openTab('/tickets');
}
