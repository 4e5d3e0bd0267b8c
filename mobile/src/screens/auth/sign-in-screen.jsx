import { router } from 'expo-router';
import { View } from 'react-native';
import { signInInput } from '@domain/inputs/accounts';
import { AuthForm, FIELDS } from '@/components/auth/auth-form';
import { AuthFrame } from '@/components/auth/auth-frame';
import { Button, Notice } from '@/components/ui';
import { useSignIn } from '@/hooks/use-account';
import { useSession } from '@/stores/session';

export default function SignInScreen() {
  const expired = useSession((session) => session.expired);
  return (
    <AuthFrame first title="Welcome back">
      {expired && <Notice tone="caution">You were signed out. Sign in to carry on.</Notice>}
      <AuthForm
        schema={signInInput}
        fields={[FIELDS.email, FIELDS.password]}
        action="Sign in"
        onSubmit={useSignIn().mutateAsync}
        guard={false}
      />
      <Button
        compact
        variant="plain"
        label="Forgot your password?"
        className="-mt-2"
        onPress={() => router.push('/reset')}
      />
      <View className="gap-2.5 border-t border-line pt-5">
        <Button
          variant="secondary"
          icon="key-outline"
          label="Join with an invite code"
          onPress={() => router.push('/join')}
        />
        <Button
          variant="secondary"
          icon="domain-plus"
          label="Create an organisation"
          onPress={() => router.push('/sign-up')}
        />
      </View>
    </AuthFrame>
  );
}
