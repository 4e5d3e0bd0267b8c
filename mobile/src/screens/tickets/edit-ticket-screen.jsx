import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { TicketForm } from '@/components/tickets/ticket-form';
import { goBack, Loaded, Screen } from '@/components/ui';
import { useSaveTicket, useTicket } from '@/hooks/use-tickets';

function EditTicket({ ticket, refetch }) {
  const save = useSaveTicket();
  // The form does not follow the ticket, so a version that arrives meanwhile has not been seen.
  const [seen, setSeen] = useState(ticket);
  const [theirs, setTheirs] = useState({});

  async function showClash(changes) {
    const { data: now = seen } = await refetch();
    const clashes = ([name, value]) => name in changes && value !== seen[name];
    setTheirs(Object.fromEntries(Object.entries(now).filter(clashes)));
    setSeen(now);
  }

  // Only what was changed is sent, so a colleague's change to another field stands.
  async function submit(values, changes) {
    try {
      await save.mutateAsync({ id: ticket.id, seenVersion: seen.version, ...changes });
    } catch (error) {
      if (error.code === 'wording_changed') await showClash(changes);
      throw error;
    }
    goBack();
  }

  return <TicketForm ticket={seen} theirs={theirs} action="Save" onSubmit={submit} />;
}

export default function EditTicketScreen() {
  const query = useTicket(useLocalSearchParams().id);
  return (
    <Screen title={query.data ? `Edit ticket #${query.data.number}` : 'Edit ticket'}>
      <Loaded query={query}>
        {(ticket) => <EditTicket ticket={ticket} refetch={query.refetch} />}
      </Loaded>
    </Screen>
  );
}
