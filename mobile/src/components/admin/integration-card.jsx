import { View } from 'react-native';
import { channelInput } from '@domain/inputs/integrations';
import { plural } from '@domain/text';
import {
  Badge,
  Button,
  Card,
  CopyBox,
  Failure,
  Form,
  FormField,
  IconTile,
  Notice,
  SubmitButton,
  Text,
  useConfirm,
  useSchemaForm,
  VERBATIM,
} from '@/components/ui';
import { useConnectChannel, useDisconnectChannel, useTestMessage } from '@/hooks/use-integrations';

const PLATFORMS = {
  chatA: {
    icon: 'forum-outline',
    label: 'Channel link or id',
    placeholder: 'https://chat.example.com/team/channels/feedback',
    hint: 'Add the bot to the channel first.',
  },
  chatB: {
    icon: 'matrix',
    label: 'Room link, address or id',
    placeholder: '#feedback:example.org',
    hint: 'Invite the bot to the room first. The room must not be encrypted.',
  },
};

function stateOf({ available, connected, connectCode, lastError }) {
  if (!available) return { label: 'Not set up', tone: 'quiet' };
  if (connected)
    return lastError ? { label: 'Delayed', tone: 'caution' } : { label: 'Connected', tone: 'good' };
  return connectCode
    ? { label: 'Waiting for code', tone: 'caution' }
    : { label: 'Not connected', tone: 'quiet' };
}

function ChannelForm({ platform, name, channelRef }) {
  const { label, placeholder, hint } = PLATFORMS[platform];
  const form = useSchemaForm(channelInput, { channelRef: channelRef ?? '' });
  const connect = useConnectChannel();
  return (
    <Form form={form} onSubmit={(values) => connect.mutateAsync({ platform, ...values })}>
      <FormField
        name="channelRef"
        label={label}
        placeholder={placeholder}
        hint={hint}
        {...VERBATIM}
      />
      <SubmitButton label={`Connect ${name}`} />
    </Form>
  );
}

function SavedChannel({ platform, name, channelRef, connected, connectCode, pending }) {
  const test = useTestMessage();
  const disconnection = useDisconnectChannel();
  const [confirm, dialog] = useConfirm();

  async function disconnect() {
    const question = {
      title: `Disconnect ${name}?`,
      message:
        'Tickets stop being posted there, and replies stop arriving here. Messages already in the channel stay.',
      action: 'Disconnect channel',
      danger: true,
    };
    if (!connected || (await confirm(question))) disconnection.mutate(platform);
  }

  return (
    <>
      <Text selectable variant="code" tone="quiet">
        {channelRef}
      </Text>
      {connected ? (
        <>
          <Text>
            {pending > 0
              ? `${plural(pending, 'message')} waiting to be sent`
              : 'No messages waiting'}
          </Text>
          {test.isSuccess && <Notice tone="good">Test message sent.</Notice>}
          <Button
            compact
            variant="secondary"
            icon="send-outline"
            label="Send test message"
            busy={test.isPending}
            onPress={() => test.mutate(platform)}
          />
        </>
      ) : (
        <>
          <Text>
            Post this code there within the hour, to show that the channel is yours. Nothing is sent
            until then.
          </Text>
          <CopyBox large name="connect code" text={connectCode} />
        </>
      )}
      <Failure of={[test, disconnection]} />
      <Button
        compact
        variant={connected ? 'danger' : 'plain'}
        label={connected ? 'Disconnect' : 'Use another channel'}
        busy={disconnection.isPending}
        onPress={disconnect}
      />
      {dialog}
    </>
  );
}

export function IntegrationCard({ integration }) {
  const { platform, name, available, connected, connectCode, lastError, missingSettings } =
    integration;
  const Channel = connected || connectCode ? SavedChannel : ChannelForm;
  return (
    <Card role="group" aria-label={name} className="gap-3">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <IconTile square name={PLATFORMS[platform].icon} />
        <Text variant="heading" role="heading" aria-level={2} className="grow">
          {name}
        </Text>
        <Badge {...stateOf(integration)} />
      </View>
      {Boolean(lastError) && <Notice tone="caution">{`Last error: ${lastError}`}</Notice>}
      {/* Saving a channel again keeps the waiting messages, which disconnecting would drop. */}
      {Boolean(available && connected && lastError) && <ChannelForm {...integration} />}
      {available ? (
        <Channel {...integration} />
      ) : (
        <Notice tone="quiet">{`Whoever runs the server must set ${missingSettings.join(' and ')}, then restart it.`}</Notice>
      )}
    </Card>
  );
}
