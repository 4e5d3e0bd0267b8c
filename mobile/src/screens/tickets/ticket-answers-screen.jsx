import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { View } from 'react-native';
import { plural } from '@domain/text';
import { searchableTitle } from '@domain/tickets';
import { PagedList } from '@/components/lists/paged-list';
import { LostTicket } from '@/components/tickets/lost-ticket';
import { AnswerRow, WITHHELD } from '@/components/tickets/ticket-answers';
import { Card, EmptyState, Loaded, Screen } from '@/components/ui';
import { useTicket, useTicketAnswers } from '@/hooks/use-tickets';

function Answers({ ticket }) {
  const list = useTicketAnswers(ticket);
  const renderRow = useCallback(
    (answer) => (
      <Card padded={false}>
        <AnswerRow answer={answer} kind={list.kind} />
      </Card>
    ),
    [list.kind],
  );
  return (
    <PagedList
      list={list}
      label="Answers"
      renderRow={renderRow}
      empty={
        <EmptyState icon="message-text-outline" title="No answers to show" message={WITHHELD} />
      }
    />
  );
}

export default function TicketAnswersScreen() {
  const query = useTicket(useLocalSearchParams().id);
  const ticket = query.data;
  return (
    <Screen
      title={ticket ? plural(ticket.responseCount, 'answer') : 'Answers'}
      subtitle={ticket && searchableTitle(ticket)}
      scroll={false}
    >
      {ticket ? (
        <Answers ticket={ticket} />
      ) : (
        <View className="px-4 pt-1">
          {query.isLost ? <LostTicket lastSeen={query.lastSeen} /> : <Loaded query={query} />}
        </View>
      )}
    </Screen>
  );
}
