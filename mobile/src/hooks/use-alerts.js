import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { matchesAlertFilter } from '@domain/alert-filter';
import { alertsApi } from '@/data/api/alerts';
import {
  alertListQuery,
  newestAlertsQuery,
  showAllAsRead,
  unreadWithout,
} from '@/data/queries/alerts';
import { compact } from '@/data/queries/client';
import { queueAlertRead } from '@/data/queue/queue';
import { useLiveList } from '@/hooks/use-live-list';
import { useQueuedWrite, useUnsentReads } from '@/hooks/use-queue';
import { useStoredRows } from '@/hooks/use-stored-rows';
import { useWrite } from '@/hooks/use-write';

export function useAlerts(query) {
  const filter = useShallow(compact)(query);
  const matches = useCallback((alert) => matchesAlertFilter(alert, filter), [filter]);
  const list = useLiveList(alertListQuery(filter), {
    event: 'alert:new',
    matches,
    onlyGrows: true,
  });
  return useStoredRows(list, newestAlertsQuery(), matches);
}

export function useUnreadCount() {
  const page = useInfiniteQuery(newestAlertsQuery()).data?.pages[0];
  const unsentReads = useUnsentReads();
  return page ? unreadWithout(page, unsentReads) : 0;
}

export const useMarkRead = () => useQueuedWrite(queueAlertRead);

/** Never queued: sent later, it would also mark alerts that the member has not seen. */
export const useMarkAllRead = () =>
  useWrite(alertsApi.markAllRead, {
    refreshes: newestAlertsQuery().queryKey,
    onSuccess: showAllAsRead,
  });
