import { profileChanges } from '@domain/inputs/accounts';
import { FIELDS } from '@/components/auth/auth-form';
import {
  Button,
  EmptyState,
  Form,
  FormField,
  goBack,
  Screen,
  SubmitButton,
  useSchemaForm,
} from '@/components/ui';
import { useUpdateProfile } from '@/hooks/use-account';

export default function PasswordScreen() {
  const form = useSchemaForm(profileChanges, { currentPassword: '', password: '' });
  const update = useUpdateProfile();
  return (
    <Screen title="Password">
      {update.isSuccess ? (
        <EmptyState
          icon="check"
          tone="good"
          title="Password changed"
          message="Use the new one the next time you sign in."
          action={<Button label="Done" onPress={goBack} />}
        />
      ) : (
        <Form form={form} onSubmit={update.mutateAsync}>
          <FormField
            {...FIELDS.password}
            name="currentPassword"
            label="Current password"
            next="password"
          />
          <FormField {...FIELDS.newPassword} label="New password" />
          <SubmitButton label="Change password" />
        </Form>
      )}
    </Screen>
  );
}
