import { FORMER_MEMBER, ROLE_LABELS } from '@domain/roles';
import { Button, Failure, Notice, Sheet, Text, useConfirm } from '@/components/ui';
import {
  useChangeRole,
  useRemoveMember,
  useResetCode,
  useResetCodeHasEnded,
  useSoleAdmin,
} from '@/hooks/use-members';
import { useMember } from '@/stores/session';
import { OneTimeCode } from './one-time-code';
import { RoleChoice } from './role-choice';
import { SoleAdminCard } from './sole-admin-card';

function ResetCode({ userId, reset }) {
  const hasEnded = useResetCodeHasEnded(userId, reset.data);
  if (reset.data && !hasEnded) {
    return <OneTimeCode name="reset code" enteredUnder="Forgot your password?" {...reset.data} />;
  }
  return (
    <>
      {hasEnded && <Notice tone="quiet">That reset code has been used, or no longer works.</Notice>}
      <Button
        variant="secondary"
        icon="lock-reset"
        label="Issue a reset code"
        busy={reset.isPending}
        onPress={() => reset.mutate(userId)}
      />
    </>
  );
}

const steppingDownTo = (role) => ({
  title: `Change your own role to ${ROLE_LABELS[role]}?`,
  message: 'You lose these settings at once, and only another admin can give them back.',
  action: 'Change my role',
  danger: true,
});

const promoting = (name) => ({
  title: 'Make this member an admin?',
  message: `${name} will be able to change every setting, erase responses, remove any member, including you, and delete the organisation.`,
  action: 'Make admin',
});

export function MemberSheet({ member, visible, onClose }) {
  const { userId, name, email } = member;
  const isMe = useMember().userId === userId;
  const mustStay = useSoleAdmin().data && isMe;
  const roleChange = useChangeRole();
  const removal = useRemoveMember();
  const reset = useResetCode();
  const [confirm, dialog] = useConfirm();

  async function changeRole(role) {
    if (role === member.role) return;
    const question = isMe ? steppingDownTo(role) : role === 'admin' && promoting(name);
    if (!question || (await confirm(question))) roleChange.mutate({ userId, role });
  }

  async function remove() {
    const agreed = await confirm({
      title: 'Remove this member?',
      message: `${name} is signed out and their account is deleted. Their unresolved tickets become unassigned, and timelines show “${FORMER_MEMBER}”.`,
      action: 'Remove',
      danger: true,
    });
    if (agreed) removal.mutate(userId, { onSuccess: onClose });
  }

  return (
    <Sheet title={name} visible={visible} onClose={onClose}>
      <Text selectable tone="quiet" className="-mt-2 px-1">
        {email}
      </Text>
      {mustStay ? (
        <SoleAdminCard />
      ) : (
        <RoleChoice
          value={roleChange.isPending ? roleChange.variables.role : member.role}
          onChange={changeRole}
        />
      )}
      <Failure of={[roleChange, removal, reset]} />
      {!isMe && <ResetCode userId={userId} reset={reset} />}
      {!isMe && (
        <Button
          variant="danger"
          icon="account-remove-outline"
          label="Remove member"
          busy={removal.isPending}
          onPress={remove}
        />
      )}
      {dialog}
    </Sheet>
  );
}
