import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon, Spinner } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { retryReads } from '@/data/realtime/failed-reads';
import { useConnection } from '@/stores/connection';
import { useTimeZone } from '@/stores/session';
import { classes, TONES } from '@/theme';
import { useToday } from '@/stores/today';
import { formatMoment } from '@/utils/dates';

function Banner({ icon, action, children }) {
  return (
    <View
      className={classes(
        'mx-4 mb-2 min-h-9 flex-row items-center justify-center gap-2 rounded-card',
        action ? 'pl-3' : 'px-3',
        TONES.caution.tint,
      )}
    >
      <Icon name={icon} size={16} tone="caution" />
      <Text
        role="status"
        variant="label"
        tone="caution"
        className={classes('shrink py-1.5', action && 'grow')}
      >
        {children}
      </Text>
      {action}
    </View>
  );
}

function Offline() {
  const shownAt = useConnection((connection) => connection.shownAt);
  const timeZone = useTimeZone();
  useToday();
  return (
    <Banner icon="cloud-off-outline">
      {shownAt ? `Offline — last updated ${formatMoment(shownAt, timeZone)}` : 'Offline'}
    </Banner>
  );
}

function ReadsFailing() {
  const isRetrying = useConnection((connection) => connection.isRetrying);
  return (
    <Banner
      icon="cloud-alert-outline"
      action={
        // Of one width with and without its spinner, or the text would wrap anew and move the rows.
        <Button
          compact
          variant="plain"
          icon="refresh"
          label="Retry"
          className="min-w-28"
          busy={isRetrying}
          onPress={retryReads}
        />
      }
    >
      Server problem — this may be out of date
    </Banner>
  );
}

/** Says that what is shown may be old: the server can't be reached, or it is failing reads. */
export function OfflineBanner() {
  const online = useConnection((connection) => connection.online);
  const isFailing = useConnection((connection) => connection.failedReads > 0);
  if (!online) return <Offline />;
  return isFailing && <ReadsFailing />;
}

/** Shows while the server is slow to answer. It sits in the header, where it moves no row. */
export function Updating() {
  const isSlow = useConnection(({ online, slowRequests }) => online && slowRequests > 0);
  return (
    isSlow && (
      <View role="status" className="max-w-[30%] flex-row items-center gap-1.5 pr-2">
        <Spinner tone="quiet" aria-hidden />
        <Text variant="label" tone="quiet" numberOfLines={1} className="shrink">
          Updating…
        </Text>
      </View>
    )
  );
}
