import { profileChanges } from '@domain/inputs/accounts';
import { FIELDS } from '@/components/auth/auth-form';
import {
  Field,
  Form,
  FormField,
  goBack,
  Screen,
  SubmitButton,
  Text,
  useSchemaForm,
} from '@/components/ui';
import { useUpdateProfile } from '@/hooks/use-account';
import { useMember } from '@/stores/session';

export default function ProfileScreen() {
  const { name, email } = useMember();
  const form = useSchemaForm(profileChanges, { name });
  const update = useUpdateProfile();
  return (
    <Screen title="Profile">
      <Form form={form} onSubmit={(values) => update.mutateAsync(values).then(goBack)}>
        <FormField {...FIELDS.name} hint="Shown on tickets, in their timelines and in chat" />
        <Field label="You sign in as">
          <Text selectable tone="quiet" className="px-1">
            {email}
          </Text>
        </Field>
        <SubmitButton label="Save" />
      </Form>
    </Screen>
  );
}
