import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { formatKpi, SURVEY_KINDS } from '@domain/kpi';
import { plural } from '@domain/text';
import { Card, Icon, IconTile, Text } from '@/components/ui';
import { KIND_LOOKS } from '@/data/constants/kinds';
import { useTrend } from '@/hooks/use-kpis';
import { idsOf } from '@/stores/filters';
import { intervalFor } from '@/utils/chart-runs';
import { describeChange } from '@/utils/kpi-words';
import { Sparkline } from './sparkline';

const MOVES = {
  1: { icon: 'trending-up', tone: 'good' },
  0: { icon: 'trending-neutral', tone: 'quiet' },
  '-1': { icon: 'trending-down', tone: 'bad' },
};

function Course({ kind, filter }) {
  const trend = useTrend({ kind, interval: intervalFor(filter.period), ...idsOf(filter) });
  return <Sparkline points={trend.data?.points} className="flex-1" />;
}

export const KpiCard = memo(function KpiCard({ kind, kpi, filter }) {
  const { label } = SURVEY_KINDS[kind];
  const { name, icon, unit } = KIND_LOOKS[kind];
  const { period, survey, site } = filter;
  const move = kpi.change === null ? null : MOVES[Math.sign(kpi.change)];

  const openTrend = () =>
    router.push({
      pathname: '/trend',
      params: {
        kind,
        period,
        ...(survey && { surveyId: survey.id, surveyName: survey.name }),
        ...(site && { siteId: site.id, siteName: site.name }),
      },
    });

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
      <View className="flex-row items-center gap-1.5">
        {move && <Icon name={move.icon} size={18} tone={move.tone} />}
        <Text variant={move ? 'label' : 'detail'} tone={move ? 'ink' : 'quiet'} className="flex-1">
          {describeChange(kpi, period)}
        </Text>
      </View>
    </Card>
  );
});
