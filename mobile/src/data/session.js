// Begins and ends sessions, with everything on the device that belongs to one.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { may } from '@domain/roles';
import { forgetFiles } from '@/data/files/transfer';
import { forgetSeen } from '@/data/push/seen';
import { queryClient, startQueriesAfresh } from '@/data/queries/client';
import { useCleanings } from '@/data/queries/erasures';
import { hint } from '@/data/realtime/hints';
import { clearCache, isCacheEmpty, openCache, stampCache } from '@/data/storage/cache';
import { openFilters } from '@/data/storage/filter-storage';
import { queueStorage } from '@/data/storage/queue-storage';
import { parseRecord } from '@/data/storage/records';
import { tokenStorage } from '@/data/storage/token-storage';
import { useConnection } from '@/stores/connection';
import { clearFilters } from '@/stores/filters';
import { useQueue } from '@/stores/queue';
import { erasuresOf, ownerOf, useSession } from '@/stores/session';
import { oneAtATime } from '@/utils/one-at-a-time';

const ACCOUNT_KEY = 'account';

const storeAccount = ({ serverUrl, member, organisation }) =>
  AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify({ serverUrl, member, organisation }));

async function enter(session) {
  await openCache(ownerOf(session));
  if (isCacheEmpty()) stampCache(erasuresOf(session));
  await openFilters(ownerOf(session));
  useQueue.setState({ items: await queueStorage.read(ownerOf(session)) });
  queryClient.clear();
  useSession.setState({ ...session, status: 'signedIn', expired: false, wasAdmin: false });
}

async function leave({ expired }) {
  useSession.setState({ status: 'signedOut', token: null, expired });
  useQueue.setState({ items: [] });
  useConnection.setState({ online: true, shownAt: null });
  queryClient.clear();
  await Promise.all([openCache(null), openFilters(null)]);
}

async function forgetAccount({ expired }) {
  const { serverUrl } = useSession.getState();
  await leave({ expired });
  await tokenStorage.remove();
  await forgetSeen();
  await forgetFiles();
  await storeAccount({ serverUrl });
}

async function takeUpStoredSession() {
  // A keychain that cannot be read, as after restoring a backup to a new phone, holds no session.
  const token = await tokenStorage.read().catch(() => null);
  const account = parseRecord(await AsyncStorage.getItem(ACCOUNT_KEY));
  const current = useSession.getState();
  if (token && token === current.token) return;
  if (current.token) await leave({ expired: false });
  if (token && account?.member) await enter({ ...account, token });
  else
    useSession.setState({
      status: 'signedOut',
      serverUrl: account?.serverUrl ?? current.serverUrl,
    });
}

/** At launch, for a background check, which can be the same moment, and after another tab's change. */
export const restoreSession = oneAtATime(takeUpStoredSession);

export async function beginSession({ serverUrl, token, member, organisation }) {
  // iOS keeps a token through a reinstall, and it must never be paired with another account.
  await tokenStorage.remove();
  await storeAccount({ serverUrl, member, organisation });
  await tokenStorage.write(token);
  await enter({ serverUrl, token, member, organisation });
}

export async function endSession(owner) {
  await forgetAccount({ expired: false });
  await queueStorage.wipe(owner);
}

/** The server refused the token. Unsent work waits for the same member's next sign-in. */
export const expireSession = () => forgetAccount({ expired: true });

/** A scope that has only gained sites hides nothing that it showed. */
function mayHaveLostSight(before, member) {
  if (member.role !== before.role) return true;
  if (!before.siteIds || !member.siteIds) return before.siteIds !== member.siteIds;
  const kept = new Set(member.siteIds);
  return before.siteIds.some((siteId) => !kept.has(siteId));
}

/** Memory and storage are emptied together, as each would fill the other again. */
async function forgetWhatWasRead() {
  clearFilters();
  const clearing = clearCache();
  startQueriesAfresh();
  hint('erased');
  await Promise.all([clearing, forgetFiles()]);
  stampCache(erasuresOf(useSession.getState()));
  useCleanings.setState((count) => count + 1);
}

export async function updateAccount(changes) {
  const before = useSession.getState();
  const { member, organisation } = { ...before, ...changes };
  if (
    JSON.stringify([member, organisation]) === JSON.stringify([before.member, before.organisation])
  )
    return;
  const wasAdmin = before.wasAdmin || may(before.member, 'administer');
  useSession.setState({ member, organisation, wasAdmin });
  // This comes first, so that an app which is closed midway wipes again when it next opens.
  if (mayHaveLostSight(before.member, member)) await forgetWhatWasRead();
  const now = useSession.getState();
  if (now.token === before.token) await storeAccount(now);
}
