import { invitesApi } from '@/data/api/invites';
import { editRows } from '@/data/queries/pages';
import { useCollection } from '@/hooks/use-paged-list';
import { useWrite } from '@/hooks/use-write';

export const useInvites = () => useCollection('invites', invitesApi);

export const useInvite = () => useWrite(invitesApi.create, { refreshes: ['invites'] });

/** One that has ended meanwhile is as good as withdrawn. */
const withdraw = (id) =>
  invitesApi.withdraw(id).catch((error) => {
    if (error.code !== 'not_found') throw error;
  });

export const useWithdrawInvite = () =>
  useWrite(withdraw, {
    refreshes: ['invites'],
    onSuccess: (result, id) =>
      editRows(['invites', 'list'], (rows) => rows.filter((row) => row.id !== id)),
  });
