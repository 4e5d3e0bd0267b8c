import { View } from 'react-native';
import { Button, Card, Failure, Notice, SwitchRow, Text } from '@/components/ui';
import { useUpdateProfile } from '@/hooks/use-account';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useMember } from '@/stores/session';

const STILL_LISTED = 'Alerts still appear in the Alerts tab.';

function PermissionNotice({ status, request, openSettings }) {
  if (status === 'undetermined') {
    return (
      <Notice action={<Button compact label="Allow notifications" onPress={request} />}>
        This device needs your permission first.
      </Notice>
    );
  }
  if (status === 'unsupported') {
    return (
      <Notice tone="caution">{`This browser can’t show notifications here. ${STILL_LISTED}`}</Notice>
    );
  }
  if (status !== 'denied') return null;
  return openSettings ? (
    <Notice
      tone="caution"
      action={<Button compact label="Open system settings" onPress={openSettings} />}
    >
      {`Notifications are blocked on this device. ${STILL_LISTED}`}
    </Notice>
  ) : (
    <Notice tone="caution">
      {`Notifications are blocked. Allow them in your browser’s settings for this site. ${STILL_LISTED}`}
    </Notice>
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
    <Card padded={false}>
      <SwitchRow
        icon="bell-outline"
        label="Notifications"
        hint="New alerts, and tickets given to you"
        value={enabled}
        onChange={change}
      />
      <View className="gap-2.5 px-3.5 pb-3.5">
        <Failure of={update} />
        {enabled && <PermissionNotice {...permission} />}
        <Text variant="detail" tone="quiet">
          Notifications arrive only while the app is running. When you come back, you get one
          summary of what you missed. To be reached with the app closed, follow your team’s chat
          channel.
        </Text>
      </View>
    </Card>
  );
}
