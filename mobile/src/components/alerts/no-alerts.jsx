import { router } from 'expo-router';
import { Button, EmptyState } from '@/components/ui';
import { useNeedsFirstRule } from '@/hooks/use-alert-rules';
import { useMay } from '@/stores/session';
import { alertChips, describeChips } from '@/utils/filter-words';

export function NoAlerts() {
  const seesAllAlerts = useMay('manageTickets');
  if (useNeedsFirstRule()) {
    return (
      <EmptyState
        icon="bell-plus-outline"
        title="No alert rules yet"
        message="Add a rule to be told about a low score, a falling KPI or an overdue ticket."
        action={
          <Button
            icon="plus"
            label="Add an alert rule"
            onPress={() => router.push('/settings/rules/new')}
          />
        }
      />
    );
  }
  return (
    <EmptyState
      icon="bell-check-outline"
      title="No alerts"
      message={
        seesAllAlerts
          ? 'When an answer or a ticket sets off an alert rule, it appears here.'
          : 'Alerts about the tickets that you can see appear here.'
      }
    />
  );
}

export function NoMatchingAlerts({ filter, onClear }) {
  const chips = alertChips(filter);
  const words =
    filter.unread && chips.length === 1
      ? {
          icon: 'bell-check-outline',
          title: 'Nothing unread',
          message: 'You have read every alert.',
        }
      : {
          icon: 'filter-remove-outline',
          title: 'No alerts match',
          message: `None has all of: ${describeChips(chips)}. Remove a filter to see more.`,
        };
  const showAll = <Button variant="secondary" label="Show all alerts" onPress={onClear} />;
  return <EmptyState {...words} action={showAll} />;
}
