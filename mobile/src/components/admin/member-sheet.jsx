import { FORMER_MEMBER, ROLE_LABELS } from '@domain/roles';
import { Button, Failure, Sheet, Text, useConfirm } from '@/components/ui';
import { useChangeRole, useRemoveMember, useResetCode } from '@/hooks/use-members';
import { useMember } from '@/stores/session';
import { OneTimeCode } from './one-time-code';
import { RoleChoice } from './role-choice';

export function MemberSheet({ member, visible, onClose }) {
  const { userId, name, email } = member;
  const isMe = useMember().userId === userId;
  const roleChange = useChangeRole();
  const removal = useRemoveMember();
  const reset = useResetCode();
  const [confirm, dialog] = useConfirm();

  async function changeRole(role) {
    const stepDown = {
      title: `Change your own role to ${ROLE_LABELS[role]}?`,
      message: 'You lose these settings at once, and only another admin can give them back.',
      action: 'Change my role',
      danger: true,
    };
    if (role !== member.role && (!isMe || (await confirm(stepDown))))
      roleChange.mutate({ userId, role });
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
      <RoleChoice
        value={roleChange.isPending ? roleChange.variables.role : member.role}
        onChange={changeRole}
      />
      <Failure of={[roleChange, removal, reset]} />
      {reset.data && (
        <OneTimeCode name="reset code" enteredUnder="Forgot your password?" {...reset.data} />
      )}
      {!reset.data && (
        <Button
          variant="secondary"
          icon="lock-reset"
          label="Issue a reset code"
          busy={reset.isPending}
          onPress={() => reset.mutate(userId)}
        />
      )}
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
