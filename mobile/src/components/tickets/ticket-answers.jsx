import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { scoreTone, SURVEY_KINDS } from '@domain/kpi';
import { plural } from '@domain/text';
import { Button, CardGroup, IconTile, Notice, SectionTitle, Spinner, Text } from '@/components/ui';
import { useTicketAnswers } from '@/hooks/use-tickets';
import { useTimeZone } from '@/stores/session';
import { useToday } from '@/stores/today';
import { SCORE_TONES } from '@/theme';
import { formatMoment } from '@/utils/dates';

const PREVIEWED = 3;

export const WITHHELD =
  'Employees’ answers, and those from outside your sites, are counted but not shown here.';

export const AnswerRow = memo(function AnswerRow({ answer, kind, lines }) {
  const { score, comment, reasons, answeredAt } = answer;
  const { label, maxScore } = SURVEY_KINDS[kind];
  const tone = SCORE_TONES[scoreTone(kind, score)];
  const moment = formatMoment(answeredAt, useTimeZone());
  useToday();
  return (
    <View accessible className="flex-row gap-3 px-3.5 py-3">
      <IconTile tone={tone}>
        <Text aria-hidden variant="heading" tone={tone} maxFontSizeMultiplier={1.3}>
          {score}
        </Text>
      </IconTile>
      <View className="flex-1 justify-center gap-0.5">
        {Boolean(reasons) && <Text variant="strong">{reasons}</Text>}
        {Boolean(comment) && <Text numberOfLines={lines}>{comment}</Text>}
        <Text variant="detail" tone="quiet">
          {`${label} ${score}/${maxScore} · ${moment}`}
        </Text>
      </View>
    </View>
  );
});

function NoAnswers({ list }) {
  if (list.isPending) return <Spinner className="py-4" />;
  if (list.hasData) return <Notice tone="quiet">{WITHHELD}</Notice>;
  const retry = <Button compact variant="secondary" label="Load answers" onPress={list.refresh} />;
  return (
    <Notice tone="quiet" action={retry}>
      The answers could not be loaded.
    </Notice>
  );
}

/** The newest of the answers that have joined a ticket, and the way to the rest. */
export function TicketAnswers({ ticket }) {
  const list = useTicketAnswers(ticket);
  const showAll = () => router.push({ pathname: '/ticket/answers', params: { id: ticket.id } });
  return (
    <View className="gap-2">
      <SectionTitle>{plural(ticket.responseCount, 'answer')}</SectionTitle>
      {list.items.length === 0 ? (
        <NoAnswers list={list} />
      ) : (
        <CardGroup>
          {list.items.slice(0, PREVIEWED).map((answer) => (
            <AnswerRow key={answer.id} answer={answer} kind={list.kind} lines={2} />
          ))}
          <Button compact variant="plain" label="Read all answers" onPress={showAll} />
        </CardGroup>
      )}
    </View>
  );
}
