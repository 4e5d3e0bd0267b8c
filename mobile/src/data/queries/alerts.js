import { LIMITS } from '@domain/limits';
import { alertsApi } from '@/data/api/alerts';
import { queryClient, settled } from '@/data/queries/client';
import { keptOffline } from '@/data/queries/offline';
import { asPages, editRows, pagedQuery } from '@/data/queries/pages';

const ALERTS = ['alerts'];
const UNREAD = ['unread'];

export const alertListQuery = (filter) =>
  pagedQuery({
    queryKey: [...ALERTS, filter],
    fetchPage: (page) => alertsApi.list({ ...filter, ...page }),
  });

/** The tab bar always follows this page for its `unreadCount`, so it is also the copy for offline. */
export const newestAlertsQuery = () => ({
  ...pagedQuery({ queryKey: UNREAD, fetchPage: alertsApi.list }),
  ...keptOffline(UNREAD, { pinned: true }),
});

/** What a page's `unreadCount` becomes once these alerts are read. At its cap it means "many". */
export function unreadWithout({ items, unreadCount }, ids) {
  if (unreadCount >= LIMITS.unreadCount) return unreadCount;
  const counted = new Set(ids);
  for (const { id, read } of items) if (read) counted.delete(id);
  return Math.max(0, unreadCount - counted.size);
}

export async function showAsRead(id) {
  // A fetch under way may still say unread, so it has to land first.
  await Promise.all([ALERTS, UNREAD].map(settled));
  queryClient.setQueryData(UNREAD, (data) => {
    const page = data?.pages[0];
    return page && asPages({ ...page, unreadCount: id ? unreadWithout(page, [id]) : 0 });
  });
  const mark = (row) => (!id || row.id === id ? { ...row, read: true } : row);
  editRows(UNREAD, (rows) => rows.map(mark));
  editRows(ALERTS, (rows, { filter }) =>
    rows.map(mark).filter((row) => !(filter.unread && row.read)),
  );
}

export const showAllAsRead = () => showAsRead(null);
