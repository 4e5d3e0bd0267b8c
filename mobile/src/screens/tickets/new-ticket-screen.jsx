import { router, useLocalSearchParams } from 'expo-router';
import { describeScore, ticketDraftFor } from '@domain/responses';
import { TicketForm } from '@/components/tickets/ticket-form';
import { Loaded, Notice, Screen } from '@/components/ui';
import { useResponse } from '@/hooks/use-responses';
import { useSaveTicket } from '@/hooks/use-tickets';
import { ticketLink } from '@/utils/links';

function NewTicket({ draft = {} }) {
  const save = useSaveTicket();

  async function create(values) {
    const ticket = await save.mutateAsync({ ...values, responseId: draft.responseId });
    router.replace(ticketLink(ticket.id));
  }

  return <TicketForm ticket={draft} action="Create ticket" onSubmit={create} />;
}

function FromResponse({ id }) {
  return (
    <Loaded query={useResponse(id)}>
      {(response) => (
        <>
          <Notice icon="link-variant">{`Linked to the response: ${describeScore(response)}`}</Notice>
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
