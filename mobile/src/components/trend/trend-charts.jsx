import { useState } from 'react';
import { addDays } from '@domain/calendar';
import { SectionTitle } from '@/components/ui';
import { useTrend } from '@/hooks/use-kpis';
import { idsOf } from '@/stores/filters';
import { intervalsFor } from '@/utils/chart-runs';
import { openResponses } from '@/utils/open-lists';
import { DistributionCard } from './distribution-card';
import { TrendCard } from './trend-card';

/** The line and the scores given. Each point and bar opens its answers in the Feed. */
export function TrendCharts({ filter }) {
  const { kind, period } = filter;
  const { offered, usual } = intervalsFor(period);
  const [chosen, choose] = useState(null);
  const interval = offered.includes(chosen) ? chosen : usual;
  const trend = useTrend({ ...idsOf(filter), interval });
  const from = trend.data?.points[0].date;
  const to = from && addDays(from, period - 1);
  const open = (narrower) => openResponses(filter, { from, to, ...narrower });

  return (
    <>
      <TrendCard
        kind={kind}
        trend={trend}
        lastDay={to}
        intervals={offered}
        interval={interval}
        onInterval={choose}
        onOpen={open}
      />
      {trend.data?.distribution.some(({ count }) => count > 0) && (
        <>
          <SectionTitle>Scores given</SectionTitle>
          <DistributionCard kind={kind} distribution={trend.data.distribution} onOpen={open} />
        </>
      )}
    </>
  );
}
