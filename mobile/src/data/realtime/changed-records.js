// Follows `records:changed`, which names kinds of record and carries none.
import { sitesApi } from '@/data/api/sites';
import { surveysApi } from '@/data/api/surveys';
import { REFETCH_REST_MS } from '@/data/queries/client';
import { onHint } from '@/data/realtime/hints';
import { useDashboardFilter, useFeedFilter, useTicketFilter } from '@/stores/filters';
import { throttle } from '@/utils/throttle';

const TICKETS = ['tickets', 'ticket', 'response-tickets', 'timeline'];
const ALERTS = ['alerts', 'unread'];
const ANSWERS = ['responses', 'response', 'kpis'];

/** Other queries that show a kind of record, or its name, than those under the kind's own key. */
const ALSO_SHOWN_IN = {
  sites: ['surveys', 'rules', ...ANSWERS, ...TICKETS, ...ALERTS],
  surveys: ['sites', 'rules', ...ANSWERS, ...ALERTS],
  members: TICKETS,
  alerts: ALERTS,
  responses: ANSWERS,
};

/** A filter holds the name of the record that it chose, to show on its chip. */
async function renameChosen(field, api) {
  for (const { getState } of [useDashboardFilter, useFeedFilter, useTicketFilter]) {
    const chosen = getState().filter[field];
    // A read that fails is followed by a resync.
    const record = chosen && (await api.get(chosen.id).catch(() => null));
    if (record && record.name !== chosen.name && getState().filter[field] === chosen) {
      getState().change({ [field]: { ...chosen, name: record.name } });
    }
  }
}

/** `refreshSoon` takes the first part of a query key. */
export function followChangedRecords(refreshSoon) {
  const renames = {
    sites: throttle(() => renameChosen('site', sitesApi), REFETCH_REST_MS),
    surveys: throttle(() => renameChosen('survey', surveysApi), REFETCH_REST_MS),
  };

  function onChanges(changes) {
    const kinds = [...new Set(changes.flatMap((change) => change.kinds))];
    new Set(kinds.flatMap((kind) => [kind, ...(ALSO_SHOWN_IN[kind] ?? [])])).forEach(refreshSoon);
    for (const kind of kinds) renames[kind]?.();
  }

  const stops = [
    onHint('records:changed', onChanges),
    onHint('resync', renames.sites),
    onHint('resync', renames.surveys),
  ];
  return () => stops.forEach((stop) => stop());
}
