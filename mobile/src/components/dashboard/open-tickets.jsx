import { router } from 'expo-router';
import { memo } from 'react';
import { DEFAULT_PERIOD } from '@domain/calendar';
import { Card, Icon, Text, Touchable } from '@/components/ui';
import { useTicketFigures } from '@/hooks/use-kpis';
import { idsOf, UNASSIGNED } from '@/stores/filters';
import { ticketFiguresLink } from '@/utils/links';
import { openUnresolvedTickets } from '@/utils/open-lists';

// One height in every state, so that the cards below never jump.
const ROW = 'min-h-[62px] flex-row';

const COUNTS = [
  { field: 'open', label: 'Open tickets', tone: 'ink' },
  { field: 'unassigned', label: 'Unassigned', tone: 'caution', narrower: { assignee: UNASSIGNED } },
  { field: 'overdue', label: 'Overdue', tone: 'bad', narrower: { overdue: true } },
];

function Counts({ figures, filter, onMore }) {
  return (
    <Card padded={false} className={ROW}>
      {COUNTS.map(({ field, label, tone, narrower }) => (
        <Touchable
          key={field}
          onPress={() => openUnresolvedTickets(filter, narrower)}
          className="flex-1 items-center justify-center border-r border-line py-2"
        >
          <Text variant="title" tone={figures[field] > 0 ? tone : 'quiet'}>
            {figures[field].toLocaleString('en')}
          </Text>
          <Text variant="caption" tone="quiet" className="text-center">
            {label}
          </Text>
        </Touchable>
      ))}
      <Touchable
        aria-label="Ticket figures"
        onPress={onMore}
        className="w-12 items-center justify-center"
      >
        <Icon name="chart-box-outline" size={22} tone="accent" />
      </Touchable>
    </Card>
  );
}

function Line({ icon, tone, words, action, onPress }) {
  return (
    <Card padded={false} onPress={onPress} className={`${ROW} items-center gap-3 px-4 py-2`}>
      <Icon name={icon} size={22} tone={tone} />
      <Text variant="strong" tone={tone ? 'ink' : 'quiet'} className="flex-1">
        {words}
      </Text>
      <Text variant="label" tone="accent">
        {action}
      </Text>
    </Card>
  );
}

/** Answers "is anything wrong now?" for the Dashboard's region and site, whatever its period. */
export const OpenTickets = memo(function OpenTickets({ filter }) {
  const { region, site } = filter;
  const { data, error, refetch } = useTicketFigures(
    idsOf({ period: DEFAULT_PERIOD, region, site }),
  );
  const openFigures = () => router.push(ticketFiguresLink(filter));

  if (data?.open > 0) return <Counts figures={data} filter={filter} onMore={openFigures} />;
  if (data) {
    return (
      <Line
        icon="check-circle-outline"
        tone="good"
        words="No open tickets"
        action="Figures"
        onPress={openFigures}
      />
    );
  }
  return error ? (
    <Line
      icon="cloud-alert-outline"
      words="Tickets didn’t load"
      action="Retry"
      onPress={() => refetch()}
    />
  ) : (
    <Line icon="clipboard-text-outline" words="Counting tickets…" />
  );
});
