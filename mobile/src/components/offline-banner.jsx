import { View } from 'react-native';
import { Icon, Spinner } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useConnection } from '@/stores/connection';
import { useTimeZone } from '@/stores/session';
import { classes, TONES } from '@/theme';
import { useToday } from '@/stores/today';
import { formatMoment } from '@/utils/dates';

function Banner({ tone, leading, children }) {
  return (
    <View
      role="status"
      className={classes(
        'mx-4 mb-2 min-h-9 flex-row items-center justify-center gap-2 rounded-card px-3 py-1.5',
        TONES[tone].tint,
      )}
    >
      {leading}
      <Text variant="label" tone={tone} className="shrink">
        {children}
      </Text>
    </View>
  );
}

function Offline() {
  const shownAt = useConnection((connection) => connection.shownAt);
  const timeZone = useTimeZone();
  useToday();
  return (
    <Banner tone="caution" leading={<Icon name="cloud-off-outline" size={16} tone="caution" />}>
      {shownAt ? `Offline — last updated ${formatMoment(shownAt, timeZone)}` : 'Offline'}
    </Banner>
  );
}

/** A spinner while the server is slow to answer, and how old the data is once it does not. */
export function OfflineBanner() {
  const online = useConnection((connection) => connection.online);
  const slow = useConnection((connection) => connection.slowRequests > 0);
  if (!online) return <Offline />;
  return (
    slow && (
      <Banner tone="quiet" leading={<Spinner tone="quiet" aria-hidden />}>
        Updating…
      </Banner>
    )
  );
}
