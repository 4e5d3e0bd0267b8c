import { router } from 'expo-router';
import { FORMER_MEMBER } from '@domain/roles';
import { DeleteOrganisationButton } from '@/components/admin/delete-organisation-button';
import { SoleAdminCard } from '@/components/admin/sole-admin-card';
import { Consequences } from '@/components/consequences';
import { Button, Failure, Screen, Text, useConfirm } from '@/components/ui';
import { useDeleteAccount } from '@/hooks/use-account';
import { useSoleAdmin } from '@/hooks/use-members';
import { useMay } from '@/stores/session';

const GOES = [
  'Your account, with your name, email and password',
  'Your place on unresolved tickets, which become unassigned',
  'What this device has saved, and anything it has not sent',
];

const GOES_WITH_AN_ADMIN = [...GOES, 'The invites and reset codes that you issued'];

const STAYS = [
  `Ticket timelines, where your name becomes “${FORMER_MEMBER}”`,
  'The text of comments that you typed',
  'Messages already posted in chat, and replies that you wrote from chat',
];

function Deletion({ isChecking }) {
  const goes = useMay('administer') ? GOES_WITH_AN_ADMIN : GOES;
  const deletion = useDeleteAccount();
  const [confirm, dialog] = useConfirm();

  async function ask() {
    const agreed = await confirm({
      title: 'Delete your data for good?',
      message:
        'Your account, name and email are deleted, and this can’t be undone. Comments that you typed, messages already in chat and replies written from chat remain.',
      action: 'Delete for good',
      danger: true,
    });
    if (agreed) deletion.mutate();
  }

  return (
    <>
      <Consequences goes={goes} stays={STAYS} />
      <Failure of={deletion} />
      <Button
        variant="destructive"
        label="Delete my data"
        busy={isChecking || deletion.isPending}
        onPress={ask}
      />
      {dialog}
    </>
  );
}

function WaysToLeave() {
  return (
    <SoleAdminCard>
      <Button
        variant="secondary"
        label="Choose another admin"
        onPress={() => router.push('/settings/members')}
      />
      <Text tone="quiet">
        If nobody needs the organisation any more, you can delete it. Your data goes with it.
      </Text>
      <DeleteOrganisationButton />
    </SoleAdminCard>
  );
}

export default function DeleteDataScreen() {
  const soleAdmin = useSoleAdmin();
  return (
    <Screen title="Delete my data">
      {soleAdmin.data ? <WaysToLeave /> : <Deletion isChecking={soleAdmin.isLoading} />}
    </Screen>
  );
}
