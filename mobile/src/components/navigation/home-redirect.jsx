import { Redirect } from 'expo-router';
import { may } from '@domain/roles';
import { useSession } from '@/stores/session';

export default function HomeRedirect() {
  const member = useSession((session) => (session.token ? session.member : null));
  if (!member) return <Redirect href="/sign-in" />;
  return <Redirect href={may(member, 'monitor') ? '/dashboard' : '/tickets'} />;
}
