import { router, useLocalSearchParams } from 'expo-router';
import { ScrollView, View } from 'react-native';
import { maySeeTicket } from '@domain/roles';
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

function TicketAndTimeline({ ticket }) {
  const manages = useMay('manageTickets');
  const timeline = useTimeline(ticket.id);
  const unsent = useUnsentFor(ticket.id);
  const { unseen, showEnd, scrollProps } = useTimelineScroll(timeline.items, useMember().userId);
  return (
    <Screen
      title={`Ticket #${ticket.number}`}
      scroll={false}
      actions={manages && <ManagerActions ticket={ticket} />}
      footer={<Composer ticket={ticket} onSent={showEnd} />}
    >
      <ScrollView keyboardShouldPersistTaps="handled" {...scrollProps}>
        <View className="gap-3 px-4 pb-4 pt-1">
          <TicketSummary ticket={ticket} />
          <Timeline list={timeline} unsent={unsent} />
        </View>
      </ScrollView>
      {unseen > 0 && <NewPill end="bottom" label={`${unseen} new`} onPress={showEnd} />}
    </Screen>
  );
}

/** What was written for the ticket stays readable, though the ticket is out of reach. */
function Unavailable({ id }) {
  return (
    <>
      <EmptyState
        icon="clipboard-off-outline"
        title="This ticket isn’t available"
        message="It may have been given to someone else. Ask a manager if you still need it."
      />
      {useUnsentFor(id).map((item) => (
        <UnsentEntry key={item.requestId} item={item} />
      ))}
    </>
  );
}

export default function TicketScreen() {
  const { id } = useLocalSearchParams();
  const member = useMember();
  const query = useTicket(id);
  const { data: ticket, error } = query;
  const isLost = error?.isRefusal || (ticket && !maySeeTicket(member, ticket));

  if (ticket && !isLost) return <TicketAndTimeline key={id} ticket={ticket} />;
  return (
    <Screen title="Ticket">
      {isLost ? <Unavailable id={id} /> : <Loaded query={query}>{() => null}</Loaded>}
    </Screen>
  );
}
