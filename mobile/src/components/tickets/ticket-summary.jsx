import { View } from 'react-native';
import { MemberPicker } from '@/components/pickers/record-pickers';
import { StatusButtons } from '@/components/tickets/status-buttons';
import {
  OverdueBadge,
  PRIORITY_LOOKS,
  PRIORITY_OPTIONS,
  PriorityBadge,
  StatusBadge,
} from '@/components/tickets/ticket-badges';
import { Badge, Card, Failure, Picker, Text } from '@/components/ui';
import { usePendingStatus } from '@/hooks/use-queue';
import { useSaveTicket } from '@/hooks/use-tickets';
import { useMay } from '@/stores/session';
import { namedIn } from '@/utils/named-in';

function ManagerControls({ ticket }) {
  const { id, priority } = ticket;
  const save = useSaveTicket();
  return (
    <>
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        <Picker
          chip
          label="Priority"
          icon={PRIORITY_LOOKS[priority].icon}
          options={PRIORITY_OPTIONS}
          value={priority}
          onChange={(value) => save.mutate({ id, priority: value })}
        />
        <MemberPicker
          chip
          label="Assignee"
          icon="account-outline"
          noneLabel="Unassigned"
          className="max-w-full"
          value={namedIn(ticket, 'assignee')}
          onChange={(member) => save.mutate({ id, assigneeId: member?.id ?? null })}
        />
      </View>
      <Failure of={save} />
    </>
  );
}

export function TicketSummary({ ticket, take }) {
  const manages = useMay('manageTickets');
  const pending = usePendingStatus(ticket.id);
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        <StatusBadge status={ticket.status} pending={pending} />
        {ticket.overdue && <OverdueBadge />}
        {!manages && <PriorityBadge priority={ticket.priority} />}
        {Boolean(ticket.siteName) && <Badge icon="map-marker-outline" label={ticket.siteName} />}
      </View>
      <Text variant="heading" role="heading" aria-level={2} selectable>
        {ticket.title}
      </Text>
      {manages && <ManagerControls ticket={ticket} />}
      <StatusButtons ticket={ticket} status={pending ?? ticket.status} take={take} />
      {Boolean(ticket.description) && (
        <View className="border-t border-line pt-3">
          <Text selectable>{ticket.description}</Text>
        </View>
      )}
    </Card>
  );
}
