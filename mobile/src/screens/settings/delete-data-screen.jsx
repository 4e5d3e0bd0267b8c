import { router } from 'expo-router';
import { View } from 'react-native';
import { FORMER_MEMBER } from '@domain/roles';
import { Button, Card, Failure, Icon, Screen, Text, useConfirm } from '@/components/ui';
import { useDeleteAccount } from '@/hooks/use-account';

const GOES = [
  'Your account, with your name, email and password',
  'Your place on unresolved tickets, which become unassigned',
  'What this device has saved, and anything it has not sent',
];

const STAYS = [
  `Ticket timelines, where your name becomes “${FORMER_MEMBER}”`,
  'The text of comments that you typed',
  'Messages already posted in chat, and replies that you wrote from chat',
];

function Consequences({ title, lines, icon, tone }) {
  return (
    <Card className="gap-2.5">
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {lines.map((line) => (
        <View key={line} className="flex-row gap-2.5">
          <Icon name={icon} tone={tone} />
          <Text className="flex-1">{line}</Text>
        </View>
      ))}
    </Card>
  );
}

export default function DeleteDataScreen() {
  const deletion = useDeleteAccount();
  const [confirm, dialog] = useConfirm();

  async function ask() {
    const agreed = await confirm({
      title: 'Delete your data for good?',
      message:
        'Your account, name and email are deleted, and this can’t be undone. Comments that you typed, messages already in chat and replies written from chat remain.',
      action: 'Delete for good',
      danger: true,
    });
    if (agreed) deletion.mutate();
  }

  return (
    <Screen title="Delete my data">
      <Consequences title="What goes" lines={GOES} icon="close-circle-outline" tone="bad" />
      <Consequences title="What stays" lines={STAYS} icon="archive-outline" tone="quiet" />
      <Failure of={deletion} />
      {deletion.error?.status === 409 && (
        <Button
          variant="secondary"
          label="Choose another admin"
          onPress={() => router.push('/settings/members')}
        />
      )}
      <Button
        variant="destructive"
        label="Delete my data"
        busy={deletion.isPending}
        onPress={ask}
      />
      {dialog}
    </Screen>
  );
}
