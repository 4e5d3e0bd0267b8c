import { router } from 'expo-router';
import { useState } from 'react';
import { ROLE_LABELS } from '@domain/roles';
import { AddButton } from '@/components/admin/add-button';
import { MemberSheet } from '@/components/admin/member-sheet';
import { PagedList } from '@/components/lists/paged-list';
import {
  Avatar,
  Badge,
  Chip,
  EmptyState,
  ListRow,
  Screen,
  SearchField,
  Text,
} from '@/components/ui';
import { useDebounced } from '@/hooks/use-debounced';
import { useInvites } from '@/hooks/use-invites';
import { useMembers } from '@/hooks/use-members';
import { useHasSeveralSites } from '@/hooks/use-sites';
import { useMember } from '@/stores/session';
import { countScope } from '@/utils/scope-words';

const ROLE_TONES = { admin: 'accent', manager: 'good', staff: 'quiet' };

export default function MembersScreen() {
  const me = useMember();
  const [search, setSearch] = useState('');
  const members = useMembers({ q: useDebounced(search).trim() });
  const hasInvites = useInvites().items.length > 0;
  // Asked for now, so that the sheet does not grow under a thumb.
  useHasSeveralSites();
  // The member outlives `visible`, so that the sheet has something to show as it slides away.
  // Each opening starts afresh, without the last one's code or failure.
  const [sheet, setSheet] = useState(null);

  return (
    <Screen
      title="Members"
      scroll={false}
      actions={<AddButton label="Invite" onPress={() => router.push('/settings/members/invite')} />}
    >
      <SearchField
        label="Search members"
        placeholder="Search by name or email"
        value={search}
        onChangeText={setSearch}
        className="px-4 pb-2 pt-1"
      />
      {hasInvites && (
        <Chip
          icon="key-outline"
          label="Open invites"
          trailingIcon="chevron-right"
          className="mx-4 mb-1 self-start"
          onPress={() => router.push('/settings/members/invites')}
        />
      )}
      <PagedList
        list={members}
        label="Members"
        renderRow={(member) => (
          <ListRow
            leading={<Avatar name={member.name} />}
            title={member.userId === me.userId ? `${member.name} (you)` : member.name}
            subtitle={member.email}
            trailing={<Badge tone={ROLE_TONES[member.role]} label={ROLE_LABELS[member.role]} />}
            onPress={() =>
              setSheet((last) => ({ member, visible: true, opening: (last?.opening ?? 0) + 1 }))
            }
          >
            {member.scope && (
              <Text variant="detail" tone="accent">
                {countScope(member.scope)}
              </Text>
            )}
          </ListRow>
        )}
        empty={
          <EmptyState
            icon="magnify"
            title="No members match"
            message="Try fewer or different words."
          />
        }
      />
      {sheet && (
        <MemberSheet
          key={sheet.opening}
          member={
            members.items.find(({ userId }) => userId === sheet.member.userId) ?? sheet.member
          }
          hasInvites={hasInvites}
          visible={sheet.visible}
          onClose={() => setSheet({ ...sheet, visible: false })}
        />
      )}
    </Screen>
  );
}
