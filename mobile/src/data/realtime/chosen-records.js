// A filter holds the name of each record that it chose, to show on its chip. This follows a rename,
// and takes off a record that has gone, which would otherwise leave a list empty for good.
import { membersApi } from '@/data/api/members';
import { regionsApi } from '@/data/api/regions';
import { sitesApi } from '@/data/api/sites';
import { surveysApi } from '@/data/api/surveys';
import { REFETCH_REST_MS } from '@/data/queries/client';
import { onHint } from '@/data/realtime/hints';
import { FILTER_STORES, UNASSIGNED } from '@/stores/filters';
import { throttle } from '@/utils/throttle';

const CHOICES = [
  { field: 'survey', kind: 'surveys', api: surveysApi },
  { field: 'region', kind: 'regions', api: regionsApi },
  { field: 'site', kind: 'sites', api: sitesApi },
  { field: 'assignee', kind: 'members', api: membersApi },
];

async function asItIsNow(chosen, api) {
  try {
    const { name } = await api.get(chosen.id);
    return name === chosen.name ? chosen : { ...chosen, name };
  } catch (error) {
    // Any other failure is followed by a resync.
    return error.isRefusal ? null : chosen;
  }
}

async function checkFilters({ field, api }) {
  for (const { getState } of Object.values(FILTER_STORES)) {
    const chosen = getState().filter[field];
    if (!chosen || chosen.id === UNASSIGNED.id) continue;
    const now = await asItIsNow(chosen, api);
    if (now !== chosen && getState().filter[field] === chosen) getState().change({ [field]: now });
  }
}

export function followChosenRecords() {
  const stops = CHOICES.flatMap((choice) => {
    const check = throttle(() => checkFilters(choice), REFETCH_REST_MS);
    const isNamed = ({ kinds }) => kinds.includes(choice.kind);
    return [
      onHint('records:changed', (changes) => changes.some(isNamed) && check()),
      onHint('resync', check),
    ];
  });
  return () => stops.forEach((stop) => stop());
}
