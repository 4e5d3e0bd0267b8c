import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { DEFAULT_PERIOD, PERIODS } from '@domain/calendar';
import { KINDS, SURVEY_KINDS } from '@domain/kpi';
import { plural } from '@domain/text';
import { PeriodPicker } from '@/components/dashboard/period-picker';
import { PagedList } from '@/components/lists/paged-list';
import { DistributionCard } from '@/components/trend/distribution-card';
import { SiteKpiRow } from '@/components/trend/site-kpi-row';
import { TrendCard } from '@/components/trend/trend-card';
import { Badge, HeroCard, Notice, Screen, SectionTitle, Spinner, Text } from '@/components/ui';
import { useKpis, useSiteKpis, useTrend } from '@/hooks/use-kpis';
import { intervalFor } from '@/utils/chart-runs';
import { describeChange, kpiText } from '@/utils/kpi-words';

function Figure({ kind, kpis, period }) {
  if (kpis.isPending) return <Spinner tone="white" label="Loading the figure" />;
  if (!kpis.data) return <Text tone="white">{kpis.error.message}</Text>;
  const kpi = kpis.data[kind];
  return (
    <View className="w-full">
      <View className="flex-row flex-wrap items-baseline gap-x-2.5">
        <Text variant="figure" tone="white">
          {kpiText(kind, kpi.value)}
        </Text>
        <Text tone="white">{`from ${plural(kpi.count, 'response')}`}</Text>
      </View>
      <Text variant="detail" tone="white">
        {describeChange(kpi, period)}
      </Text>
    </View>
  );
}

function Summary({ kind, kpis, period, onPeriod, surveyName, siteName }) {
  return (
    <HeroCard className="gap-3">
      <View className="flex-row flex-wrap gap-1.5">
        <Badge tone="white" icon="clipboard-text-outline" label={surveyName ?? 'All surveys'} />
        <Badge tone="white" icon="map-marker-outline" label={siteName ?? 'All sites'} />
      </View>
      <View className="min-h-[60px] items-start justify-center px-1">
        <Figure kind={kind} kpis={kpis} period={period} />
      </View>
      <PeriodPicker value={period} onChange={onPeriod} />
    </HeroCard>
  );
}

export default function TrendScreen() {
  const { surveyId, surveyName, siteId, siteName, ...params } = useLocalSearchParams();
  const kind = KINDS.includes(params.kind) ? params.kind : KINDS[0];
  const [period, setPeriod] = useState(
    PERIODS.find((days) => days === Number(params.period)) ?? DEFAULT_PERIOD,
  );
  const [chosenInterval, chooseInterval] = useState(null);
  const interval = chosenInterval ?? intervalFor(period);
  const kpis = useKpis({ period, surveyId, siteId });
  const trend = useTrend({ kind, period, interval, surveyId, siteId });
  const sites = useSiteKpis({ kind, period, surveyId });

  const header = (
    <View className="gap-3 pb-3">
      <Summary
        kind={kind}
        kpis={kpis}
        period={period}
        onPeriod={setPeriod}
        surveyName={surveyName}
        siteName={siteName}
      />
      <TrendCard kind={kind} trend={trend} interval={interval} onInterval={chooseInterval} />
      {trend.data?.distribution.some(({ count }) => count > 0) && (
        <>
          <SectionTitle>Scores given</SectionTitle>
          <DistributionCard kind={kind} distribution={trend.data.distribution} />
        </>
      )}
      <SectionTitle>
        {siteId ? 'All sites compared, lowest first' : 'Sites, lowest first'}
      </SectionTitle>
    </View>
  );

  return (
    <Screen title={`${SURVEY_KINDS[kind].label} trend`} scroll={false}>
      <PagedList
        list={sites}
        label="Sites"
        header={header}
        renderRow={(site) => <SiteKpiRow kind={kind} site={site} />}
        empty={<Notice tone="quiet">No response in this period names a site.</Notice>}
      />
    </Screen>
  );
}
