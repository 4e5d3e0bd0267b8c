import { useState } from 'react';
import { FORMER_MEMBER, ROLE_LABELS } from '@domain/roles';
import { Button, Failure, Notice, Sheet, Text, useConfirm } from '@/components/ui';
import {
  useChangeAccess,
  useRemoveMember,
  useResetCode,
  useResetCodeHasEnded,
  useSoleAdmin,
} from '@/hooks/use-members';
import { useMember } from '@/stores/session';
import { MemberScopeEditor, MemberScopeRow } from './member-scope';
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
  message:
    'You lose these settings at once, and only another admin can give them back. The invites and reset codes that you issued stop working.',
  action: 'Change my role',
  danger: true,
});

const THEIR_CODES_END = 'The invites and reset codes that they issued stop working.';

const demoting = (name, role) => ({
  title: `Change this admin to ${ROLE_LABELS[role]}?`,
  message: `${name} loses these settings at once. ${THEIR_CODES_END}`,
  action: 'Change role',
  danger: true,
});

const removing = ({ name, role }, hasInvites) => ({
  title: 'Remove this member?',
  message: [
    `${name} is signed out and their account is deleted. Their unresolved tickets become unassigned, and timelines show “${FORMER_MEMBER}”.`,
    role === 'admin' && THEIR_CODES_END,
    hasInvites && 'If they know an invite that still works, withdraw it, or they can join again.',
  ]
    .filter(Boolean)
    .join(' '),
  action: 'Remove',
  danger: true,
});

const promoting = (name) => ({
  title: 'Make this member an admin?',
  message: `${name} will be able to change every setting, erase responses, remove any member, including you, and delete the organisation.`,
  action: 'Make admin',
});

function questionFor({ name, role: before }, role, isMe) {
  if (isMe) return steppingDownTo(role);
  if (before === 'admin') return demoting(name, role);
  return role === 'admin' ? promoting(name) : null;
}

function MemberActions({ member, hasInvites, onEditScope, onRemoved }) {
  const { userId } = member;
  const isMe = useMember().userId === userId;
  const mustStay = useSoleAdmin().data && isMe;
  const roleChange = useChangeAccess();
  const removal = useRemoveMember();
  const reset = useResetCode();
  const [confirm, dialog] = useConfirm();

  async function changeRole(role) {
    if (role === member.role) return;
    const question = questionFor(member, role, isMe);
    if (!question || (await confirm(question))) roleChange.mutate({ userId, role });
  }

  async function remove() {
    const agreed = await confirm(removing(member, hasInvites));
    if (agreed) removal.mutate(userId, { onSuccess: onRemoved });
  }

  return (
    <>
      {mustStay ? (
        <SoleAdminCard />
      ) : (
        <RoleChoice
          value={roleChange.isPending ? roleChange.variables.role : member.role}
          onChange={changeRole}
        />
      )}
      {member.role !== 'admin' && <MemberScopeRow member={member} onPress={onEditScope} />}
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
    </>
  );
}

export function MemberSheet({ member, hasInvites, visible, onClose }) {
  const [editsScope, setEditsScope] = useState(false);
  return (
    <Sheet title={member.name} visible={visible} onClose={onClose}>
      <Text selectable tone="quiet" className="-mt-2 px-1">
        {member.email}
      </Text>
      {editsScope && member.role !== 'admin' ? (
        <MemberScopeEditor member={member} onDone={() => setEditsScope(false)} />
      ) : (
        <MemberActions
          member={member}
          hasInvites={hasInvites}
          onEditScope={() => setEditsScope(true)}
          onRemoved={onClose}
        />
      )}
    </Sheet>
  );
}
