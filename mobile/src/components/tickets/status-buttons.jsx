import { View } from 'react-native';
import { mayChangeTicket, mayWorkOn } from '@domain/roles';
import { isDone, nextStatuses } from '@domain/tickets';
import { Button, Failure, Notice, useConfirm } from '@/components/ui';
import { useDebounced } from '@/hooks/use-debounced';
import { useQueueChange } from '@/hooks/use-queue';
import { useMember } from '@/stores/session';

const MOVES = {
  in_progress: { label: 'Start work', icon: 'play-outline', variant: 'secondary' },
  resolved: { label: 'Resolve', icon: 'check' },
  closed: { label: 'Close ticket', icon: 'lock-outline', variant: 'secondary' },
  open: { label: 'Reopen', icon: 'restore', variant: 'secondary' },
};

const CLOSING = {
  title: 'Close this ticket?',
  message: 'A closed ticket cannot be reopened. People can still comment on it.',
  action: 'Close for good',
};

const DOUBLE_TAP_MS = 600;

/**
 * The moves that this member may make from `status`, which counts any that are still unsent. `take`
 * is the write of `useTakeTicket`.
 */
export function StatusButtons({ ticket, status, take }) {
  const member = useMember();
  const change = useQueueChange(ticket);
  const [confirm, dialog] = useConfirm();
  const mayMove = (to) => mayWorkOn(member, ticket) && mayChangeTicket(member, 'status', to);
  const moves = nextStatuses(status).filter(mayMove);
  const isFree = !ticket.assigneeId && !isDone(status);
  const wasBeaten = take.error?.code === 'ticket_taken';
  // A move puts other buttons under the finger, where a tap meant for the old ones would land.
  const shown = `${status} ${isFree}`;
  const isResting = useDebounced(shown, DOUBLE_TAP_MS) !== shown || change.isPending;

  async function move(to) {
    if (to !== 'closed' || (await confirm(CLOSING))) change.mutate({ status: to });
  }

  return (
    <>
      <Failure of={wasBeaten ? change : [change, take]} />
      {wasBeaten && <Notice icon="account-check-outline">A colleague got there first.</Notice>}
      {(isFree || moves.length > 0) && (
        <View className="flex-row flex-wrap gap-2">
          {isFree && (
            <Button
              compact
              className="grow"
              label="Take it"
              icon="hand-back-right-outline"
              variant={moves.length > 0 ? 'secondary' : 'primary'}
              busy={take.isPending}
              disabled={isResting}
              onPress={() => take.mutate()}
            />
          )}
          {moves.map((to) => (
            <Button
              key={to}
              compact
              className="grow"
              {...MOVES[to]}
              disabled={isResting}
              onPress={() => move(to)}
            />
          ))}
        </View>
      )}
      {dialog}
    </>
  );
}
