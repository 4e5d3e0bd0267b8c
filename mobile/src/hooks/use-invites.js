import { unlessAlreadyGone } from '@/data/api/api-error';
import { invitesApi } from '@/data/api/invites';
import { editRows } from '@/data/queries/pages';
import { useCollection } from '@/hooks/use-paged-list';
import { useWrite } from '@/hooks/use-write';

export const useInvites = () => useCollection('invites', invitesApi);

export const useInvite = () => useWrite(invitesApi.create, { refreshes: ['invites'] });

export const useWithdrawInvite = () =>
  useWrite((id) => invitesApi.withdraw(id).catch(unlessAlreadyGone), {
    refreshes: ['invites'],
    onSuccess: (result, id) =>
      editRows(['invites', 'list'], (rows) => rows.filter((row) => row.id !== id)),
  });
