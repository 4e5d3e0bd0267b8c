import { router } from 'expo-router';
import { View } from 'react-native';
import { Button, CardGroup, Failure, ListRow, Notice, SwitchRow } from '@/components/ui';
import { useUpdateProfile } from '@/hooks/use-account';
import { useOwnChat } from '@/hooks/use-chat-links';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useMember } from '@/stores/session';
import { describeReach } from '@/utils/reach-words';

const STILL_LISTED = 'Alerts still appear in the Alerts tab.';
const UNDER_SWITCH = 'mx-3.5 mb-3.5';

function PermissionNotice({ status, request, openSettings }) {
  if (status === 'undetermined') {
    return (
      <Notice
        className={UNDER_SWITCH}
        action={<Button compact label="Allow notifications" onPress={request} />}
      >
        This device needs your permission first.
      </Notice>
    );
  }
  if (status === 'unsupported') {
    return (
      <Notice
        className={UNDER_SWITCH}
        tone="caution"
      >{`This browser can’t show notifications here. ${STILL_LISTED}`}</Notice>
    );
  }
  if (status !== 'denied') return null;
  return openSettings ? (
    <Notice
      className={UNDER_SWITCH}
      tone="caution"
      action={<Button compact label="Open system settings" onPress={openSettings} />}
    >
      {`Notifications are blocked on this device. ${STILL_LISTED}`}
    </Notice>
  ) : (
    <Notice className={UNDER_SWITCH} tone="caution">
      {`Notifications are blocked. Allow them in your browser’s settings for this site. ${STILL_LISTED}`}
    </Notice>
  );
}

function ReachRow() {
  const member = useMember();
  const chat = useOwnChat();
  const reach = chat.data && describeReach(member, chat.data);
  const unknown = chat.error ? 'Couldn’t check just now' : 'Checking…';
  return (
    <ListRow
      bare
      icon="cellphone-message"
      tone={reach?.tone === 'good' ? 'good' : 'accent'}
      title="With the app closed"
      subtitle={reach?.verdict ?? unknown}
      onPress={() => router.push('/settings/notifications')}
    />
  );
}

export function NotificationSettings() {
  const { pushEnabled } = useMember();
  const permission = useNotificationPermission();
  const update = useUpdateProfile();
  const enabled = update.isPending ? update.variables.pushEnabled : pushEnabled;

  function change(wanted) {
    update.mutate({ pushEnabled: wanted });
    if (wanted && permission.status === 'undetermined') permission.request();
  }

  return (
    <CardGroup>
      <View>
        <SwitchRow
          icon="bell-outline"
          label="Notifications"
          hint="New alerts, and news of your tickets"
          value={enabled}
          onChange={change}
        />
        <Failure of={update} className={UNDER_SWITCH} />
        {enabled && <PermissionNotice {...permission} />}
      </View>
      <ReachRow />
    </CardGroup>
  );
}
