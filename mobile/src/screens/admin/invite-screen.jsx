import { useState } from 'react';
import { ROLE_LABELS } from '@domain/roles';
import { OneTimeCode } from '@/components/admin/one-time-code';
import { RoleChoice } from '@/components/admin/role-choice';
import { Button, Card, CopyBox, Failure, Screen, SectionTitle } from '@/components/ui';
import { useInvite } from '@/hooks/use-members';
import { useSession } from '@/stores/session';

export default function InviteScreen() {
  const serverUrl = useSession((session) => session.serverUrl);
  const [role, setRole] = useState('staff');
  const invite = useInvite();
  return (
    <Screen title="Invite a member">
      {invite.data ? (
        <>
          <SectionTitle>{`${ROLE_LABELS[invite.data.role]} invite code`}</SectionTitle>
          <Card>
            <OneTimeCode
              name="invite code"
              enteredUnder="Join with an invite code"
              {...invite.data}
            />
          </Card>
          <SectionTitle>Server address, for their phone or browser</SectionTitle>
          <Card>
            <CopyBox name="address" text={serverUrl} />
          </Card>
          <Button variant="plain" label="Invite someone else" onPress={invite.reset} />
        </>
      ) : (
        <>
          <SectionTitle>Their role</SectionTitle>
          <RoleChoice value={role} onChange={setRole} />
          <Failure of={invite} />
          <Button
            label="Create invite code"
            busy={invite.isPending}
            onPress={() => invite.mutate({ role })}
          />
        </>
      )}
    </Screen>
  );
}
