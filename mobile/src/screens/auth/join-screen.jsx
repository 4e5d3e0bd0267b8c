import { useLocalSearchParams } from 'expo-router';
import { joinInput } from '@domain/inputs/accounts';
import { AuthForm, FIELDS } from '@/components/auth/auth-form';
import { AuthFrame } from '@/components/auth/auth-frame';
import { useJoin } from '@/hooks/use-account';

export default function JoinScreen() {
  const { code = '' } = useLocalSearchParams();
  return (
    <AuthFrame
      title="Join your team"
      lead={
        code
          ? 'You have been invited. Set up your account.'
          : 'Enter the code from your admin, and set up your account.'
      }
    >
      <AuthForm
        schema={joinInput}
        fields={[
          { ...FIELDS.code, label: 'Invite code' },
          FIELDS.name,
          FIELDS.email,
          FIELDS.newPassword,
        ]}
        given={{ code }}
        action="Join"
        onSubmit={useJoin().mutateAsync}
      />
    </AuthFrame>
  );
}
