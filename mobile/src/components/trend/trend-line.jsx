import { formatKpi, SURVEY_KINDS } from '@domain/kpi';
import { useColours } from '@/theme';
import { rangeOf, runsOf } from '@/utils/chart-runs';
import { formatDay } from '@/utils/dates';
import { ChartFrame, useAxisStyles } from './chart-frame';
import { VictoryAxis, VictoryChart, VictoryLine, VictoryScatter } from './victory';

const PADDING = { top: 10, right: 20, bottom: 28, left: 38 };
const MOST_DATES = 4;

/** Round figures with room around the line, inside what the KPI can be. */
function valueDomain(kind, runs) {
  const [low, high] = rangeOf(runs);
  return [
    Math.max(SURVEY_KINDS[kind].minValue, Math.floor((low - 5) / 20) * 20),
    Math.min(100, Math.ceil((high + 5) / 20) * 20),
  ];
}

/** Evenly spaced points to date, counted back from the latest. */
function datedPoints(count) {
  const step = Math.max(1, Math.ceil(count / MOST_DATES));
  return [...Array(count).keys()].filter((x) => (count - 1 - x) % step === 0);
}

/** `points` must hold at least one value. The one at `marked` is drawn larger. */
export function TrendLine({ kind, points, interval, marked, label, onMark }) {
  const { accent, card } = useColours();
  const axes = useAxisStyles();
  const runs = runsOf(points);
  const last = points.length - 1;

  function markNearest(x, width) {
    const share = (x - PADDING.left) / (width - PADDING.left - PADDING.right);
    onMark(Math.min(last, Math.max(0, Math.round(share * last))));
  }

  return (
    <ChartFrame label={label} height={200} onTouch={markNearest}>
      {(frame) => (
        <VictoryChart
          {...frame}
          padding={PADDING}
          domain={{ x: [0, Math.max(last, 1)], y: valueDomain(kind, runs) }}
        >
          <VictoryAxis
            // Left to itself, Victory puts the axis on top when no value is above zero.
            orientation="bottom"
            offsetY={PADDING.bottom}
            crossAxis={false}
            tickValues={datedPoints(points.length)}
            tickFormat={(x) =>
              formatDay(points[x].date, interval === 'month' ? 'MMM ’YY' : 'D MMM')
            }
            style={axes.bottom}
          />
          <VictoryAxis
            dependentAxis
            crossAxis={false}
            tickCount={4}
            tickFormat={formatKpi}
            style={axes.side}
          />
          {runs.map(
            (run) =>
              run.length > 1 && (
                <VictoryLine
                  key={run[0].x}
                  data={run}
                  interpolation="monotoneX"
                  style={{ data: { stroke: accent, strokeWidth: 2.5, fill: 'none' } }}
                />
              ),
          )}
          <VictoryScatter
            data={runs.flat()}
            size={({ datum }) => (datum.x === marked ? 6 : 2.5)}
            style={{
              data: {
                fill: ({ datum }) => (datum.x === marked ? card : accent),
                stroke: accent,
                strokeWidth: ({ datum }) => (datum.x === marked ? 3 : 0),
              },
            }}
          />
        </VictoryChart>
      )}
    </ChartFrame>
  );
}
