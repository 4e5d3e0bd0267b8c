import { useState } from 'react';
import { View } from 'react-native';
import { addDays } from '@domain/calendar';
import { MIN_RESPONSES, SURVEY_KINDS } from '@domain/kpi';
import { plural } from '@domain/text';
import {
  Button,
  Card,
  IconButton,
  Loaded,
  Notice,
  SegmentedControl,
  Spinner,
  Text,
} from '@/components/ui';
import { formatDay, formatDays } from '@/utils/dates';
import { kpiText } from '@/utils/kpi-words';
import { TrendLine } from './trend-line';

function describeDays(interval, days) {
  if (interval === 'day') return formatDay(days.from, 'ddd D MMM YYYY');
  if (interval === 'week') return `Week from ${formatDay(days.from)}`;
  const isWhole = [days.from, addDays(days.to, 1)].every((day) => day.endsWith('-01'));
  return isWhole ? formatDay(days.from, 'MMMM YYYY') : formatDays(days);
}

/** Steps through the points, so that each can be read without aiming at the chart. */
function Readout({ kind, interval, points, marked, days, onMark }) {
  const { value, count } = points[marked];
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
          {describeDays(interval, days)}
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

function Plot({ kind, points, lastDay, interval, longer, onOpen }) {
  const [markedDate, setMarkedDate] = useState(null);
  const latest = points.findLastIndex(({ value }) => value !== null);
  const chosen = points.findIndex(({ date }) => date === markedDate);
  const marked = chosen < 0 ? latest : chosen;
  const chart = { kind, points, interval, marked, onMark: (at) => setMarkedDate(points[at].date) };
  const tooFew = `${MIN_RESPONSES} responses`;

  if (latest < 0) {
    return (
      <Notice tone="quiet" className="mt-1">
        {`No ${interval} has ${tooFew} yet, so there is no line to draw.${longer ? ` Try by ${longer}.` : ''}`}
      </Notice>
    );
  }
  const [{ date, count }, next] = points.slice(marked);
  const days = { from: date, to: next ? addDays(next.date, -1) : lastDay };
  return (
    <>
      <Readout {...chart} days={days} />
      <TrendLine {...chart} label={`Line chart of ${SURVEY_KINDS[kind].label} by ${interval}`} />
      {points.some(({ value }) => value === null) && (
        <Text variant="detail" tone="quiet" className="text-center">
          {`A gap is a ${interval} with fewer than ${tooFew}.`}
        </Text>
      )}
      <Button
        compact
        variant="secondary"
        label={`See that ${interval}’s responses`}
        disabled={count === 0}
        onPress={() => onOpen(days)}
      />
    </>
  );
}

/** `onOpen` gets the marked point's days, as `{ from, to }`. */
export function TrendCard({ trend, intervals, interval, onInterval, ...plot }) {
  const longer = intervals[intervals.indexOf(interval) + 1];
  return (
    <Card className="gap-2">
      <SegmentedControl
        label="Interval"
        options={intervals.map((value) => ({ value, label: `By ${value}` }))}
        value={interval}
        onChange={onInterval}
      />
      {trend.isPending ? (
        // As high as the plot, so that the page does not jump when it comes.
        <View className="h-[304px] justify-center">
          <Spinner label="Loading the chart" />
        </View>
      ) : (
        <Loaded query={trend}>
          {({ points }) => <Plot {...plot} points={points} interval={interval} longer={longer} />}
        </Loaded>
      )}
    </Card>
  );
}
