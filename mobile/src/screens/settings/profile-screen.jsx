import { profileChanges } from '@domain/inputs/accounts';
import { FIELDS } from '@/components/auth/auth-form';
import { Form, FormField, goBack, Screen, SubmitButton, useSchemaForm } from '@/components/ui';
import { useUpdateProfile } from '@/hooks/use-account';
import { useMember } from '@/stores/session';

export default function ProfileScreen() {
  const { name } = useMember();
  const form = useSchemaForm(profileChanges, { name });
  const update = useUpdateProfile();
  return (
    <Screen title="Profile">
      <Form form={form} onSubmit={(values, changes) => update.mutateAsync(changes).then(goBack)}>
        <FormField {...FIELDS.name} hint="Shown on tickets, in their timelines and in chat" />
        <SubmitButton label="Save" />
      </Form>
    </Screen>
  );
}
