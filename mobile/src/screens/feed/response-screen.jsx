import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { scoreTone, SURVEY_KINDS } from '@domain/kpi';
import { quotableComment } from '@domain/responses';
import {
  Badge,
  Button,
  Card,
  CardGroup,
  HeroCard,
  Loaded,
  Notice,
  Screen,
  SectionTitle,
  Text,
} from '@/components/ui';
import { useResponse } from '@/hooks/use-responses';
import { useTimeZone } from '@/stores/session';
import { SCORE_TONES } from '@/theme';
import { formatDateTime } from '@/utils/dates';
import { ticketLink } from '@/utils/links';

const FACES = {
  good: 'emoticon-happy-outline',
  neutral: 'emoticon-neutral-outline',
  bad: 'emoticon-sad-outline',
};
const PROMOTER_WORDS = { good: 'Promoter', neutral: 'Passive', bad: 'Detractor' };
const SATISFACTION_WORDS = { good: 'Satisfied', neutral: 'Neutral', bad: 'Dissatisfied' };

function Score({ kind, score }) {
  const { label, maxScore } = SURVEY_KINDS[kind];
  const tone = scoreTone(kind, score);
  const words = kind === 'csat' ? SATISFACTION_WORDS : PROMOTER_WORDS;
  return (
    <HeroCard>
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <View>
          <Text variant="label" tone="white">{`${label} score`}</Text>
          <Text variant="figure" tone="white">
            {score}
            <Text variant="heading" tone="white">{` / ${maxScore}`}</Text>
          </Text>
        </View>
        <Badge label={words[tone]} icon={FACES[tone]} tone={SCORE_TONES[tone]} />
      </View>
    </HeroCard>
  );
}

function Facts({ title, facts }) {
  if (facts.length === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <CardGroup>
        {facts.map(([name, value]) => (
          <View key={name} className="gap-0.5 px-4 py-3">
            <Text variant="detail" tone="quiet">
              {name}
            </Text>
            <Text selectable>{value || '—'}</Text>
          </View>
        ))}
      </CardGroup>
    </>
  );
}

function Details({ response }) {
  const timeZone = useTimeZone();
  const { comment } = response;
  return (
    <>
      <Score kind={response.kind} score={response.score} />
      <SectionTitle>Comment</SectionTitle>
      <Card>
        <Text selectable tone={comment ? 'ink' : 'quiet'}>
          {comment ?? 'No comment was left.'}
        </Text>
      </Card>
      {comment !== quotableComment(response) && (
        <Notice tone="quiet" icon="lock-outline">
          Only admins and managers can read an employee’s words. They are never copied into a
          ticket.
        </Notice>
      )}
      <Facts title="Answers" facts={Object.entries(response.answers ?? {})} />
      <Facts
        title="Details"
        facts={[
          ['Survey', response.surveyName],
          ['Site', response.siteName ?? 'No site'],
          ['Received', formatDateTime(response.receivedAt, timeZone)],
        ]}
      />
    </>
  );
}

function Actions({ response: { id, ticketId } }) {
  return (
    <View className="flex-row flex-wrap gap-3 px-4 py-3">
      <Button
        className="grow"
        label="Create ticket"
        icon={ticketId ? undefined : 'plus'}
        variant={ticketId ? 'secondary' : 'primary'}
        onPress={() => router.push({ pathname: '/ticket/new', params: { responseId: id } })}
      />
      {ticketId && (
        <Button
          className="grow"
          label="View ticket"
          onPress={() => router.push(ticketLink(ticketId))}
        />
      )}
    </View>
  );
}

export default function ResponseScreen() {
  const query = useResponse(useLocalSearchParams().id);
  return (
    <Screen
      title="Response"
      onRefresh={query.refetch}
      footer={query.data && <Actions response={query.data} />}
    >
      <Loaded query={query}>{(response) => <Details response={response} />}</Loaded>
    </Screen>
  );
}
