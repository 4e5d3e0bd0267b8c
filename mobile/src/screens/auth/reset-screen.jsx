import { resetInput } from '@domain/inputs/accounts';
import { AuthForm, FIELDS } from '@/components/auth/auth-form';
import { AuthFrame } from '@/components/auth/auth-frame';
import { Notice } from '@/components/ui';
import { useResetPassword } from '@/hooks/use-account';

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
      <Notice tone="quiet">
        If you are the only admin, whoever runs the server can print you a code with
        “survey-feedback reset-code” and your email.
      </Notice>
    </AuthFrame>
  );
}
