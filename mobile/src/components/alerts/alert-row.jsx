import { router } from 'expo-router';
import { memo } from 'react';
import { ListRow, Text } from '@/components/ui';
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
  useToday();
  const facts = `${label} · ${formatMoment(alert.firedAt, timeZone)}`;

  function open() {
    if (!alert.read) onRead(alert.id);
    router.push(alertLink(alert));
  }

  return (
    <ListRow
      icon={icon}
      tone={alert.read ? 'quiet' : tone}
      unread={!alert.read}
      title={<Text variant={alert.read ? 'body' : 'strong'}>{alert.message}</Text>}
      titleLines={3}
      subtitle={facts}
      aria-label={`${alert.read ? '' : 'Unread: '}${alert.message}, ${facts}`}
      onPress={open}
    />
  );
});
