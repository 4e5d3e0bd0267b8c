import { useLocalSearchParams } from 'expo-router';
import { TicketForm } from '@/components/tickets/ticket-form';
import { goBack, Loaded, Screen } from '@/components/ui';
import { useSaveTicket, useTicket } from '@/hooks/use-tickets';

export default function EditTicketScreen() {
  const { id } = useLocalSearchParams();
  const query = useTicket(id);
  const save = useSaveTicket();

  // Only what was changed is sent, so a colleague's change to another field stands.
  async function submit(values, changes) {
    await save.mutateAsync({ id, ...changes });
    goBack();
  }

  return (
    <Screen title={query.data ? `Edit ticket #${query.data.number}` : 'Edit ticket'}>
      <Loaded query={query}>
        {(ticket) => <TicketForm ticket={ticket} action="Save" onSubmit={submit} />}
      </Loaded>
    </Screen>
  );
}
