import { router } from 'expo-router';
import { View } from 'react-native';
import { ROLE_LABELS } from '@domain/roles';
import { plural } from '@domain/text';
import { NotificationSettings } from '@/components/settings/notification-settings';
import {
  Avatar,
  Badge,
  CardGroup,
  Failure,
  HeroCard,
  ListRow,
  Notice,
  Screen,
  SectionTitle,
  Text,
  useConfirm,
} from '@/components/ui';
import { useSignOut, useUnsentCount } from '@/hooks/use-account';
import { useScopeWords } from '@/hooks/use-scope';
import { useMay, useMember, useOrganisation, useSession } from '@/stores/session';

const ADMIN_LINKS = [
  {
    to: 'surveys',
    icon: 'clipboard-text-outline',
    title: 'Surveys',
    subtitle: 'Forms, QR posters and imports',
  },
  {
    to: 'sites',
    icon: 'map-marker-outline',
    title: 'Sites',
    subtitle: 'The places that answers come from',
  },
  {
    to: 'rules',
    icon: 'bell-cog-outline',
    title: 'Alert rules',
    subtitle: 'What raises an alert or a ticket',
  },
  { to: 'members', icon: 'account-group-outline', title: 'Members', subtitle: 'Invites and roles' },
  {
    to: 'integrations',
    icon: 'forum-outline',
    title: 'Integrations',
    subtitle: 'Mattermost and Matrix',
  },
  {
    to: 'organisation',
    icon: 'domain',
    title: 'Organisation',
    subtitle: 'Name, time zone and deletion',
  },
];

const ACCOUNT_LINKS = [
  { to: 'profile', icon: 'account-outline', title: 'Profile' },
  { to: 'email', icon: 'email-outline', title: 'Email' },
  { to: 'password', icon: 'lock-outline', title: 'Password' },
];

const link = ({ to, ...row }) => (
  <ListRow key={to} bare onPress={() => router.push(`/settings/${to}`)} {...row} />
);

function MemberCard() {
  const member = useMember();
  const organisation = useOrganisation();
  return (
    <HeroCard className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={member.name} tone="white" />
        <View className="flex-1">
          <Text variant="heading" tone="white">
            {member.name}
          </Text>
          <Text variant="detail" tone="white">
            {member.email}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <Badge tone="white" icon="shield-account-outline" label={ROLE_LABELS[member.role]} />
        <Badge tone="white" icon="domain" label={organisation.name} />
      </View>
    </HeroCard>
  );
}

export default function SettingsScreen() {
  const isAdmin = useMay('administer');
  const wasAdmin = useSession((session) => session.wasAdmin);
  const ownSites = useScopeWords(useMember().scope);
  const unsent = useUnsentCount();
  const signOut = useSignOut();
  const [confirm, dialog] = useConfirm();

  async function leave() {
    const warning = {
      title: 'Sign out and lose unsent changes?',
      message: `This device holds ${plural(unsent, 'change')} that the server has not taken. Signing out deletes anything unsent.`,
      action: 'Sign out anyway',
      danger: true,
    };
    if (unsent === 0 || (await confirm(warning))) signOut.mutate();
  }

  return (
    <Screen tab title="Settings">
      <MemberCard />
      {wasAdmin && !isAdmin && (
        <Notice tone="quiet">
          You are no longer an admin, so the invites and reset codes that you issued have ended.
        </Notice>
      )}
      {ownSites && (
        <ListRow
          icon="map-marker-multiple-outline"
          title="Your sites"
          subtitle={ownSites}
          onPress={() => router.push('/settings/my-sites')}
        />
      )}
      {isAdmin && (
        <>
          <SectionTitle>Your organisation</SectionTitle>
          <CardGroup>{ADMIN_LINKS.map(link)}</CardGroup>
        </>
      )}
      <SectionTitle>Your account</SectionTitle>
      <NotificationSettings />
      <CardGroup>{ACCOUNT_LINKS.map(link)}</CardGroup>
      <Failure of={signOut} />
      <CardGroup>
        <ListRow bare icon="logout" tone="quiet" title="Sign out" trailing={null} onPress={leave} />
        {link({
          to: 'delete-data',
          icon: 'trash-can-outline',
          tone: 'bad',
          title: 'Delete my data',
        })}
      </CardGroup>
      {dialog}
    </Screen>
  );
}
