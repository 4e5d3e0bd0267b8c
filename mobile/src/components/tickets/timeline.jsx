import { Fragment } from 'react';
import { View } from 'react-native';
import { dayAt } from '@domain/calendar';
import { DatePill, EventEntry, UnsentEntry } from '@/components/tickets/timeline-entries';
import { Button, Notice, Spinner } from '@/components/ui';
import { useMember, useTimeZone } from '@/stores/session';
import { useToday } from '@/stores/today';
import { nameDay } from '@/utils/dates';

function Events({ events }) {
  const timeZone = useTimeZone();
  const { userId } = useMember();
  useToday();
  const days = events.map(({ at }) => dayAt(at, timeZone));
  return events.map((event, index) => (
    <Fragment key={event.id}>
      {days[index] !== days[index - 1] && <DatePill label={nameDay(days[index], timeZone)} />}
      <EventEntry event={event} isMine={event.authorId === userId} timeZone={timeZone} />
    </Fragment>
  ));
}

/** Oldest first, like a chat, and then what this member has yet to send. */
export function Timeline({ ticket, list, unsent }) {
  // The server can have taken an item whose reply is still on its way.
  const taken = new Set(list.items.map(({ requestId }) => requestId));
  return (
    <View role="log" aria-label="Timeline" className="gap-2">
      {list.isPending && <Spinner className="py-4" />}
      {!list.hasData && list.error && (
        <Notice
          tone="quiet"
          action={<Button compact variant="secondary" label="Try again" onPress={list.refresh} />}
        >
          The timeline could not be loaded. You can still comment.
        </Notice>
      )}
      {list.hasMore && (
        <Button
          compact
          variant="plain"
          icon="history"
          label="Show earlier activity"
          onPress={list.loadMore}
        />
      )}
      <Events events={[...list.items].reverse()} />
      {list.hasAbove && (
        <Button compact variant="plain" label="Show later activity" onPress={list.loadAbove} />
      )}
      {unsent
        .filter(({ requestId }) => !taken.has(requestId))
        .map((item) => (
          <UnsentEntry key={item.requestId} item={item} ticket={ticket} />
        ))}
    </View>
  );
}
