import { memo } from 'react';
import { View } from 'react-native';
import { dayAt } from '@domain/calendar';
import { authorOf, describeEvent, PLATFORM_NAMES } from '@domain/ticket-events';
import { STATUS_LABELS } from '@domain/tickets';
import { Button, Icon, Text, useConfirm } from '@/components/ui';
import { PLATFORM_ICONS } from '@/data/constants/platforms';
import { discardUnsent, retryUnsent } from '@/hooks/use-queue';
import { classes } from '@/theme';
import { formatDateTime, formatTime } from '@/utils/dates';

const BUBBLES = {
  theirs: { box: 'self-start rounded-bl-md border-line bg-card', ink: 'ink', quiet: 'quiet' },
  mine: { box: 'self-end rounded-br-md border-primary bg-primary', ink: 'white', quiet: 'white' },
  pending: {
    box: 'self-end rounded-br-md border-dashed border-accent bg-accent-tint',
    ink: 'ink',
    quiet: 'accent',
  },
  refused: { box: 'self-end rounded-br-md border-bad bg-bad-tint', ink: 'ink', quiet: 'bad' },
};

const ACTION_ICONS = {
  created: 'flag-outline',
  status: 'swap-horizontal',
  priority: 'swap-vertical',
  assign: 'account-arrow-right-outline',
  edit: 'pencil-outline',
  erase: 'eraser',
  repeat: 'repeat',
};

function Bubble({ look, author, text, icon, note, children }) {
  const { box, ink, quiet } = BUBBLES[look];
  return (
    <View className={classes('max-w-[86%] gap-0.5 rounded-[18px] border px-3.5 py-2', box)}>
      {Boolean(author) && (
        <Text variant="label" tone="accent">
          {author}
        </Text>
      )}
      <Text tone={ink} selectable>
        {text}
      </Text>
      <View className="max-w-full flex-row items-center gap-1 self-end">
        {icon && <Icon name={icon} size={14} tone={quiet} />}
        <Text variant="caption" tone={quiet} className="shrink">
          {note}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function DatePill({ label }) {
  return (
    <View className="my-1 self-center rounded-full bg-quiet-tint px-3 py-1">
      <Text variant="caption" tone="quiet">
        {label}
      </Text>
    </View>
  );
}

/** A chat reply can arrive days after it was written, under a later day's pill. */
function whenWritten({ at, writtenAt = at }, timeZone) {
  const isSameDay = dayAt(writtenAt, timeZone) === dayAt(at, timeZone);
  return (isSameDay ? formatTime : formatDateTime)(writtenAt, timeZone);
}

export const EventEntry = memo(function EventEntry({ event, isMine, timeZone }) {
  const time = whenWritten(event, timeZone);
  const platform = PLATFORM_NAMES[event.source];
  if (event.kind === 'comment') {
    return (
      <Bubble
        look={isMine ? 'mine' : 'theirs'}
        author={!isMine && authorOf(event)}
        text={event.text}
        icon={PLATFORM_ICONS[event.source]}
        note={platform ? `${event.edited ? 'Edited in' : 'via'} ${platform} · ${time}` : time}
      />
    );
  }
  return (
    <View className="flex-row gap-2 px-1 py-0.5">
      <Icon name={ACTION_ICONS[event.kind]} size={16} />
      <Text variant="detail" tone="quiet" className="min-w-0 flex-1">
        {platform ? `${describeEvent(event)} via ${platform}` : describeEvent(event)}
      </Text>
      <Text variant="detail" tone="quiet">
        {time}
      </Text>
    </View>
  );
});

const DISCARDING = {
  title: 'Discard this comment?',
  message: 'It was never sent, so this is its only copy.',
  action: 'Discard comment',
  danger: true,
};

function RefusedActions({ item, ticket }) {
  const [confirm, dialog] = useConfirm();

  async function discard() {
    if (!item.text || (await confirm(DISCARDING))) await discardUnsent(item);
  }

  return (
    <View className="-mb-1 -mr-2 flex-row flex-wrap justify-end">
      <Button compact variant="danger" label="Discard" onPress={discard} />
      <Button compact variant="plain" label="Try again" onPress={() => retryUnsent(item, ticket)} />
      {dialog}
    </View>
  );
}

/** A comment or status change that is still on this device: waiting, or refused with a reason. */
export function UnsentEntry({ item, ticket }) {
  const text = item.text ?? `Change the status to ${STATUS_LABELS[item.status]}`;
  if (!item.refusal)
    return <Bubble look="pending" text={text} icon="clock-outline" note="Pending" />;
  return (
    <Bubble
      look="refused"
      text={text}
      icon="alert-circle-outline"
      note={`Not sent: ${item.refusal}`}
    >
      <RefusedActions item={item} ticket={ticket} />
    </Bubble>
  );
}
