import { useQuery } from '@tanstack/react-query';
import { alertsApi } from '@/data/api/alerts';
import { settled } from '@/data/queries/client';
import { keptOffline } from '@/data/queries/offline';
import { editRows, pagedQuery } from '@/data/queries/pages';
import { useLiveList } from '@/hooks/use-live-list';
import { useWrite } from '@/hooks/use-write';

const ALERTS = ['alerts'];
const UNREAD = ['unread'];

export const useAlerts = () =>
  useLiveList(
    {
      ...pagedQuery({ queryKey: ALERTS, fetchPage: alertsApi.list, keepsFirstPage: true }),
      ...keptOffline(ALERTS, { pinned: true }),
    },
    { event: 'alert:new', matches: () => true, onlyGrows: true },
  );

export const useUnreadCount = () =>
  useQuery({
    queryKey: UNREAD,
    queryFn: async () => (await alertsApi.list({ limit: 1 })).unreadCount,
    ...keptOffline(UNREAD, { pinned: true }),
  }).data ?? 0;

async function showAsRead(isMeant) {
  // A fetch under way may still say unread, so it has to land first.
  await settled(ALERTS);
  editRows(ALERTS, (rows) => rows.map((row) => (isMeant(row) ? { ...row, read: true } : row)));
}

export const useMarkRead = () =>
  useWrite(alertsApi.markRead, {
    refreshes: UNREAD,
    onSuccess: (result, id) => showAsRead((alert) => alert.id === id),
  });

export const useMarkAllRead = () =>
  useWrite(alertsApi.markAllRead, { refreshes: UNREAD, onSuccess: () => showAsRead(() => true) });
