import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { TicketForm } from '@/components/tickets/ticket-form';
import { goBack, Loaded, Notice, Screen } from '@/components/ui';
import { useSaveTicket, useTicket } from '@/hooks/use-tickets';

const WORDINGS = ['title', 'description'];

function EditTicket({ ticket, refetch }) {
  const save = useSaveTicket();
  // An edited field does not follow the ticket, so a later version may not have been seen.
  const [seen, setSeen] = useState(ticket);
  const [clashes, setClashes] = useState([]);
  const theirs = Object.fromEntries(clashes.map((name) => [name, ticket[name]]));

  async function showClash(changes) {
    const { data: now = seen } = await refetch();
    setClashes(WORDINGS.filter((name) => name in changes && now[name] !== seen[name]));
    setSeen(now);
  }

  // Only what was changed is sent, so a colleague's change to another field stands.
  async function submit(values, changes, changedFrom) {
    const wasOvertaken = (name) => name in changes && ticket[name] !== changedFrom[name];
    const { version } = WORDINGS.some(wasOvertaken) ? seen : ticket;
    try {
      await save.mutateAsync({ id: ticket.id, seenVersion: version, ...changes });
    } catch (error) {
      if (error.code === 'wording_changed') await showClash(changes);
      throw error;
    }
    goBack();
  }

  return <TicketForm ticket={ticket} theirs={theirs} action="Save" onSubmit={submit} />;
}

const LOST =
  'You can no longer see this ticket, so it can’t be saved. You can still copy what you typed.';

export default function EditTicketScreen() {
  const query = useTicket(useLocalSearchParams().id);
  const { lastSeen: ticket } = query;
  return (
    <Screen title={ticket ? `Edit ticket #${ticket.number}` : 'Edit ticket'}>
      {ticket && query.isLost && <Notice tone="caution">{LOST}</Notice>}
      {ticket ? <EditTicket ticket={ticket} refetch={query.refetch} /> : <Loaded query={query} />}
    </Screen>
  );
}
