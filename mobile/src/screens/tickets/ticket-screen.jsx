import { router, useLocalSearchParams } from 'expo-router';
import { ScrollView, View } from 'react-native';
import { maySeeTicket } from '@domain/sight';
import { NewPill } from '@/components/lists/new-pill';
import { Composer } from '@/components/tickets/composer';
import { TicketSummary } from '@/components/tickets/ticket-summary';
import { Timeline } from '@/components/tickets/timeline';
import { UnsentEntry } from '@/components/tickets/timeline-entries';
import { EmptyState, IconButton, Loaded, Screen } from '@/components/ui';
import { useUnsentFor } from '@/hooks/use-queue';
import { useTicket, useTimeline } from '@/hooks/use-tickets';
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

function TicketAndTimeline({ ticket, unsent }) {
  const { userId } = useMember();
  const timeline = useTimeline(ticket.id);
  const { unseen, showEnd, scrollProps } = useTimelineScroll(timeline.items, unsent, userId);
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" {...scrollProps}>
        <View className={BODY}>
          <TicketSummary ticket={ticket} />
          <Timeline ticket={ticket} list={timeline} unsent={unsent} />
        </View>
      </ScrollView>
      {unseen > 0 && <NewPill end="bottom" label={`${unseen} new`} onPress={showEnd} />}
    </>
  );
}

/** What was written for the ticket stays readable, though the ticket is out of reach. */
function WithoutTicket({ query, isLost, unsent }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
      <View className={BODY}>
        {isLost ? (
          <EmptyState
            icon="clipboard-off-outline"
            title="This ticket isn’t available"
            message="It may have been given to someone else. Ask a manager if you still need it."
          />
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

export default function TicketScreen() {
  const { id } = useLocalSearchParams();
  const member = useMember();
  const manages = useMay('manageTickets');
  const unsent = useUnsentFor(id);
  const query = useTicket(id);
  const isLost = query.error?.isRefusal || (query.data && !maySeeTicket(member, query.data));
  const ticket = isLost ? undefined : query.data;

  // One frame for every state, so that a draft outlasts the ticket being taken away.
  return (
    <Screen
      key={id}
      title={ticket ? `Ticket #${ticket.number}` : 'Ticket'}
      scroll={false}
      actions={ticket && manages && <ManagerActions ticket={ticket} />}
      footer={<Composer ticket={ticket} />}
    >
      {ticket ? (
        <TicketAndTimeline ticket={ticket} unsent={unsent} />
      ) : (
        <WithoutTicket query={query} isLost={isLost} unsent={unsent} />
      )}
    </Screen>
  );
}
