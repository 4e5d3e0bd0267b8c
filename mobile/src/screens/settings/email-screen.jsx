import { profileChanges } from '@domain/inputs/accounts';
import { FIELDS } from '@/components/auth/auth-form';
import { Form, FormField, goBack, Screen, SubmitButton, useSchemaForm } from '@/components/ui';
import { useUpdateProfile } from '@/hooks/use-account';
import { useMember } from '@/stores/session';

export default function EmailScreen() {
  const form = useSchemaForm(profileChanges, { email: useMember().email, currentPassword: '' });
  const update = useUpdateProfile();
  return (
    <Screen title="Email">
      <Form form={form} onSubmit={(values, changes) => update.mutateAsync(changes).then(goBack)}>
        <FormField
          {...FIELDS.email}
          hint="You sign in with it. No mail is sent, so check the spelling."
          next="currentPassword"
        />
        <FormField {...FIELDS.password} name="currentPassword" label="Current password" />
        <SubmitButton label="Change email" />
      </Form>
    </Screen>
  );
}
