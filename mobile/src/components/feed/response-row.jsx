import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { scoreTone, SURVEY_KINDS } from '@domain/kpi';
import { oneLine, shorten } from '@domain/text';
import { Card, IconTile, Text } from '@/components/ui';
import { SCORE_TONES } from '@/theme';
import { useToday } from '@/stores/today';
import { arrivedLate, formatMoment } from '@/utils/dates';
import { responseLink } from '@/utils/links';

const EXCERPT_LENGTH = 240;

export const ResponseRow = memo(function ResponseRow({ response, timeZone }) {
  const { id, kind, score, surveyName, siteName, comment, answeredAt, receivedAt } = response;
  const tone = SCORE_TONES[scoreTone(kind, score)];
  useToday();
  const moment = formatMoment(answeredAt, timeZone);
  const arrival = arrivedLate(response) && `Received ${formatMoment(receivedAt, timeZone)}`;
  const excerpt = comment && shorten(oneLine(comment), EXCERPT_LENGTH);
  const place = siteName ?? surveyName;
  const { label, maxScore } = SURVEY_KINDS[kind];
  const source = `${label} ${score}/${maxScore} · ${siteName ? surveyName : 'No site'}`;
  return (
    <Card
      padded={false}
      className="flex-row gap-3 px-3.5 py-3"
      aria-label={[`Score ${score}`, place, moment, source, arrival, excerpt]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.push(responseLink(id))}
    >
      <IconTile tone={tone}>
        <Text variant="heading" tone={tone} maxFontSizeMultiplier={1.3}>
          {score}
        </Text>
      </IconTile>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-baseline gap-2">
          <Text variant="strong" className="flex-1">
            {place}
          </Text>
          <Text variant="detail" tone="quiet">
            {moment}
          </Text>
        </View>
        <Text variant="detail" tone="quiet">
          {source}
        </Text>
        {arrival && (
          <Text variant="detail" tone="quiet">
            {arrival}
          </Text>
        )}
        {Boolean(excerpt) && (
          <Text numberOfLines={2} className="pt-0.5">
            {excerpt}
          </Text>
        )}
      </View>
    </Card>
  );
});
