import { membersApi } from '@/data/api/members';
import { editRows } from '@/data/queries/pages';
import { useCollection } from '@/hooks/use-paged-list';
import { useRead } from '@/hooks/use-read';
import { useWrite } from '@/hooks/use-write';
import { useMay } from '@/stores/session';

export const useMembers = (query, options) => useCollection('members', membersApi, query, options);

export const useChangeAccess = () =>
  useWrite(membersApi.changeAccess, {
    refreshes: ['members'],
    // Until the list is refetched the old role would show again, and choosing it would do nothing.
    onSuccess: (member) =>
      editRows(['members', 'list'], (rows) =>
        rows.map((row) => (row.userId === member.userId ? member : row)),
      ),
  });

export const useRemoveMember = () => useWrite(membersApi.remove, { refreshes: ['members'] });

export const useResetCode = () => useWrite(membersApi.issueResetCode);

/** True once the `issued` code has been used, replaced or withdrawn. */
export const useResetCodeHasEnded = (userId, issued) =>
  useRead({
    queryKey: ['members', 'reset code', userId, issued?.expiresAt],
    queryFn: async () => (await membersApi.resetCodeState(userId)).expiresAt !== issued.expiresAt,
    enabled: Boolean(issued),
  }).data === true;

/** Its `data` is true if nobody else is an admin, so that this member cannot step down. */
export const useSoleAdmin = () =>
  useRead({
    queryKey: ['members', 'sole admin'],
    queryFn: async () => (await membersApi.list({ role: 'admin', limit: 2 })).items.length === 1,
    enabled: useMay('administer'),
  });
