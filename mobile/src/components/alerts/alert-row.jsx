import { router } from 'expo-router';
import { memo } from 'react';
import { ListRow, Text } from '@/components/ui';
import { useUnsentReads } from '@/hooks/use-queue';
import { useToday } from '@/stores/today';
import { formatMoment } from '@/utils/dates';
import { alertLink } from '@/utils/links';

const TYPES = {
  single_score_below: { label: 'Low score', icon: 'emoticon-sad-outline', tone: 'bad' },
  kpi_below: { label: 'KPI fell', icon: 'trending-down', tone: 'bad' },
  unresolved_ticket_over: { label: 'Overdue ticket', icon: 'clock-alert-outline', tone: 'caution' },
};

export const AlertRow = memo(function AlertRow({ alert, timeZone, onRead }) {
  const { label, icon, tone } = TYPES[alert.type];
  const isRead = useUnsentReads().includes(alert.id) || alert.read;
  useToday();
  const facts = `${label} · ${formatMoment(alert.firedAt, timeZone)}`;

  function open() {
    if (!isRead) onRead(alert.id);
    router.push(alertLink(alert));
  }

  return (
    <ListRow
      icon={icon}
      tone={isRead ? 'quiet' : tone}
      unread={!isRead}
      title={<Text variant={isRead ? 'body' : 'strong'}>{alert.message}</Text>}
      subtitle={facts}
      aria-label={`${isRead ? '' : 'Unread: '}${alert.message}, ${facts}`}
      onPress={open}
    />
  );
});
