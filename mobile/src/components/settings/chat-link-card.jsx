import { View } from 'react-native';
import { PLATFORM_NAMES } from '@domain/ticket-events';
import {
  Badge,
  Button,
  Card,
  CopyBox,
  Failure,
  IconTile,
  Spinner,
  Text,
  useConfirm,
} from '@/components/ui';
import { PLATFORM_ICONS } from '@/data/constants/platforms';
import { useLinkCode, useOwnChat, useUnlink } from '@/hooks/use-chat-links';
import { useTimeZone } from '@/stores/session';
import { formatTime } from '@/utils/dates';
import { CHANNEL_STATES, channelState } from '@/utils/reach-words';

function Channel({ channel, isLinked }) {
  return (
    <View className="items-start gap-1 border-t border-line pt-3">
      <Text variant="label" tone="quiet">
        {channel.regionName ? `Channel for ${channel.regionName}` : 'Channel'}
      </Text>
      <Text selectable variant="detail" className="w-full">
        {channel.channelRef}
      </Text>
      {!channel.postAlerts && (
        <Text variant="detail" tone="quiet">
          It gets tickets, but no alerts.
        </Text>
      )}
      {(isLinked || !channel.working) && <Badge {...CHANNEL_STATES[channelState(channel)]} />}
    </View>
  );
}

function CodeToPost({ code, expiresAt, where }) {
  const until = formatTime(expiresAt, useTimeZone());
  useOwnChat({ isAwaited: true });
  return (
    <>
      <Text>{`Post this code in ${where}, from your own account.`}</Text>
      <CopyBox large name="link code" text={code} />
      <View className="flex-row items-center gap-2.5">
        <Spinner label="Waiting for the code" />
        <Text variant="detail" tone="quiet" className="flex-1">
          {`It works until ${until}. Whoever posts it first can work your tickets, so give it to nobody.`}
        </Text>
      </View>
    </>
  );
}

function Linking({ platform, where }) {
  const issue = useLinkCode();
  return (
    <>
      {issue.data && <CodeToPost {...issue.data} where={where} />}
      <Failure of={issue} />
      <Button
        compact
        variant={issue.data ? 'plain' : 'primary'}
        label={issue.data ? 'Get a new code' : `Link ${PLATFORM_NAMES[platform]}`}
        busy={issue.isPending}
        onPress={() => issue.mutate(platform)}
      />
    </>
  );
}

function Unlinking({ platform }) {
  const unlink = useUnlink();
  const [confirm, dialog] = useConfirm();
  const question = {
    title: `Unlink ${PLATFORM_NAMES[platform]}?`,
    message: 'You will no longer be mentioned there, and your commands will stop working.',
    action: 'Unlink',
    danger: true,
  };
  return (
    <>
      <Failure of={unlink} />
      <Button
        compact
        variant="danger"
        label="Unlink"
        busy={unlink.isPending}
        onPress={async () => (await confirm(question)) && unlink.mutate(platform)}
      />
      {dialog}
    </>
  );
}

/** One platform: the member's account there, if `link`, and the channels that concern them. */
export function ChatLinkCard({ platform, link, channels }) {
  const where = channels.length === 1 ? 'that channel' : 'one of those channels';
  return (
    <Card role="group" aria-label={PLATFORM_NAMES[platform]} className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile square name={PLATFORM_ICONS[platform]} tone={link ? 'good' : 'accent'} />
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{PLATFORM_NAMES[platform]}</Text>
          <Text variant="detail" tone="quiet" role="status">
            {link ? `Linked as ${link.name}` : 'Not linked'}
          </Text>
        </View>
      </View>
      {channels.map((channel) => (
        <Channel key={channel.regionId ?? ''} channel={channel} isLinked={Boolean(link)} />
      ))}
      {link ? <Unlinking platform={platform} /> : <Linking platform={platform} where={where} />}
    </Card>
  );
}
