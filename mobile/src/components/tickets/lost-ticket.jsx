import { router } from 'expo-router';
import { mayWorkOn } from '@domain/roles';
import { Button, EmptyState } from '@/components/ui';
import { useMember } from '@/stores/session';

const BEATEN = {
  icon: 'account-check-outline',
  tone: 'good',
  title: 'A colleague got there first',
  message: 'Thanks for offering. The ticket is in hand, so there is nothing for you to do.',
};
const WITHDRAWN = {
  icon: 'account-check-outline',
  title: 'This ticket no longer needs you',
  message: 'A colleague has taken it, or a manager has dealt with it.',
};
const UNAVAILABLE = {
  icon: 'clipboard-off-outline',
  title: 'This ticket isn’t available',
  message: 'It may have been given to someone else. Ask a manager if you still need it.',
};

/** Stands for a ticket that the member cannot see. `lastSeen` is how it was, if they had it open. */
export function LostTicket({ lastSeen, wasBeaten }) {
  const member = useMember();
  const wasOffered = lastSeen && !mayWorkOn(member, lastSeen);
  const offerEnd = wasBeaten ? BEATEN : WITHDRAWN;
  const leave = () => router.dismissTo('/tickets');
  return (
    <EmptyState
      {...(wasOffered ? offerEnd : UNAVAILABLE)}
      action={<Button variant="secondary" label="See other tickets" onPress={leave} />}
    />
  );
}
