import { useEffect } from 'react';
import { View } from 'react-native';
import { plural } from '@domain/text';
import { Button, Failure, Notice, SwitchRow, useConfirm } from '@/components/ui';
import { useChangeChannel, useDisconnectChannel, useTestMessage } from '@/hooks/use-integrations';

const SENT_SHOWN_MS = 8000;

export function AlertsSwitch({ integration }) {
  const change = useChangeChannel();
  return (
    <>
      <View className="-mx-4 border-y border-line px-0.5">
        <SwitchRow
          label="Post alerts"
          hint="They mention the linked members who can see them."
          value={(change.isPending ? change.variables : integration).postAlerts}
          onChange={(postAlerts) =>
            change.isPending || change.mutate({ ...integration, postAlerts })
          }
        />
      </View>
      <Failure of={change} />
    </>
  );
}

/** Give it a new `key` whenever the channel's state changes, which makes its result out of date. */
export function TestButton({ integration }) {
  const test = useTestMessage();
  const { isSuccess, reset } = test;

  useEffect(() => {
    if (!isSuccess) return undefined;
    const timer = setTimeout(reset, SENT_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [isSuccess, reset]);

  return (
    <>
      {isSuccess && <Notice tone="good">Test message sent.</Notice>}
      {test.error && test.error.message === integration.lastError ? (
        <Notice tone="bad">The test message was not sent.</Notice>
      ) : (
        <Failure of={test} />
      )}
      <Button
        compact
        variant="secondary"
        icon="send-outline"
        label="Send test message"
        busy={test.isPending}
        onPress={() => test.mutate(integration)}
      />
    </>
  );
}

function consequencesOf({ regionName, disconnectDrops }) {
  const sentences = [
    disconnectDrops > 0 &&
      `${plural(disconnectDrops, 'waiting message')} will be dropped. “Use another channel” drops none.`,
    regionName
      ? `Tickets of ${regionName} will go to the organisation’s channel, if there is one.`
      : 'Tickets stop being posted there, and replies stop arriving here.',
    'Messages already in the channel stay.',
  ];
  return sentences.filter(Boolean).join(' ');
}

export function DisconnectButton({ integration }) {
  const disconnection = useDisconnectChannel();
  const [confirm, dialog] = useConfirm();

  async function disconnect() {
    const question = {
      title: `Disconnect ${integration.name}?`,
      message: consequencesOf(integration),
      action: 'Disconnect channel',
      danger: true,
    };
    if (await confirm(question)) disconnection.mutate(integration);
  }

  return (
    <>
      <Failure of={disconnection} className="w-full" />
      <Button
        compact
        variant="danger"
        className="grow"
        label="Disconnect"
        busy={disconnection.isPending}
        onPress={disconnect}
      />
      {dialog}
    </>
  );
}
