import { router, useLocalSearchParams } from 'expo-router';
import { ScrollView, View } from 'react-native';
import { NewPill } from '@/components/lists/new-pill';
import { Composer } from '@/components/tickets/composer';
import { LostTicket } from '@/components/tickets/lost-ticket';
import { TicketAnswers } from '@/components/tickets/ticket-answers';
import { TicketSummary } from '@/components/tickets/ticket-summary';
import { Timeline } from '@/components/tickets/timeline';
import { UnsentEntry } from '@/components/tickets/timeline-entries';
import { IconButton, Loaded, Screen } from '@/components/ui';
import { useUnsentFor } from '@/hooks/use-queue';
import { useTakeTicket, useTicket, useTimeline } from '@/hooks/use-tickets';
import { useTimelineScroll } from '@/hooks/use-timeline-scroll';
import { useMay, useMember } from '@/stores/session';
import { responseLink } from '@/utils/links';

const BODY = 'gap-3 px-4 pb-4 pt-1';

function ManagerActions({ ticket: { id, responseId } }) {
  return (
    <>
      {responseId && (
        <IconButton
          icon="message-text-outline"
          label="View response"
          onPress={() => router.push(responseLink(responseId))}
        />
      )}
      <IconButton
        icon="pencil-outline"
        label="Edit ticket"
        onPress={() => router.push({ pathname: '/ticket/edit', params: { id } })}
      />
    </>
  );
}

function TicketAndTimeline({ ticket, take, unsent }) {
  const { userId } = useMember();
  const timeline = useTimeline(ticket.id);
  const { unseen, showEnd, scrollProps } = useTimelineScroll(timeline.items, unsent, userId);
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" {...scrollProps}>
        <View className={BODY}>
          <TicketSummary ticket={ticket} take={take} />
          {ticket.responseCount > 1 && <TicketAnswers ticket={ticket} />}
          <Timeline ticket={ticket} list={timeline} unsent={unsent} />
        </View>
      </ScrollView>
      {unseen > 0 && <NewPill end="bottom" label={`${unseen} new`} onPress={showEnd} />}
    </>
  );
}

/** What was written for the ticket stays readable, though the ticket is out of reach. */
function WithoutTicket({ query, take, unsent }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
      <View className={BODY}>
        {query.isLost ? (
          <LostTicket lastSeen={query.lastSeen} wasBeaten={take.error?.code === 'ticket_taken'} />
        ) : (
          <Loaded query={query}>{() => null}</Loaded>
        )}
        {unsent.map((item) => (
          <UnsentEntry key={item.requestId} item={item} />
        ))}
      </View>
    </ScrollView>
  );
}

function Ticket({ id }) {
  const manages = useMay('manageTickets');
  const unsent = useUnsentFor(id);
  const query = useTicket(id);
  const take = useTakeTicket(id);
  const ticket = query.data;

  // One frame for every state, so that a draft outlasts the ticket being taken away.
  return (
    <Screen
      title={ticket ? `Ticket #${ticket.number}` : 'Ticket'}
      scroll={false}
      actions={ticket && manages && <ManagerActions ticket={ticket} />}
      footer={<Composer ticket={ticket} />}
    >
      {ticket ? (
        <TicketAndTimeline ticket={ticket} take={take} unsent={unsent} />
      ) : (
        <WithoutTicket query={query} take={take} unsent={unsent} />
      )}
    </Screen>
  );
}

export default function TicketScreen() {
  const { id } = useLocalSearchParams();
  return <Ticket key={id} id={id} />;
}
