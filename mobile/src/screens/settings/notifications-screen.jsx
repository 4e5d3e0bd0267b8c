import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { PLATFORMS } from '@domain/ticket-events';
import { ChatLinkCard } from '@/components/settings/chat-link-card';
import { Button, ListRow, Loaded, Screen, SectionTitle, Text } from '@/components/ui';
import { PushGateway } from '@/data/push/push-gateway';
import { useOwnChat } from '@/hooks/use-chat-links';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useMay, useMember } from '@/stores/session';
import { describeReach } from '@/utils/reach-words';

const WHY_CHAT =
  'If your team uses Mattermost or Matrix, its app can tell you of tickets and alerts at once.';
const HOW_MENTIONS_WORK =
  'A linked account is mentioned in the posts about its tickets and alerts, and your chat app notifies you as it is set to. An alert mentions at most 10 people, those nearest its site.';

function ByChat({ links, channels }) {
  const { tone, verdict, advice } = describeReach(useMember(), { links, channels });
  const isAdmin = useMay('administer');
  const cards = PLATFORMS.map((platform) => ({
    platform,
    link: links.find((link) => link.platform === platform),
    channels: channels.filter((channel) => channel.platform === platform),
  })).filter((card) => card.link || card.channels.length > 0);
  return (
    <>
      <ListRow
        icon={tone === 'good' ? 'bell-check-outline' : 'bell-off-outline'}
        tone={tone}
        title={verdict}
        subtitle={advice}
      />
      <SectionTitle>By chat</SectionTitle>
      <Text variant="detail" tone="quiet" className="px-1">
        {cards.length > 0 ? HOW_MENTIONS_WORK : WHY_CHAT}
      </Text>
      {cards.map((card) => (
        <ChatLinkCard key={card.platform} {...card} />
      ))}
      {isAdmin && channels.length === 0 && (
        <Button
          variant="secondary"
          label="Connect a channel"
          onPress={() => router.push('/settings/integrations')}
        />
      )}
    </>
  );
}

function ByDevice() {
  const { pushEnabled } = useMember();
  const { status } = useNotificationPermission();
  const [canCheck, setCanCheck] = useState(null);
  useEffect(() => void PushGateway.canCheckInBackground().then(setCanCheck), []);
  if (status === null || canCheck === null) return null;

  if (!pushEnabled || status !== 'granted') {
    return (
      <ListRow
        icon="cellphone-off"
        tone="quiet"
        title="Nothing"
        subtitle="Notifications are off, or not allowed here."
      />
    );
  }
  return canCheck ? (
    <ListRow
      icon="timer-outline"
      title="Every 15 minutes at best"
      subtitle="The app checks when your phone lets it, which can be hours later. Forcing it to quit stops the checks."
    />
  ) : (
    <ListRow
      icon="cellphone"
      title="Only while the app is open"
      subtitle="When you come back, you get one summary of what you missed."
    />
  );
}

export default function NotificationsScreen() {
  const chat = useOwnChat();
  return (
    <Screen title="Notifications" subtitle="With the app closed" onRefresh={chat.refetch}>
      <Loaded query={chat} rows={2}>
        {(data) => <ByChat {...data} />}
      </Loaded>
      <SectionTitle>From this device</SectionTitle>
      <ByDevice />
    </Screen>
  );
}
