import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { KINDS } from '@domain/kpi';
import { KpiCard } from '@/components/dashboard/kpi-card';
import { PeriodPicker } from '@/components/dashboard/period-picker';
import { SIDE_BY_SIDE, SitePicker, SurveyPicker } from '@/components/pickers/record-pickers';
import { Button, EmptyState, HeroCard, Loaded, Screen, Text } from '@/components/ui';
import { useKpis } from '@/hooks/use-kpis';
import { useHasSurveys } from '@/hooks/use-surveys';
import { idsOf, useDashboardFilter } from '@/stores/filters';
import { useMay, useOrganisation } from '@/stores/session';
import { Entrance } from '@/theme/animations/entrance';
import { formatDays } from '@/utils/dates';

function NoSurveys() {
  const mayCreate = useMay('administer');
  return (
    <EmptyState
      icon="clipboard-text-outline"
      title="No surveys yet"
      message={
        mayCreate
          ? 'Create one and connect it to your form. Your scores appear here as the answers arrive.'
          : 'Your scores appear here once an admin has created a survey.'
      }
      action={
        mayCreate && (
          <Button
            icon="plus"
            label="Create survey"
            onPress={() => router.push('/settings/surveys/new')}
          />
        )
      }
    />
  );
}

// The screen renders with every answer and every change of tab, and these two seldom need to.
const Hero = memo(function Hero({ empty, days = ' ' }) {
  const organisation = useOrganisation();
  const { filter, change } = useDashboardFilter();
  return (
    <HeroCard className="gap-3">
      <View className="gap-0.5 px-1">
        <Text variant="heading" tone="white">
          {organisation.name}
        </Text>
        <Text variant="detail" tone="white">
          {empty ? 'Welcome to Survey Feedback' : days}
        </Text>
      </View>
      {!empty && <PeriodPicker value={filter.period} onChange={(period) => change({ period })} />}
    </HeroCard>
  );
});

const Scope = memo(function Scope() {
  const { filter, change } = useDashboardFilter();
  return (
    <View className="-my-1.5 flex-row flex-wrap gap-x-2">
      <SurveyPicker
        chip
        withArchived
        label="Survey"
        noneLabel="All surveys"
        className={SIDE_BY_SIDE}
        value={filter.survey}
        onChange={(survey) => change({ survey })}
      />
      <SitePicker
        chip
        withArchived
        label="Site"
        noneLabel="All sites"
        className={SIDE_BY_SIDE}
        value={filter.site}
        onChange={(site) => change({ site })}
      />
    </View>
  );
});

export default function DashboardScreen() {
  const { filter } = useDashboardFilter();
  const kpis = useKpis(idsOf(filter));
  const empty = useHasSurveys() === false;
  // One survey has one KPI; the other two cards could only ever be blank.
  const kinds = filter.survey ? [filter.survey.kind] : KINDS;

  return (
    <Screen tab title="Dashboard" onRefresh={kpis.refetch}>
      <Hero empty={empty} days={kpis.data && formatDays(kpis.data)} />
      {empty ? (
        <NoSurveys />
      ) : (
        <>
          <Scope />
          <Loaded query={kpis}>
            {(figures) => (
              <View className="gap-2.5">
                {kinds.map((kind, order) => (
                  <Entrance key={kind} order={order}>
                    <KpiCard kind={kind} kpi={figures[kind]} filter={filter} />
                  </Entrance>
                ))}
              </View>
            )}
          </Loaded>
        </>
      )}
    </Screen>
  );
}
