import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { SURVEY_KINDS } from '@domain/kpi';
import { PagedList } from '@/components/lists/paged-list';
import { RankingRow } from '@/components/trend/ranking-row';
import { TrendCharts } from '@/components/trend/trend-charts';
import { TrendHero } from '@/components/trend/trend-hero';
import { Notice, Screen, SectionTitle, SegmentedControl } from '@/components/ui';
import { useRanking } from '@/hooks/use-kpis';
import { useHasRegions } from '@/hooks/use-regions';
import { idsOf } from '@/stores/filters';
import { useMember } from '@/stores/session';
import { describeSites } from '@/utils/kpi-words';
import { figureFilterOf, namedIn, trendLink } from '@/utils/links';

const REGIONS = {
  value: 'region',
  label: 'Regions',
  empty: 'No response in this period is from a site in a region.',
};
const SITES = { value: 'site', label: 'Sites', empty: 'No response in this period names a site.' };

export default function TrendScreen() {
  const filter = figureFilterOf(useLocalSearchParams());
  const spansRegions = useHasRegions() && !filter.region && !filter.site;
  // A scope is seldom more than one region.
  const [chosen, choose] = useState(useMember().scope ? SITES.value : REGIONS.value);
  const places = spansRegions && chosen === REGIONS.value ? REGIONS : SITES;
  const ranking = useRanking(places.value, idsOf({ ...filter, site: null }));

  function renderRow(row) {
    const place = namedIn(row, places.value);
    const open = () => router.push(trendLink({ ...filter, [places.value]: place }));
    const isShown = place.id === filter.site?.id;
    return (
      <RankingRow
        kind={filter.kind}
        name={place.name}
        kpi={row}
        onPress={isShown ? undefined : open}
      />
    );
  }

  const header = (
    <View className="gap-3 pb-3">
      <TrendHero filter={filter} />
      <TrendCharts filter={filter} />
      <SectionTitle>{`${places === SITES ? describeSites(filter) : 'Regions'}, lowest first`}</SectionTitle>
      {spansRegions && (
        <SegmentedControl
          label="Compare"
          options={[REGIONS, SITES]}
          value={chosen}
          onChange={choose}
        />
      )}
    </View>
  );

  return (
    <Screen title={`${SURVEY_KINDS[filter.kind].label} trend`} scroll={false}>
      <PagedList
        list={ranking}
        label={places.label}
        header={header}
        renderRow={renderRow}
        empty={<Notice tone="quiet">{places.empty}</Notice>}
      />
    </Screen>
  );
}
