import { View } from 'react-native';
import { SURVEY_KINDS } from '@domain/kpi';
import { plural } from '@domain/text';
import { ListRow, Text } from '@/components/ui';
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
    </View>
  );
}

export function SiteKpiRow({ kind, site }) {
  return (
    <ListRow
      title={site.siteName}
      subtitle={plural(site.count, 'response')}
      trailing={
        <Text
          variant="title"
          tone={site.value === null ? 'quiet' : 'ink'}
          className="min-w-16 text-right"
        >
          {kpiText(kind, site.value)}
        </Text>
      }
    >
      {site.value !== null && <ValueBar kind={kind} value={site.value} />}
    </ListRow>
  );
}
