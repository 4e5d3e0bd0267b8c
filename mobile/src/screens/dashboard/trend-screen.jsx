import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { SURVEY_KINDS } from '@domain/kpi';
import { PlaceComparison } from '@/components/dashboard/place-comparison';
import { RankingRow } from '@/components/trend/ranking-row';
import { TrendCharts } from '@/components/trend/trend-charts';
import { TrendHero } from '@/components/trend/trend-hero';
import { Screen, SegmentedControl } from '@/components/ui';
import { useRanking } from '@/hooks/use-kpis';
import { useSpansRegions } from '@/hooks/use-regions';
import { idsOf } from '@/stores/filters';
import { useMember } from '@/stores/session';
import { describeSites } from '@/utils/kpi-words';
import { figureFilterOf, trendLink } from '@/utils/links';
import { namedIn } from '@/utils/named-in';

const REGIONS = {
  value: 'region',
  label: 'Regions',
  empty: 'No response in this period is from a site in a region.',
};
const SITES = { value: 'site', label: 'Sites', empty: 'No response in this period names a site.' };

export default function TrendScreen() {
  const filter = figureFilterOf(useLocalSearchParams());
  const spansRegions = useSpansRegions() && !filter.region && !filter.site;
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

  const controls = spansRegions && (
    <SegmentedControl label="Compare" options={[REGIONS, SITES]} value={chosen} onChange={choose} />
  );

  return (
    <Screen title={`${SURVEY_KINDS[filter.kind].label} trend`} scroll={false}>
      <PlaceComparison
        list={ranking}
        label={places.label}
        title={`${places === SITES ? describeSites(filter) : 'Regions'}, lowest first`}
        controls={controls}
        renderRow={renderRow}
        emptyMessage={places.empty}
      >
        <TrendHero filter={filter} />
        <TrendCharts filter={filter} />
      </PlaceComparison>
    </Screen>
  );
}
