import { View } from 'react-native';
import { scoreTone } from '@domain/kpi';
import { plural } from '@domain/text';
import { Badge, Card, Text, Touchable } from '@/components/ui';
import { SCORE_TONES, useColours } from '@/theme';
import { ChartFrame, useAxisStyles } from './chart-frame';
import { VictoryAxis, VictoryBar, VictoryChart } from './victory';

const RECOMMENDERS = { bad: 'Detractors', neutral: 'Passives', good: 'Promoters' };
const GROUPS = {
  nps: RECOMMENDERS,
  enps: RECOMMENDERS,
  csat: { bad: 'Dissatisfied', neutral: 'Neutral', good: 'Satisfied' },
};

// Eleven labels share a phone's width, so each gets three or four characters.
function shortCount(count) {
  if (count < 1000) return String(count);
  const [amount, unit] = count < 999_500 ? [count / 1000, 'k'] : [count / 1_000_000, 'M'];
  return amount.toFixed(amount < 9.95 ? 1 : 0) + unit;
}

const total = (bars) => bars.reduce((sum, { count }) => sum + count, 0);

/** Opens the answers of some neighbouring bars, if they have any. */
function BarsLink({ bars, onOpen, ...props }) {
  const open = () => onOpen({ minScore: bars[0].score, maxScore: bars.at(-1).score });
  return <Touchable disabled={total(bars) === 0} onPress={open} {...props} />;
}

function Legend({ kind, distribution, onOpen }) {
  return (
    <View className="-mb-2 flex-row flex-wrap justify-center gap-x-1.5">
      {Object.entries(GROUPS[kind]).map(([tone, name]) => {
        const bars = distribution.filter(({ score }) => scoreTone(kind, score) === tone);
        const share = Math.round((100 * total(bars)) / total(distribution));
        return (
          <BarsLink key={tone} bars={bars} onOpen={onOpen} className="min-h-11 justify-center">
            <Badge tone={SCORE_TONES[tone]} label={`${name} ${share}%`} />
          </BarsLink>
        );
      })}
    </View>
  );
}

/** Lies over the chart, so that a short bar is as easy to tap as a tall one. */
function Columns({ distribution, onOpen }) {
  return (
    <View className="absolute bottom-0 left-0 right-0 top-0 flex-row">
      {distribution.map((bar) => (
        <BarsLink
          key={bar.score}
          bars={[bar]}
          onOpen={onOpen}
          aria-label={`Score ${bar.score}: ${plural(bar.count, 'response')}`}
          className="flex-1 rounded-lg active:bg-black/10"
        />
      ))}
    </View>
  );
}

function Bars({ kind, distribution }) {
  const colours = useColours();
  const axes = useAxisStyles();
  const scores = distribution.map(({ score }) => score);
  const inWords = distribution.map(({ score, count }) => `${count} scored ${score}`).join(', ');
  return (
    <ChartFrame label={`Bar chart of scores: ${inWords}`} height={160}>
      {(frame) => (
        <VictoryChart
          {...frame}
          padding={{ top: 22, right: 0, bottom: 28, left: 0 }}
          domain={{
            x: [scores[0] - 0.5, scores.at(-1) + 0.5],
            y: [0, Math.max(...distribution.map(({ count }) => count))],
          }}
        >
          <VictoryAxis
            crossAxis={false}
            tickValues={scores}
            tickFormat={String}
            style={axes.bottom}
          />
          <VictoryBar
            data={distribution.filter(({ count }) => count > 0)}
            x="score"
            y="count"
            barWidth={Math.min(44, (0.7 * frame.width) / scores.length)}
            cornerRadius={{ top: 4 }}
            labels={({ datum }) => shortCount(datum.count)}
            style={{
              data: {
                fill: ({ datum }) => colours[`${SCORE_TONES[scoreTone(kind, datum.score)]}-bar`],
              },
              labels: { ...axes.bottom.tickLabels, padding: 4 },
            }}
          />
        </VictoryChart>
      )}
    </ChartFrame>
  );
}

/** `distribution` must hold at least one response. `onOpen` gets `{ minScore, maxScore }`. */
export function DistributionCard(props) {
  return (
    <Card>
      <Text variant="detail" tone="quiet" className="pb-1 text-center">
        Tap a bar to read its responses
      </Text>
      <View>
        <Bars {...props} />
        <Columns {...props} />
      </View>
      <Legend {...props} />
    </Card>
  );
}
