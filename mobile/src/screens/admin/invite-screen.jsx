import { useWatch } from 'react-hook-form';
import { preprocess } from 'zod';
import { inviteInput } from '@domain/inputs/accounts';
import { LIMITS } from '@domain/limits';
import { InviteShare } from '@/components/admin/invite-share';
import { RoleChoice } from '@/components/admin/role-choice';
import { ScopeField, withNamedScope } from '@/components/admin/scope-field';
import {
  Button,
  Form,
  FormControl,
  FormField,
  Screen,
  SectionTitle,
  SubmitButton,
  useSchemaForm,
} from '@/components/ui';
import { useInvite } from '@/hooks/use-invites';
import { useHasSeveralSites } from '@/hooks/use-sites';

// An admin's invite has neither a scope nor a number, whatever was chosen for another role.
const schema = preprocess(
  (values) => (values.role === 'admin' ? { role: 'admin' } : values),
  withNamedScope(inviteInput),
);

function InviteForm({ form, onSubmit }) {
  const role = useWatch({ control: form.control, name: 'role' });
  const hasSeveralSites = useHasSeveralSites();
  return (
    <Form form={form} onSubmit={onSubmit}>
      <SectionTitle className="-mb-1">Their role</SectionTitle>
      <FormControl name="role" as={RoleChoice} />
      {role !== 'admin' && hasSeveralSites && (
        <>
          <SectionTitle className="-mb-1">Their sites</SectionTitle>
          <FormControl name="scope" as={ScopeField} forRole={role} />
        </>
      )}
      {role !== 'admin' && (
        <FormField
          name="uses"
          label="Number of people"
          icon="account-multiple-outline"
          inputMode="numeric"
          hint={`Up to ${LIMITS.inviteUses} can join with one code.`}
        />
      )}
      <SubmitButton label="Create invite code" />
    </Form>
  );
}

export default function InviteScreen() {
  const form = useSchemaForm(schema, { role: 'staff', scope: null, uses: '1' });
  const invite = useInvite();
  return (
    // The key starts the new invite at the top, however far the form was scrolled.
    <Screen key={invite.data?.id} title="Invite a member">
      {invite.data ? (
        <>
          <InviteShare invite={invite.data} />
          <Button variant="plain" label="Invite someone else" onPress={invite.reset} />
        </>
      ) : (
        <InviteForm form={form} onSubmit={(values) => invite.mutateAsync(values)} />
      )}
    </Screen>
  );
}
