import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { PRIORITY_LABELS } from '@domain/tickets';
import { PRIORITY_LOOKS, StatusBadge, statusWords } from '@/components/tickets/ticket-badges';
import { Card, IconTile, Text } from '@/components/ui';
import { usePendingStatus } from '@/hooks/use-queue';
import { useToday } from '@/stores/today';
import { formatMoment } from '@/utils/dates';
import { ticketLink } from '@/utils/links';

export const TicketRow = memo(function TicketRow({ ticket, timeZone }) {
  const { id, number, title, priority, status, siteName, assigneeName, createdAt } = ticket;
  const pending = usePendingStatus(id);
  const { icon, tone } = PRIORITY_LOOKS[priority];
  useToday();
  const opened = formatMoment(createdAt, timeZone);
  const who = [assigneeName ?? 'Unassigned', siteName].filter(Boolean).join(' · ');
  const rank = `#${number} · ${PRIORITY_LABELS[priority]}`;
  return (
    <Card
      padded={false}
      className="flex-row gap-3 px-3.5 py-3"
      aria-label={[rank, opened, title, who, statusWords(status, pending)].join(', ')}
      onPress={() => router.push(ticketLink(id))}
    >
      <IconTile name={icon} tone={tone} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-2">
          <Text variant="label" tone={tone} numberOfLines={1} className="flex-1">
            {rank}
          </Text>
          <Text variant="detail" tone="quiet">
            {opened}
          </Text>
        </View>
        <Text variant="strong">{title}</Text>
        <View className="flex-row items-center gap-2">
          <Text variant="detail" tone="quiet" className="flex-1">
            {who}
          </Text>
          <StatusBadge status={status} pending={pending} />
        </View>
      </View>
    </Card>
  );
});
