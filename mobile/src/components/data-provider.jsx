import { QueryClientProvider } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { UpdateBanner } from '@/components/web-app/update-banner';
import { PushGateway } from '@/data/push/push-gateway';
import { queryClient } from '@/data/queries/client';
import { reloadQueue } from '@/data/queue/queue';
import { startSync } from '@/data/realtime/sync';
import { restoreSession } from '@/data/session';
import { onWriteFromOtherTab } from '@/data/storage/other-tabs';
import { QUEUE_ROOT } from '@/data/storage/queue-storage';
import { TOKEN_KEY } from '@/data/storage/records';
import { useMarkRead } from '@/hooks/use-alerts';
import { requestNotificationPermission } from '@/hooks/use-notification-permission';
import { useSession } from '@/stores/session';

function useNotificationTaps() {
  const { mutate: markRead } = useMarkRead();
  // A tap can launch the app, and has to wait until the first screen is there to open from.
  const hasLanded = usePathname() !== '/';
  useEffect(() => {
    if (!hasLanded) return;
    return PushGateway.onReceive((notice, { tapped }) => {
      if (!tapped) return;
      if (notice.alertId) markRead(notice.alertId);
      router.navigate(notice.link);
    });
  }, [hasLanded, markRead]);
}

/** What runs for as long as somebody is signed in. */
function SessionServices() {
  useEffect(startSync, []);
  useEffect(() => {
    PushGateway.register();
    return () => void PushGateway.unregister();
  }, []);
  useNotificationTaps();
  return null;
}

export function DataProvider({ children }) {
  const token = useSession((session) => session.token);

  useEffect(() => {
    restoreSession();
    return onWriteFromOtherTab((key) => {
      if (key === null || key === TOKEN_KEY) restoreSession();
      else if (key.startsWith(QUEUE_ROOT)) reloadQueue();
    });
  }, []);

  // Signing in is the moment to ask; asking at every launch would nag.
  useEffect(
    () =>
      useSession.subscribe(({ status, member }, before) => {
        const signedIn = before.status === 'signedOut' && status === 'signedIn';
        if (signedIn && member.pushEnabled) requestNotificationPermission();
      }),
    [],
  );

  return (
    <QueryClientProvider client={queryClient}>
      <UpdateBanner />
      {children}
      {token && <SessionServices key={token} />}
    </QueryClientProvider>
  );
}
