import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { FigureHero } from '@/components/dashboard/figure-hero';
import { PlaceComparison } from '@/components/dashboard/place-comparison';
import { ListRow, Screen, Text } from '@/components/ui';
import { useSiteTicketFigures, useTicketFigures } from '@/hooks/use-kpis';
import { idsOf } from '@/stores/filters';
import { formatMinutes } from '@/utils/dates';
import { describeSites } from '@/utils/kpi-words';
import { figureFilterOf } from '@/utils/links';
import { openUnresolvedTickets } from '@/utils/open-lists';

const LOOKS = {
  hero: { figure: { variant: 'title', tone: 'white' }, label: 'white' },
  row: { figure: { variant: 'strong' }, label: 'quiet' },
};

function PeriodFigures({ figures: { opened, resolved, medianMinutesToResolve: median }, look }) {
  const columns = {
    Opened: opened.toLocaleString('en'),
    Resolved: resolved.toLocaleString('en'),
    'Median time': median === null ? '—' : formatMinutes(median),
  };
  return (
    <View className="mt-1 w-full flex-row gap-2">
      {Object.entries(columns).map(([label, figure]) => (
        <View key={label} className="min-w-[28%] grow">
          <Text {...LOOKS[look].figure}>{figure}</Text>
          <Text variant="detail" tone={LOOKS[look].label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const describeOpen = (figures) =>
  ['open', 'unassigned', 'overdue']
    .filter((field) => figures[field] > 0)
    .map((field) => `${figures[field].toLocaleString('en')} ${field}`)
    .join(' · ');

function renderSite({ siteId: id, siteName: name, ...figures }) {
  const link = { onPress: () => openUnresolvedTickets({ site: { id, name } }) };
  // The blank stands in for the arrow, so that every row's columns line up.
  const noLink = { trailing: <View className="w-5" /> };
  return (
    <ListRow
      title={name}
      subtitle={describeOpen(figures) || 'Nothing open'}
      {...(figures.open > 0 ? link : noLink)}
    >
      <PeriodFigures figures={figures} look="row" />
    </ListRow>
  );
}

export default function TicketFiguresScreen() {
  const filter = figureFilterOf(useLocalSearchParams());
  const { period, region, site } = filter;
  const total = useTicketFigures(idsOf({ period, region, site }));
  const sites = useSiteTicketFigures(idsOf({ period, region }));

  return (
    <Screen title="Ticket figures" scroll={false}>
      <PlaceComparison
        list={sites}
        label="Sites"
        title={`${describeSites(filter)}, most open first`}
        renderRow={renderSite}
        emptyMessage="There are no sites to compare."
      >
        <FigureHero filter={filter} query={total}>
          {(figures) => <PeriodFigures figures={figures} look="hero" />}
        </FigureHero>
        <Text variant="detail" tone="quiet" className="px-1">
          Half of the resolved tickets took the median time or less, from when they were opened.
        </Text>
      </PlaceComparison>
    </Screen>
  );
}
