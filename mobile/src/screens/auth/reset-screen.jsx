import { resetInput } from '@domain/inputs/accounts';
import { AuthForm, FIELDS } from '@/components/auth/auth-form';
import { AuthFrame } from '@/components/auth/auth-frame';
import { Card, CopyBox, Text } from '@/components/ui';
import { useResetPassword } from '@/hooks/use-account';

// npx finds it in a checkout and where it is installed, and --no keeps it from fetching another.
const COMMAND = 'npx --no survey-feedback reset-code EMAIL';

export default function ResetScreen() {
  return (
    <AuthFrame
      title="Set a new password"
      lead="Ask an admin of your organisation for a reset code."
    >
      <AuthForm
        schema={resetInput}
        fields={[
          { ...FIELDS.code, label: 'Reset code' },
          { ...FIELDS.newPassword, label: 'New password' },
        ]}
        action="Set password and sign in"
        onSubmit={useResetPassword().mutateAsync}
      />
      <Card className="gap-3">
        <Text variant="detail" tone="quiet">
          If you are the only admin, whoever runs the server can print you a code. They run this
          where they start it, with your email:
        </Text>
        <CopyBox name="command" text={COMMAND} />
      </Card>
    </AuthFrame>
  );
}
