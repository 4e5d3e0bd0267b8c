import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { describeScore, ticketDraftFor } from '@domain/responses';
import { plural } from '@domain/text';
import { STATUS_LABELS } from '@domain/tickets';
import { TicketForm } from '@/components/tickets/ticket-form';
import { Button, Loaded, Notice, Screen } from '@/components/ui';
import { useResponse } from '@/hooks/use-responses';
import { useResponseTickets, useSaveTicket } from '@/hooks/use-tickets';
import { ticketLink } from '@/utils/links';

function NewTicket({ draft = {} }) {
  const save = useSaveTicket();

  async function create(values) {
    const ticket = await save.mutateAsync({ ...values, responseId: draft.responseId });
    router.replace(ticketLink(ticket.id));
  }

  return <TicketForm ticket={draft} action="Create ticket" onSubmit={create} />;
}

function EarlierTickets({ responseId }) {
  const tickets = useResponseTickets(responseId).data ?? [];
  if (tickets.length === 0) return null;
  const count = tickets.length === 1 ? 'a ticket' : plural(tickets.length, 'ticket');
  const links = tickets.map(({ id, number, status }) => (
    <Button
      key={id}
      compact
      variant="secondary"
      label={`View #${number} · ${STATUS_LABELS[status]}`}
      onPress={() => router.push(ticketLink(id))}
    />
  ));
  return (
    <Notice
      tone="caution"
      action={<View className="w-full flex-row flex-wrap gap-2">{links}</View>}
    >
      {`This response already has ${count}. Create another only for separate work.`}
    </Notice>
  );
}

function FromResponse({ id }) {
  return (
    <Loaded query={useResponse(id)}>
      {(response) => (
        <>
          <Notice icon="link-variant">{`Linked to the response: ${describeScore(response)}`}</Notice>
          <EarlierTickets responseId={id} />
          <NewTicket draft={{ ...ticketDraftFor(response), siteName: response.siteName }} />
        </>
      )}
    </Loaded>
  );
}

export default function NewTicketScreen() {
  const { responseId } = useLocalSearchParams();
  return (
    <Screen title="New ticket">
      {responseId ? <FromResponse id={responseId} /> : <NewTicket />}
    </Screen>
  );
}
