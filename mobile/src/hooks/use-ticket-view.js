import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { keywordsOf } from '@domain/keywords';
import { numberSought } from '@domain/tickets';
import { SEGMENT_LOOKS } from '@/data/constants/segments';
import { compact } from '@/data/queries/client';
import { segmentsOf } from '@/data/queries/tickets';
import { useDebounced } from '@/hooks/use-debounced';
import { idsOf, useTicketFilter } from '@/stores/filters';
import { useMember } from '@/stores/session';

/** A link to a segment, as in a notification, shows all of it. The next change ends the link. */
function useLinkedSegment() {
  const { segment } = useLocalSearchParams();
  const navigation = useNavigation();
  useEffect(() => {
    if (!segment) return;
    useTicketFilter.getState().replace({ segment });
    return useTicketFilter.subscribe(() => navigation.setParams({ segment: undefined }));
  }, [segment, navigation]);
}

/** What the Tickets screen lists: its `segment`, the `filter` that applies there, and their `query`. */
export function useTicketView() {
  useLinkedSegment();
  const chosen = useTicketFilter(({ filter }) => filter);
  const segments = segmentsOf(useMember()).map((value) => ({ value, ...SEGMENT_LOOKS[value] }));
  const segment = segments.find(({ value }) => value === chosen.segment) ?? segments[0];
  const q = useDebounced(keywordsOf(chosen.q).length > 0 ? chosen.q.trim() : '');
  // A number names one ticket, which no filter left on since last week should hide.
  const narrowing = numberSought(q) ? {} : { ...chosen, [segment.ignores]: null };
  const filter = compact({ ...narrowing, q, segment: segment.value });
  return { segments, segment, filter, query: idsOf(filter) };
}
