import { router } from 'expo-router';
import { useCallback } from 'react';
import { LIMITS } from '@domain/limits';
import { cappedCount } from '@domain/text';
import { AlertRow } from '@/components/alerts/alert-row';
import { PagedList } from '@/components/lists/paged-list';
import { Button, EmptyState, Failure, Notice, Screen } from '@/components/ui';
import { useNeedsFirstRule } from '@/hooks/use-alert-rules';
import { useAlerts, useMarkAllRead, useMarkRead, useUnreadCount } from '@/hooks/use-alerts';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useMay, useMember, useTimeZone } from '@/stores/session';

function NoAlerts() {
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
          : 'Alerts about the tickets assigned to you appear here.'
      }
    />
  );
}

/** Some browsers ask for permission only in answer to a tap. */
function PermissionOffer() {
  const { status, request } = useNotificationPermission();
  if (!useMember().pushEnabled || status !== 'undetermined') return null;
  return (
    <Notice
      icon="bell-ring-outline"
      className="mb-2"
      action={<Button compact label="Allow notifications" onPress={request} />}
    >
      Hear about new alerts while you are looking at something else.
    </Notice>
  );
}

function Alerts({ markRead }) {
  const timeZone = useTimeZone();
  const renderRow = useCallback(
    (alert) => <AlertRow alert={alert} timeZone={timeZone} onRead={markRead} />,
    [timeZone, markRead],
  );
  return (
    <PagedList
      list={useAlerts()}
      label="Alerts"
      header={<PermissionOffer />}
      renderRow={renderRow}
      empty={<NoAlerts />}
    />
  );
}

export default function AlertsScreen() {
  const unread = useUnreadCount();
  const markRead = useMarkRead();
  const markAllRead = useMarkAllRead();
  const count = cappedCount(unread, LIMITS.unreadCount);
  return (
    <Screen
      tab
      title="Alerts"
      subtitle={unread > 0 && `${count} unread`}
      scroll={false}
      actions={
        unread > 0 && (
          <Button
            compact
            className="mr-2"
            variant="secondary"
            icon="check-all"
            label="Mark all read"
            busy={markAllRead.isPending}
            onPress={() => markAllRead.mutate()}
          />
        )
      }
    >
      <Failure of={[markRead, markAllRead]} className="mx-4 mb-2" />
      <Alerts markRead={markRead.mutate} />
    </Screen>
  );
}
