import { membersApi } from '@/data/api/members';
import { useCollection } from '@/hooks/use-paged-list';
import { useWrite } from '@/hooks/use-write';

export const useMembers = (query, options) => useCollection('members', membersApi, query, options);

export const useInvite = () => useWrite(membersApi.invite);

export const useChangeRole = () => useWrite(membersApi.changeRole, { refreshes: ['members'] });

export const useRemoveMember = () => useWrite(membersApi.remove, { refreshes: ['members'] });

export const useResetCode = () => useWrite(membersApi.issueResetCode);
