import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { scoreTone, SURVEY_KINDS } from '@domain/kpi';
import { quotableComment } from '@domain/responses';
import { plural } from '@domain/text';
import { EraseResponseButton, ResponseGone } from '@/components/feed/erase-response';
import { TicketRow } from '@/components/tickets/ticket-row';
import {
  Badge,
  Button,
  Card,
  CardGroup,
  Failure,
  HeroCard,
  Loaded,
  Notice,
  Screen,
  SectionTitle,
  Text,
} from '@/components/ui';
import { useEraseResponse } from '@/hooks/use-erasing';
import { useResponse } from '@/hooks/use-responses';
import { useResponseTickets } from '@/hooks/use-tickets';
import { useTimeZone } from '@/stores/session';
import { SCORE_TONES } from '@/theme';
import { arrivedLate, formatDateTime } from '@/utils/dates';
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

function Details({ response, tickets }) {
  const timeZone = useTimeZone();
  const { comment, questions, answers, answeredAt, receivedAt } = response;
  return (
    <>
      <Score kind={response.kind} score={response.score} />
      <SectionTitle>Comment</SectionTitle>
      <Card>
        <Text selectable tone={comment ? 'ink' : 'quiet'}>
          {comment ?? 'No comment was left.'}
        </Text>
      </Card>
      {response.anonymous && (
        <Notice tone="quiet" icon="incognito">
          Anonymous. It was released in a group of five or more, and its time is the group’s. No
          ticket can be made from it.
        </Notice>
      )}
      {comment !== quotableComment(response) && (
        <Notice tone="quiet" icon="lock-outline">
          Only admins and managers can read an employee’s words. They are never copied into a
          ticket.
        </Notice>
      )}
      {tickets.length > 0 && <SectionTitle>{plural(tickets.length, 'ticket')}</SectionTitle>}
      {tickets.map((ticket) => (
        <TicketRow key={ticket.id} ticket={ticket} timeZone={timeZone} />
      ))}
      <Facts title="Answers" facts={questions.map((question) => [question, answers[question]])} />
      <Facts
        title="Details"
        facts={[
          ['Survey', response.surveyName],
          ['Site', response.siteName ?? 'No site'],
          ['Answered', formatDateTime(answeredAt, timeZone)],
          ...(arrivedLate(response) ? [['Received', formatDateTime(receivedAt, timeZone)]] : []),
        ]}
      />
    </>
  );
}

function Actions({ response: { id, ticketId }, tickets }) {
  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        className="grow"
        label="Create ticket"
        icon={ticketId ? undefined : 'plus'}
        variant={ticketId ? 'secondary' : 'primary'}
        onPress={() => router.push({ pathname: '/ticket/new', params: { responseId: id } })}
      />
      {ticketId && tickets.length < 2 && (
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
  const { id } = useLocalSearchParams();
  const query = useResponse(id);
  const tickets = useResponseTickets(id).data ?? [];
  const erase = useEraseResponse();

  if (erase.isSuccess || query.error?.code === 'not_found') {
    return (
      <Screen title="Response">
        <ResponseGone erasedHere={!erase.isIdle} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Response"
      onRefresh={query.refetch}
      actions={<EraseResponseButton response={query.data} erase={erase} />}
      footer={
        query.data && (
          <View className="gap-3 px-4 py-3">
            <Failure of={erase} />
            {!query.data.anonymous && <Actions response={query.data} tickets={tickets} />}
          </View>
        )
      }
    >
      <Loaded query={query}>
        {(response) => <Details response={response} tickets={tickets} />}
      </Loaded>
    </Screen>
  );
}
