import { router } from 'expo-router';
import { memo } from 'react';
import { ListRow, Text } from '@/components/ui';
import { ALERT_LOOKS } from '@/data/constants/alert-types';
import { useUnsentReads } from '@/hooks/use-queue';
import { useToday } from '@/stores/today';
import { formatMoment } from '@/utils/dates';
import { alertLink } from '@/utils/links';
import { siteUnlessIn } from '@/utils/site-words';

const REPEAT = { label: 'Same problem again', icon: 'repeat', tone: 'bad' };

/** News of a ticket ends with its title. A row puts that first, as it names the problem. */
const wordsOf = ({ message, ticketTitle }) =>
  ticketTitle ? [ticketTitle, message.slice(0, -`: ${ticketTitle}`.length)] : [message];

export const AlertRow = memo(function AlertRow({ alert, timeZone, onRead }) {
  const { label, icon, tone } = alert.repeat ? REPEAT : ALERT_LOOKS[alert.type];
  const isRead = useUnsentReads().includes(alert.id) || alert.read;
  const [problem, ...news] = wordsOf(alert);
  useToday();
  const facts = [
    siteUnlessIn(problem, alert.siteName),
    label,
    formatMoment(alert.firedAt, timeZone),
  ]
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
      title={<Text variant={isRead ? 'body' : 'strong'}>{problem}</Text>}
      subtitle={[...news, facts].join('\n')}
      aria-label={`${isRead ? '' : 'Unread: '}${[problem, ...news, facts].join(', ')}`}
      trailing={null}
      onPress={open}
    />
  );
});
