import { membersApi } from '@/data/api/members';
import { editRows } from '@/data/queries/pages';
import { useCollection } from '@/hooks/use-paged-list';
import { useWrite } from '@/hooks/use-write';

export const useMembers = (query, options) => useCollection('members', membersApi, query, options);

export const useInvite = () => useWrite(membersApi.invite);

export const useChangeRole = () =>
  useWrite(membersApi.changeRole, {
    refreshes: ['members'],
    // Until the list is refetched the old role would show again, and choosing it would do nothing.
    onSuccess: (result, { userId, role }) =>
      editRows(['members', 'list'], (rows) =>
        rows.map((row) => (row.userId === userId ? { ...row, role } : row)),
      ),
  });

export const useRemoveMember = () => useWrite(membersApi.remove, { refreshes: ['members'] });

export const useResetCode = () => useWrite(membersApi.issueResetCode);
