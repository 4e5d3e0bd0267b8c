import { View } from 'react-native';
import { mayChangeTicket } from '@domain/roles';
import { nextStatuses } from '@domain/tickets';
import { Button, Failure, useConfirm } from '@/components/ui';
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

/** The moves that this member may make from `status`, which counts any that are still unsent. */
export function StatusButtons({ ticket, status }) {
  const member = useMember();
  const change = useQueueChange(ticket);
  const [confirm, dialog] = useConfirm();
  const moves = nextStatuses(status).filter((to) => mayChangeTicket(member, 'status', to));
  // A move puts other buttons under the finger, where a tap meant for the old ones would land.
  const isResting = useDebounced(status, DOUBLE_TAP_MS) !== status || change.isPending;

  async function move(to) {
    if (to !== 'closed' || (await confirm(CLOSING))) change.mutate({ status: to });
  }

  return (
    <>
      <Failure of={change} />
      {moves.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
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
