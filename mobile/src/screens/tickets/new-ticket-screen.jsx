import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { describeScore, ticketDraftFor } from '@domain/responses';
import { plural } from '@domain/text';
import { STATUS_LABELS } from '@domain/tickets';
import { TicketForm } from '@/components/tickets/ticket-form';
import { Button, Loaded, Notice, Screen } from '@/components/ui';
import { useResponse } from '@/hooks/use-responses';
import { useResponseTickets, useSaveTicket } from '@/hooks/use-tickets';
import { ticketLink } from '@/utils/links';

function NewTicket({ draft = {}, onError }) {
  const save = useSaveTicket();

  async function create(values) {
    const ticket = await save.mutateAsync({ ...values, responseId: draft.responseId }, { onError });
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

function LinkedResponse({ response }) {
  return (
    <>
      <Notice icon="link-variant">{`Linked to the response: ${describeScore(response)}`}</Notice>
      <EarlierTickets responseId={response.id} />
    </>
  );
}

const ERASED =
  'This response has been erased. You can still create the ticket, without a link to it. If what you typed quotes the response, take that out.';

/** A draft outlasts its response, without the words, so that the form stays open. */
function useDraft(responseId, { data, error }) {
  const [site, setSite] = useState(null);
  const [isErased, setErased] = useState(false);
  if (data && !site) setSite({ siteId: data.siteId, siteName: data.siteName });
  if (error?.code === 'not_found' && !isErased) setErased(true);

  if (isErased) return { isErased, draft: site && { ...site, responseId: null } };
  if (!data) return { draft: site && { ...site, responseId } };
  return { response: data, draft: { ...ticketDraftFor(data), siteName: data.siteName } };
}

function FromResponse({ id }) {
  const query = useResponse(id);
  const { draft, response, isErased } = useDraft(id, query);
  // With the socket down, a refused save is the first word of the erasure.
  const checkResponse = (error) => error.fields?.responseId && query.refetch();
  return (
    <Loaded query={draft ? { data: draft } : query}>
      {() => (
        <>
          {isErased && <Notice tone="caution">{ERASED}</Notice>}
          {response && <LinkedResponse response={response} />}
          <NewTicket draft={draft} onError={checkResponse} />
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
