import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { KINDS } from '@domain/kpi';
import { FirstSteps } from '@/components/admin/first-steps';
import { DashboardFilters } from '@/components/dashboard/dashboard-filters';
import { KpiCard } from '@/components/dashboard/kpi-card';
import { OpenTickets } from '@/components/dashboard/open-tickets';
import { PeriodPicker } from '@/components/dashboard/period-picker';
import { UnsurveyedKinds } from '@/components/dashboard/unsurveyed-kinds';
import { Button, EmptyState, HeroCard, Loaded, Screen, Text } from '@/components/ui';
import { refresh } from '@/data/queries/client';
import { useKpis } from '@/hooks/use-kpis';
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
          ? 'Create one and share its form by link or QR code. Your scores appear here as the answers arrive.'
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

// The screen renders with every answer and every change of tab, and this seldom needs to.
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

function Cards({ figures, filter }) {
  // One survey has one KPI; the other two cards could only ever be blank.
  const kinds = filter.survey ? [filter.survey.kind] : figures.kinds;
  return (
    <View className="gap-2.5">
      {kinds.map((kind, order) => (
        <Entrance key={kind} order={order}>
          <KpiCard kind={kind} kpi={figures[kind]} filter={filter} />
        </Entrance>
      ))}
      <FirstSteps />
      {!filter.survey && <UnsurveyedKinds kinds={KINDS.filter((kind) => !kinds.includes(kind))} />}
    </View>
  );
}

const refreshFigures = () => Promise.all([refresh(['kpis']), refresh(['ticket-summary'])]);

export default function DashboardScreen() {
  const { filter } = useDashboardFilter();
  const kpis = useKpis(idsOf(filter));
  const empty = kpis.data?.kinds.length === 0;

  return (
    <Screen tab title="Dashboard" onRefresh={refreshFigures}>
      <Hero empty={empty} days={kpis.data && formatDays(kpis.data)} />
      {empty ? (
        <NoSurveys />
      ) : (
        <>
          <DashboardFilters />
          <View className="gap-2.5">
            <OpenTickets filter={filter} />
            <Loaded query={kpis}>{(figures) => <Cards figures={figures} filter={filter} />}</Loaded>
          </View>
        </>
      )}
    </Screen>
  );
}
