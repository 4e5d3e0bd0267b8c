import { signUpInput } from '@domain/inputs/accounts';
import { AuthForm, FIELDS } from '@/components/auth/auth-form';
import { AuthFrame } from '@/components/auth/auth-frame';
import { useSignUp } from '@/hooks/use-account';

export default function SignUpScreen() {
  return (
    <AuthFrame
      title="Create an organisation"
      lead="You will be its admin, and can invite your team once you are in."
    >
      <AuthForm
        schema={signUpInput}
        fields={[FIELDS.name, FIELDS.organisationName, FIELDS.email, FIELDS.newPassword]}
        action="Sign up"
        onSubmit={useSignUp().mutateAsync}
      />
    </AuthFrame>
  );
}
