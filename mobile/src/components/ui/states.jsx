import { View } from 'react-native';
import { classes, TONES } from '@/theme';
import { Button } from './button';
import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';

/** Says why there is nothing here; `action` is the way on. */
export function EmptyState({ icon, tone = 'accent', title, message, action }) {
  return (
    <View className="w-full max-w-dialog items-center gap-2 self-center px-6 py-10">
      <View
        className={classes(
          'mb-2 h-[72px] w-[72px] items-center justify-center rounded-full',
          TONES[tone].tint,
        )}
      >
        <Icon name={icon} size={34} tone={tone} />
      </View>
      <Text variant="heading" role="heading" aria-level={2} className="text-center">
        {title}
      </Text>
      <Text tone="quiet" className="max-w-full text-center">
        {message}
      </Text>
      {action && <View className="mt-3">{action}</View>}
    </View>
  );
}

export function ErrorState({ title = 'This didn’t load', error, onRetry }) {
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="bad"
      title={title}
      message={error.message}
      action={onRetry && <Button label="Try again" variant="secondary" onPress={() => onRetry()} />}
    />
  );
}

/** Grey cards in the shape of the rows that are on their way. */
export function Skeleton({ rows = 4 }) {
  return (
    <View role="progressbar" aria-label="Loading" className="gap-2.5">
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row} className="flex-row items-center gap-3">
          <View className="h-10 w-10 rounded-full bg-quiet-tint" />
          <View className="flex-1 gap-2">
            <View className="h-3 w-2/3 rounded-full bg-quiet-tint" />
            <View className="h-3 w-2/5 rounded-full bg-quiet-tint" />
          </View>
        </Card>
      ))}
    </View>
  );
}

/** Calls `children` with a query's data. Cached data wins over any error but a refusal, so it reads offline. */
export function Loaded({ query, rows = 3, children }) {
  if (query.data && !query.error?.isRefusal) return children(query.data);
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <Skeleton rows={rows} />
  );
}
