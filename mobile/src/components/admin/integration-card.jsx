import { useState } from 'react';
import { View } from 'react-native';
import { plural } from '@domain/text';
import { AlertsSwitch, DisconnectButton, TestButton } from '@/components/admin/integration-actions';
import { ChannelForm } from '@/components/admin/integration-form';
import { Badge, Button, Card, CopyBox, IconTile, Notice, Text } from '@/components/ui';
import { PLATFORM_ICONS } from '@/data/constants/platforms';

function stateOf({ available, connected, connectCode, halted, lastError }) {
  if (!available) return { label: 'Not set up', tone: 'quiet' };
  if (connectCode) return { label: 'Waiting for code', tone: 'caution' };
  if (!connected) return { label: 'Not connected', tone: 'quiet' };
  if (halted) return { label: 'Stopped', tone: 'bad' };
  return lastError ? { label: 'Delayed', tone: 'caution' } : { label: 'Connected', tone: 'good' };
}

function SavedChannel({ integration }) {
  const { connectCode, halted, lastError } = integration;
  const [isReplacing, setReplacing] = useState(false);
  if (isReplacing)
    return <ChannelForm integration={integration} onClose={() => setReplacing(false)} />;
  return (
    <>
      {connectCode ? (
        <>
          <Text>
            Post this code there within the hour, to show that the channel is yours. Nothing is sent
            until then.
          </Text>
          <CopyBox large name="connect code" text={connectCode} />
        </>
      ) : (
        <AlertsSwitch integration={integration} />
      )}
      {!connectCode && !halted && <TestButton key={lastError} integration={integration} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          variant="secondary"
          className="grow"
          label="Use another channel"
          onPress={() => setReplacing(true)}
        />
        <DisconnectButton integration={integration} />
      </View>
    </>
  );
}

function Channel({ integration }) {
  const { channelRef, connected, connectCode, pending } = integration;
  const waiting = pending > 0 && <Text>{`${plural(pending, 'message')} waiting to be sent`}</Text>;
  if (!connected && !connectCode) {
    return (
      <>
        {waiting}
        <ChannelForm integration={integration} />
        {Boolean(channelRef) && <DisconnectButton integration={integration} />}
      </>
    );
  }
  return (
    <>
      <Text selectable variant="code" tone="quiet">
        {channelRef}
      </Text>
      {waiting || (connected && <Text>No messages waiting</Text>)}
      <SavedChannel integration={integration} />
    </>
  );
}

/** `serves` says whose tickets go there, in an organisation that has regions. */
export function IntegrationCard({ integration, serves }) {
  const { platform, name, regionName, available, halted, lastError, missingSettings } = integration;
  return (
    <Card
      role="group"
      aria-label={regionName ? `${name} for ${regionName}` : name}
      className="gap-3"
    >
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <IconTile square name={PLATFORM_ICONS[platform]} />
        <View className="max-w-[70%] grow">
          <Text variant="heading" role="heading" aria-level={2}>
            {name}
          </Text>
          {Boolean(available && serves) && (
            <Text variant="detail" tone="quiet">
              {serves}
            </Text>
          )}
        </View>
        <Badge {...stateOf(integration)} />
      </View>
      {Boolean(lastError) && <Notice tone={halted ? 'bad' : 'caution'}>{lastError}</Notice>}
      {available ? (
        <Channel integration={integration} />
      ) : (
        <>
          <Notice tone="quiet">{`Whoever runs the server must set ${missingSettings.join(' and ')}, then restart it.`}</Notice>
          {Boolean(integration.channelRef) && <DisconnectButton integration={integration} />}
        </>
      )}
    </Card>
  );
}
