import { useCallback, useState } from 'react';
import { LIMITS } from '@domain/limits';
import { cappedCount } from '@domain/text';
import { AlertFilterSheet } from '@/components/alerts/alert-filter-sheet';
import { AlertRow } from '@/components/alerts/alert-row';
import { NoAlerts, NoMatchingAlerts } from '@/components/alerts/no-alerts';
import { FilterButton, FilterChips } from '@/components/lists/filter-controls';
import { PagedList } from '@/components/lists/paged-list';
import { Button, Failure, Notice, Screen, useConfirm } from '@/components/ui';
import { useAlerts, useMarkAllRead, useMarkRead, useUnreadCount } from '@/hooks/use-alerts';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { idsOf, useAlertFilter } from '@/stores/filters';
import { useMember, useTimeZone } from '@/stores/session';
import { ALERT_SHORTCUTS, alertChips } from '@/utils/filter-words';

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

function Alerts({ filter, empty, markRead }) {
  const timeZone = useTimeZone();
  const list = useAlerts(idsOf(filter));
  const renderRow = useCallback(
    (alert) => <AlertRow alert={alert} timeZone={timeZone} onRead={markRead} />,
    [timeZone, markRead],
  );
  return (
    <PagedList
      key={list.id}
      list={list}
      label="Alerts"
      header={<PermissionOffer />}
      renderRow={renderRow}
      empty={empty}
    />
  );
}

const BEYOND_FILTER = {
  title: 'Mark every alert read?',
  message: 'This includes those that your filters are hiding.',
  action: 'Mark every alert read',
};

function MarkAllRead({ filter: { type, region, site }, write }) {
  const [confirm, dialog] = useConfirm();

  async function mark() {
    if (!(type || region || site) || (await confirm(BEYOND_FILTER))) write.mutate();
  }

  return (
    <>
      <Button
        compact
        variant="plain"
        icon="check-all"
        label="Mark all read"
        className="-mr-3 ml-auto"
        busy={write.isPending}
        onPress={mark}
      />
      {dialog}
    </>
  );
}

export default function AlertsScreen() {
  const { filter, change, clear } = useAlertFilter();
  const [filtering, setFiltering] = useState(false);
  const chips = alertChips(filter);
  const unread = useUnreadCount();
  const markRead = useMarkRead();
  const markAllRead = useMarkAllRead();
  return (
    <Screen
      tab
      title="Alerts"
      subtitle={unread > 0 && `${cappedCount(unread, LIMITS.unreadCount)} unread`}
      scroll={false}
      actions={<FilterButton count={chips.length} onPress={() => setFiltering(true)} />}
    >
      <FilterChips chips={chips} shortcuts={ALERT_SHORTCUTS} onChange={change} onClear={clear}>
        {unread > 0 && <MarkAllRead filter={filter} write={markAllRead} />}
      </FilterChips>
      <Failure of={[markRead, markAllRead]} className="mx-4 mb-2" />
      <Alerts
        filter={filter}
        markRead={markRead.mutate}
        empty={
          chips.length > 0 ? <NoMatchingAlerts filter={filter} onClear={clear} /> : <NoAlerts />
        }
      />
      <AlertFilterSheet visible={filtering} onClose={() => setFiltering(false)} />
    </Screen>
  );
}
