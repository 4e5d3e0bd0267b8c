import { useInfiniteQuery } from '@tanstack/react-query';
import { alertsApi } from '@/data/api/alerts';
import {
  alertListQuery,
  newestAlertsQuery,
  showAllAsRead,
  unreadWithout,
} from '@/data/queries/alerts';
import { queueAlertRead } from '@/data/queue/queue';
import { useLiveList } from '@/hooks/use-live-list';
import { useQueuedWrite, useUnsentReads } from '@/hooks/use-queue';
import { useStoredRows } from '@/hooks/use-stored-rows';
import { useWrite } from '@/hooks/use-write';

const matches = () => true;

export function useAlerts() {
  const list = useLiveList(alertListQuery(), { event: 'alert:new', matches, onlyGrows: true });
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
