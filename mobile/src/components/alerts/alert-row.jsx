import { router } from 'expo-router';
import { memo } from 'react';
import { ListRow, Text } from '@/components/ui';
import { ALERT_LOOKS } from '@/data/constants/alert-types';
import { useUnsentReads } from '@/hooks/use-queue';
import { useToday } from '@/stores/today';
import { formatMoment } from '@/utils/dates';
import { alertLink } from '@/utils/links';

const REPEAT = { label: 'Same problem again', icon: 'repeat', tone: 'bad' };

export const AlertRow = memo(function AlertRow({ alert, timeZone, onRead }) {
  const { label, icon, tone } = alert.repeat ? REPEAT : ALERT_LOOKS[alert.type];
  const isRead = useUnsentReads().includes(alert.id) || alert.read;
  useToday();
  const facts = [alert.siteName, label, formatMoment(alert.firedAt, timeZone)]
    .filter(Boolean)
    .join(' · ');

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
