import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { moreAnswers } from '@domain/ticket-events';
import { PRIORITY_LABELS, searchableTitle } from '@domain/tickets';
import {
  OverdueBadge,
  PRIORITY_LOOKS,
  StatusBadge,
  statusWords,
} from '@/components/tickets/ticket-badges';
import { Card, IconTile, Text } from '@/components/ui';
import { usePendingStatus } from '@/hooks/use-queue';
import { useToday } from '@/stores/today';
import { formatMoment } from '@/utils/dates';
import { ticketLink } from '@/utils/links';
import { siteUnlessIn } from '@/utils/site-words';

const TICKS = {
  true: { icon: 'checkbox-marked', tone: 'accent' },
  false: { icon: 'checkbox-blank-outline', tone: 'quiet' },
};

const listed = (parts, separator) => parts.filter(Boolean).join(separator);

/** `isChosen` is undefined unless tickets are being selected, which a long press also begins. */
export const TicketRow = memo(function TicketRow({ ticket, timeZone, isChosen, onToggle }) {
  const { id, number, title, priority, status, overdue, responseCount, resolvedAt } = ticket;
  const pending = usePendingStatus(id);
  useToday();
  const moment = formatMoment(resolvedAt ?? ticket.createdAt, timeZone);
  const when = resolvedAt ? `Resolved ${moment}` : moment;
  const more = responseCount > 1 && `and ${moreAnswers(responseCount - 1)}`;
  const site = siteUnlessIn(title, ticket.siteName);
  const where = listed([site, ticket.assigneeName ?? 'Unassigned'], ' · ');
  const rank = PRIORITY_LABELS[priority];
  const facts = [
    more,
    where,
    overdue && 'Overdue',
    `${rank} · ${when}`,
    statusWords(status, pending),
  ];
  const tile = TICKS[isChosen] ?? PRIORITY_LOOKS[priority];
  const toggle = onToggle && (() => onToggle(ticket));
  return (
    <Card
      padded={false}
      className="flex-row gap-3 px-3.5 py-3"
      aria-label={listed([searchableTitle(ticket), ...facts], ', ')}
      onPress={() => router.push(ticketLink(id))}
      onLongPress={toggle}
      {...(isChosen !== undefined && {
        role: 'checkbox',
        'aria-checked': isChosen,
        onPress: toggle,
      })}
    >
      {isChosen && <View className="absolute bottom-0 left-0 top-0 w-1 bg-accent" />}
      <IconTile name={tile.icon} tone={tile.tone} />
      <View className="flex-1 gap-0.5">
        <Text tone="quiet">
          {`#${number} `}
          <Text variant="strong">{title}</Text>
        </Text>
        {more && (
          <Text variant="label" tone="accent">
            {more}
          </Text>
        )}
        <View className="flex-row items-center gap-2">
          <Text variant="detail" tone="quiet" className="flex-1">
            {where}
          </Text>
          {overdue && <OverdueBadge />}
        </View>
        <View className="flex-row items-center gap-2">
          <Text variant="detail" tone="quiet" className="flex-1">
            <Text variant="label" tone={PRIORITY_LOOKS[priority].tone}>
              {rank}
            </Text>
            {` · ${when}`}
          </Text>
          <StatusBadge status={status} pending={pending} />
        </View>
      </View>
    </Card>
  );
});
