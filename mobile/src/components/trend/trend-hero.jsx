import { View } from 'react-native';
import { plural } from '@domain/text';
import { FigureHero } from '@/components/dashboard/figure-hero';
import { Text } from '@/components/ui';
import { useKpis } from '@/hooks/use-kpis';
import { idsOf } from '@/stores/filters';
import { describeChange, describeDoubt, kpiText } from '@/utils/kpi-words';

function Figure({ kind, kpi, period }) {
  const lines = [describeChange(kpi, period), describeDoubt(kpi)].filter(Boolean);
  return (
    <View className="w-full">
      <View className="mb-1 flex-row flex-wrap items-center gap-x-3">
        <Text variant="figure" tone="white">
          {kpiText(kind, kpi.value)}
        </Text>
        <View>
          <Text variant="label" tone="white">{`from ${plural(kpi.count, 'response')}`}</Text>
          {kpi.margin > 0 && (
            <Text
              variant="detail"
              tone="white"
            >{`give or take ${plural(kpi.margin, 'point')}`}</Text>
          )}
        </View>
      </View>
      {lines.map((line) => (
        <Text key={line} variant="detail" tone="white">
          {line}
        </Text>
      ))}
    </View>
  );
}

export function TrendHero({ filter }) {
  const { kind, ...rest } = filter;
  const kpis = useKpis(idsOf(rest));
  return (
    <FigureHero filter={filter} surveyName={filter.survey?.name ?? 'All surveys'} query={kpis}>
      {(figures) => <Figure kind={kind} kpi={figures[kind]} period={filter.period} />}
    </FigureHero>
  );
}
