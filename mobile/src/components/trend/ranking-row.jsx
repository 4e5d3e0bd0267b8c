import { View } from 'react-native';
import { SURVEY_KINDS } from '@domain/kpi';
import { plural } from '@domain/text';
import { Icon, ListRow, Text } from '@/components/ui';
import { kpiText } from '@/utils/kpi-words';

/** A bar that starts at zero, which for NPS is the middle of the track. */
function ValueBar({ kind, value }) {
  const { minValue } = SURVEY_KINDS[kind];
  const percent = (points) => `${(100 * points) / (100 - minValue)}%`;
  return (
    <View className="mt-1.5 h-1.5 rounded-full bg-quiet-tint">
      <View
        className={`h-1.5 min-w-1 rounded-full ${value < 0 ? 'bg-bad-bar' : 'bg-accent'}`}
        style={{ left: percent(Math.min(value, 0) - minValue), width: percent(Math.abs(value)) }}
      />
      {minValue < 0 && <View className="absolute -top-0.5 left-1/2 h-2.5 w-px bg-quiet" />}
    </View>
  );
}

/** A site or region. The one with no `onPress` is that whose trend is shown. */
export function RankingRow({ kind, name, kpi: { value, count }, onPress }) {
  return (
    <ListRow
      title={name}
      subtitle={plural(count, 'response')}
      onPress={onPress}
      trailing={
        <View className="flex-row items-center gap-1">
          <Text
            variant="title"
            tone={value === null ? 'quiet' : 'ink'}
            className="min-w-16 text-right"
          >
            {kpiText(kind, value)}
          </Text>
          {onPress ? (
            <Icon name="chevron-right" />
          ) : (
            <Icon name="map-marker-outline" tone="accent" />
          )}
        </View>
      }
    >
      {value !== null && <ValueBar kind={kind} value={value} />}
    </ListRow>
  );
}
