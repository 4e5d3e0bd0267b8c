// Keeps a signed-in app in touch with its server, and catches up after each break.
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { dayAt } from '@domain/calendar';
import { accountApi } from '@/data/api/account';
import { saveQueriesOffline } from '@/data/queries/offline';
import { sendQueue } from '@/data/queue/send-queue';
import { hint, onHint } from '@/data/realtime/hints';
import { keepQueriesLive } from '@/data/realtime/live-queries';
import { keepOwnTicketsOffline } from '@/data/realtime/own-tickets';
import { openSocket } from '@/data/realtime/socket';
import { updateAccount } from '@/data/session';
import { flushCache } from '@/data/storage/cache';
import { useConnection } from '@/stores/connection';
import { currentOwner, useSession, zoneOf } from '@/stores/session';
import { useToday } from '@/stores/today';
import { throttle } from '@/utils/throttle';

const RETRY_MS = 5_000;
/** A phone whose clock is fast would otherwise ask for the new day before the server has begun it. */
const CLOCK_SLACK_MS = 60_000;

// NetInfo would otherwise call a third party to decide whether the phone is online.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** If this fails, the resync that follows asks again. */
export async function refreshAccount() {
  if (currentOwner()) await accountApi.get().then(updateAccount, () => {});
}

/** Asking who we are also tells whether the server is there and still takes the token. */
const checkSession = throttle(refreshAccount, 0);

function checkDay() {
  const timeZone = zoneOf(useSession.getState().organisation);
  useToday.setState(dayAt(Date.now() - CLOCK_SLACK_MS, timeZone));
}

export function startSync() {
  checkDay();
  const socket = openSocket(useSession.getState(), { onDrop: checkSession });

  function catchUp() {
    hint('resync');
    socket.reconnectNow();
  }

  const retries = setInterval(() => {
    checkDay();
    if (!useConnection.getState().online) checkSession();
    else sendQueue();
    if (socket.hasGivenUp()) socket.reconnectNow();
  }, RETRY_MS);

  const appState = AppState.addEventListener('change', (state) =>
    state === 'active' ? catchUp() : flushCache(),
  );

  const stops = [
    saveQueriesOffline(),
    keepQueriesLive(),
    keepOwnTicketsOffline(),
    onHint('resync', checkSession),
    onHint('resync', sendQueue),
    // Every period moves on at midnight, and no event says so.
    useToday.subscribe(() => hint('resync')),
    NetInfo.addEventListener(checkSession),
    useConnection.subscribe((now, before) => now.online && !before.online && catchUp()),
    () => appState.remove(),
    () => clearInterval(retries),
    socket.close,
  ];
  return () => stops.forEach((stop) => stop());
}
