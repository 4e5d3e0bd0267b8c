import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { formatKpi, SURVEY_KINDS } from '@domain/kpi';
import { plural } from '@domain/text';
import { Card, Icon, IconTile, Text } from '@/components/ui';
import { KIND_LOOKS } from '@/data/constants/kinds';
import { useTrend } from '@/hooks/use-kpis';
import { idsOf } from '@/stores/filters';
import { intervalsFor } from '@/utils/chart-runs';
import { describeChange, describeDoubt } from '@/utils/kpi-words';
import { trendLink } from '@/utils/links';
import { Sparkline } from './sparkline';

const MOVES = {
  1: { icon: 'trending-up', tone: 'good' },
  0: { icon: 'trending-neutral', tone: 'quiet' },
  '-1': { icon: 'trending-down', tone: 'bad' },
};

function Course({ kind, filter }) {
  const trend = useTrend({ kind, interval: intervalsFor(filter.period).usual, ...idsOf(filter) });
  return <Sparkline points={trend.data?.points} className="flex-1" />;
}

/** Only a clear change is coloured, so that nobody chases noise. */
function Change({ kpi, period }) {
  const move = kpi.change === null ? null : MOVES[Math.sign(kpi.change)];
  const tone = kpi.clearChange ? move.tone : 'quiet';
  const doubt = describeDoubt(kpi);
  return (
    <View className="flex-row gap-1.5">
      {move && <Icon name={move.icon} size={18} tone={tone} />}
      <View className="flex-1">
        <Text variant={move ? 'label' : 'detail'} tone={tone}>
          {describeChange(kpi, period)}
        </Text>
        {doubt && (
          <Text variant="detail" tone="quiet">
            {doubt}
          </Text>
        )}
      </View>
    </View>
  );
}

export const KpiCard = memo(function KpiCard({ kind, kpi, filter }) {
  const { label } = SURVEY_KINDS[kind];
  const { name, icon, unit } = KIND_LOOKS[kind];
  const openTrend = () => router.push(trendLink({ ...filter, kind }));

  return (
    <Card onPress={openTrend} padded={false} className="gap-1.5 px-4 py-3.5">
      <View className="flex-row items-center gap-3">
        <IconTile square name={icon} />
        <View className="flex-1">
          <Text variant="heading">{label}</Text>
          <Text variant="detail" tone="quiet" numberOfLines={1}>
            {name}
          </Text>
        </View>
        <Icon name="chevron-right" />
      </View>
      <View className="flex-row items-center gap-4">
        <View className="min-w-[116px]">
          <View className="flex-row items-baseline gap-0.5">
            <Text variant="figure" tone={kpi.value === null ? 'quiet' : 'ink'}>
              {formatKpi(kpi.value)}
            </Text>
            {kpi.value !== null && unit !== '' && (
              <Text variant="heading" tone="quiet">
                {unit}
              </Text>
            )}
          </View>
          <Text variant="detail" tone="quiet">
            {plural(kpi.count, 'response')}
          </Text>
        </View>
        <Course kind={kind} filter={filter} />
      </View>
      <Change kpi={kpi} period={filter.period} />
    </Card>
  );
});
