import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Polygon,
  Polyline,
  Stop,
} from 'react-native-svg';
import { useWidth } from '@/components/ui/use-width';
import { useColours } from '@/theme';
import { rangeOf, runsOf } from '@/utils/chart-runs';

const HEIGHT = 52;
const INSET = 5;
// A smaller spread is drawn small, so that a wobble of two points does not look like a collapse.
const LEAST_SPREAD = 30;

function place(runs, count, width) {
  const [low, high] = rangeOf(runs);
  const spread = Math.max(high - low, LEAST_SPREAD);
  return runs.map((run) =>
    run.map(({ x, y }) => [
      INSET + (x / Math.max(count - 1, 1)) * (width - 2 * INSET),
      HEIGHT / 2 - ((y - (low + high) / 2) / spread) * (HEIGHT - 4 * INSET),
    ]),
  );
}

/** The shape of a trend. Points with too few answers are gaps, and with none it draws nothing. */
export const Sparkline = memo(function Sparkline({ points = [], className }) {
  const { accent, line } = useColours();
  const fade = useId();
  const [width, onLayout] = useWidth();
  const runs = place(runsOf(points), points.length, width);
  return (
    <View
      aria-hidden
      testID="sparkline"
      onLayout={onLayout}
      className={className}
      style={{ height: HEIGHT }}
    >
      {width > 0 && runs.length > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Defs>
            <LinearGradient
              id={fade}
              gradientUnits="userSpaceOnUse"
              x1={0}
              y1={0}
              x2={0}
              y2={HEIGHT}
            >
              <Stop offset={0} stopColor={accent} stopOpacity={0.25} />
              <Stop offset={1} stopColor={accent} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Line
            x1={INSET}
            x2={width - INSET}
            y1={HEIGHT - 1}
            y2={HEIGHT - 1}
            stroke={line}
            strokeDasharray="2 4"
          />
          {runs.map((run, index) => {
            const [[left], [right, top]] = [run[0], run.at(-1)];
            const latest = index === runs.length - 1;
            return (
              <G key={left}>
                <Polygon
                  points={[[left, HEIGHT], ...run, [right, HEIGHT]].join(' ')}
                  fill={`url(#${fade})`}
                />
                <Polyline
                  points={run.join(' ')}
                  fill="none"
                  stroke={accent}
                  strokeWidth={2}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
                {(latest || run.length === 1) && (
                  <Circle cx={right} cy={top} r={latest ? 3.5 : 1.5} fill={accent} />
                )}
              </G>
            );
          })}
        </Svg>
      )}
    </View>
  );
});
