import { router } from 'expo-router';
import { plural } from '@domain/text';
import { Button, Notice } from '@/components/ui';
import { useRefused } from '@/hooks/use-queue';
import { ticketLink } from '@/utils/links';

/** Leads to refused items, whose ticket may have left the member's lists. */
export function RefusedNotice() {
  const refused = useRefused();
  if (refused.length === 0) return null;
  const [{ ticketId, ticketNumber }] = refused;
  return (
    <Notice
      tone="bad"
      action={
        <Button
          compact
          variant="destructive"
          label={`Review ticket #${ticketNumber}`}
          onPress={() => router.push(ticketLink(ticketId))}
        />
      }
    >
      {`${plural(refused.length, 'change')} of yours could not be sent.`}
    </Notice>
  );
}
