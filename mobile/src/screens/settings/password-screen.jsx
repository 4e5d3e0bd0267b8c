import { profileChanges } from '@domain/inputs/accounts';
import { FIELDS } from '@/components/auth/auth-form';
import {
  Button,
  EmptyState,
  Form,
  FormField,
  goBack,
  Notice,
  Screen,
  SubmitButton,
  useSchemaForm,
} from '@/components/ui';
import { useChangePassword } from '@/hooks/use-account';
import { useMay } from '@/stores/session';

export default function PasswordScreen() {
  const form = useSchemaForm(profileChanges, { currentPassword: '', password: '' });
  const update = useChangePassword();
  const codes = useMay('administer')
    ? ', and ends the invites and reset codes that you issued'
    : '';
  return (
    <Screen title="Password">
      {update.isSuccess ? (
        <EmptyState
          icon="check"
          tone="good"
          title="Password changed"
          message="Your other devices are signed out. Use the new password the next time you sign in."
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
          <Notice tone="quiet">{`This signs you out on your other devices${codes}.`}</Notice>
          <SubmitButton label="Change password" />
        </Form>
      )}
    </Screen>
  );
}
