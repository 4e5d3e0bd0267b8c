import { router } from 'expo-router';
import { ROLE_LABELS } from '@domain/roles';
import { plural } from '@domain/text';
import { AddButton } from '@/components/admin/add-button';
import { PagedList } from '@/components/lists/paged-list';
import { Button, EmptyState, Failure, ListRow, Screen, Text, useConfirm } from '@/components/ui';
import { useInvites, useWithdrawInvite } from '@/hooks/use-invites';
import { useScopeWords } from '@/hooks/use-scope';
import { useTimeZone } from '@/stores/session';
import { formatDateTime } from '@/utils/dates';

const QUESTION = {
  title: 'Withdraw this invite?',
  message: 'Its code, link and QR code stop working. Those who have joined with it stay.',
  action: 'Withdraw invite',
  danger: true,
};

function InviteRow({ invite, busy, onWithdraw }) {
  const title = [ROLE_LABELS[invite.role], useScopeWords(invite.scope)].filter(Boolean).join(' · ');
  const until = formatDateTime(invite.expiresAt, useTimeZone());
  return (
    <ListRow
      title={title}
      subtitle={`${plural(invite.usesLeft, 'use')} left · From ${invite.issuedByName}`}
      trailing={
        <Button
          compact
          variant="danger"
          label="Withdraw"
          aria-label={`Withdraw ${title}`}
          busy={busy}
          onPress={onWithdraw}
        />
      }
    >
      <Text variant="detail" tone="quiet">{`Until ${until}`}</Text>
    </ListRow>
  );
}

export default function InvitesScreen() {
  const invites = useInvites();
  const withdrawal = useWithdrawInvite();
  const [confirm, dialog] = useConfirm();
  return (
    <Screen
      title="Invites"
      scroll={false}
      actions={<AddButton label="Invite" onPress={() => router.push('/settings/members/invite')} />}
    >
      <Failure of={withdrawal} className="mx-4 mb-2" />
      <PagedList
        list={invites}
        label="Invites"
        renderRow={(invite) => (
          <InviteRow
            invite={invite}
            busy={withdrawal.isPending && withdrawal.variables === invite.id}
            onWithdraw={async () => (await confirm(QUESTION)) && withdrawal.mutate(invite.id)}
          />
        )}
        empty={
          <EmptyState
            icon="key-outline"
            title="No open invites"
            message="An invite is listed here until it is used up, withdrawn or 7 days old."
          />
        }
      />
      {dialog}
    </Screen>
  );
}
