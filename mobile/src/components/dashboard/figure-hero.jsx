import { router } from 'expo-router';
import { View } from 'react-native';
import { Badge, HeroCard, Spinner, Text } from '@/components/ui';
import { useMember } from '@/stores/session';
import { nameAll } from '@/utils/site-words';
import { PeriodPicker } from './period-picker';

function Awaited({ query, children }) {
  if (query.isPending) return <Spinner tone="white" label="Loading the figure" />;
  return query.data ? children(query.data) : <Text tone="white">{query.error.message}</Text>;
}

/**
 * Heads a screen whose address holds its `filter`: what that covers, the query's data as `children`
 * draws it, and the period.
 */
export function FigureHero({ filter, surveyName, query, children }) {
  const { region, site, period } = filter;
  const member = useMember();
  return (
    <HeroCard className="gap-3">
      <View className="flex-row flex-wrap gap-1.5">
        {Boolean(surveyName) && (
          <Badge tone="white" icon="clipboard-text-outline" label={surveyName} />
        )}
        <Badge
          tone="white"
          icon="map-marker-outline"
          label={(site ?? region)?.name ?? nameAll('site', member)}
        />
      </View>
      <View className="min-h-[60px] items-start justify-center px-1">
        <Awaited query={query}>{children}</Awaited>
      </View>
      <PeriodPicker value={period} onChange={(days) => router.setParams({ period: days })} />
    </HeroCard>
  );
}
