import { View } from 'react-native';
import { scoreTone } from '@domain/kpi';
import { Badge, Card } from '@/components/ui';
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
  return `${(count / 1000).toFixed(count < 9950 ? 1 : 0)}k`;
}

const total = (bars) => bars.reduce((sum, { count }) => sum + count, 0);

function Legend({ kind, distribution }) {
  return (
    <View className="flex-row flex-wrap justify-center gap-1.5">
      {Object.entries(GROUPS[kind]).map(([tone, name]) => {
        const bars = distribution.filter(({ score }) => scoreTone(kind, score) === tone);
        const share = Math.round((100 * total(bars)) / total(distribution));
        return <Badge key={tone} tone={SCORE_TONES[tone]} label={`${name} ${share}%`} />;
      })}
    </View>
  );
}

/** `distribution` must hold at least one response. */
export function DistributionCard({ kind, distribution }) {
  const colours = useColours();
  const axes = useAxisStyles();
  const scores = distribution.map(({ score }) => score);
  const inWords = distribution.map(({ score, count }) => `${count} scored ${score}`).join(', ');
  return (
    <Card className="gap-2">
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
      <Legend kind={kind} distribution={distribution} />
    </Card>
  );
}
