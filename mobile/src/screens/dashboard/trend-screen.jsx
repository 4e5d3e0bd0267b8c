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
import { Badge, HeroCard, Loaded, Notice, Screen, SectionTitle, Text } from '@/components/ui';
import { useKpis, useSiteKpis, useTrend } from '@/hooks/use-kpis';
import { intervalFor } from '@/utils/chart-runs';
import { describeChange, kpiText } from '@/utils/kpi-words';

function Summary({ kind, kpi, period, onPeriod, surveyName, siteName }) {
  return (
    <HeroCard className="gap-3">
      <View className="flex-row flex-wrap gap-1.5">
        <Badge tone="white" icon="clipboard-text-outline" label={surveyName ?? 'All surveys'} />
        <Badge tone="white" icon="map-marker-outline" label={siteName ?? 'All sites'} />
      </View>
      <View className="min-h-[60px] px-1">
        {kpi && (
          <>
            <View className="flex-row flex-wrap items-baseline gap-x-2.5">
              <Text variant="figure" tone="white">
                {kpiText(kind, kpi.value)}
              </Text>
              <Text tone="white">{`from ${plural(kpi.count, 'response')}`}</Text>
            </View>
            <Text variant="detail" tone="white">
              {describeChange(kpi, period)}
            </Text>
          </>
        )}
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
        kpi={kpis.data?.[kind]}
        period={period}
        onPeriod={setPeriod}
        surveyName={surveyName}
        siteName={siteName}
      />
      <Loaded query={trend} rows={2}>
        {({ points, distribution }) => (
          <>
            <TrendCard
              kind={kind}
              points={points}
              interval={interval}
              onInterval={chooseInterval}
            />
            {distribution.some(({ count }) => count > 0) && (
              <>
                <SectionTitle>Scores given</SectionTitle>
                <DistributionCard kind={kind} distribution={distribution} />
              </>
            )}
          </>
        )}
      </Loaded>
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
