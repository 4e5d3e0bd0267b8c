import { useState } from 'react';
import { View } from 'react-native';
import { MIN_RESPONSES, SURVEY_KINDS } from '@domain/kpi';
import { plural } from '@domain/text';
import { Card, IconButton, Loaded, Notice, SegmentedControl, Spinner, Text } from '@/components/ui';
import { formatDay } from '@/utils/dates';
import { kpiText } from '@/utils/kpi-words';
import { TrendLine } from './trend-line';

const INTERVALS = [
  { value: 'day', label: 'By day' },
  { value: 'week', label: 'By week' },
];

/** Steps through the points, so that each can be read without aiming at the chart. */
function Readout({ kind, interval, points, marked, onMark }) {
  const { date, value, count } = points[marked];
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="chevron-left"
        label={`Previous ${interval}`}
        disabled={marked === 0}
        onPress={() => onMark(marked - 1)}
      />
      <View aria-live="polite" className="flex-1 items-center">
        <Text variant="strong">{`${kpiText(kind, value)} · ${plural(count, 'response')}`}</Text>
        <Text variant="detail" tone="quiet">
          {interval === 'week' ? `Week from ${formatDay(date)}` : formatDay(date, 'ddd D MMM YYYY')}
        </Text>
      </View>
      <IconButton
        icon="chevron-right"
        label={`Next ${interval}`}
        disabled={marked === points.length - 1}
        onPress={() => onMark(marked + 1)}
      />
    </View>
  );
}

function Plot({ kind, points, interval }) {
  const [markedDate, setMarkedDate] = useState(null);
  const latest = points.findLastIndex(({ value }) => value !== null);
  const chosen = points.findIndex(({ date }) => date === markedDate);
  const chart = {
    kind,
    points,
    marked: chosen < 0 ? latest : chosen,
    onMark: (index) => setMarkedDate(points[index].date),
  };
  const tooFew = `${MIN_RESPONSES} responses`;

  if (latest < 0) {
    return (
      <Notice tone="quiet" className="mt-1">
        {`No ${interval} has ${tooFew} yet, so there is no line to draw.${interval === 'day' ? ' Try by week.' : ''}`}
      </Notice>
    );
  }
  return (
    <>
      <Readout {...chart} interval={interval} />
      <TrendLine {...chart} label={`Line chart of ${SURVEY_KINDS[kind].label} by ${interval}`} />
      {points.some(({ value }) => value === null) && (
        <Text variant="detail" tone="quiet" className="text-center">
          {`A gap is a ${interval} with fewer than ${tooFew}.`}
        </Text>
      )}
    </>
  );
}

export function TrendCard({ kind, trend, interval, onInterval }) {
  return (
    <Card className="gap-2">
      <SegmentedControl
        label="Interval"
        options={INTERVALS}
        value={interval}
        onChange={onInterval}
      />
      {trend.isPending ? (
        // As high as the plot, so that the page does not jump when it comes.
        <View className="h-[252px] justify-center">
          <Spinner label="Loading the chart" />
        </View>
      ) : (
        <Loaded query={trend}>
          {({ points }) => <Plot kind={kind} points={points} interval={interval} />}
        </Loaded>
      )}
    </Card>
  );
}
