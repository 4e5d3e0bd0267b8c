import { AppState } from 'react-native';
import { summaryNotice } from '@/data/push/notices';

/** A burst ends after this long with nothing new. */
const QUIET_MS = 1_000;
/** One that goes on is shown after this long, and makes a sound no more often. */
const LONGEST_WAIT_MS = 10_000;

// Android runs no timers in the background, so there nothing may wait for one.
const canWait = () => AppState.currentState !== 'background';

function include(burst, notice) {
  burst.counts[notice.kind] = (burst.counts[notice.kind] ?? 0) + 1;
  burst.isOneSubject &&= notice.link.params.id === (burst.latest ?? notice).link.params.id;
  burst.latest = notice;
}

/** Gathers notices that come close together, and shows them as one that is kept up to date. */
export function gatherBursts(show) {
  let burst = null;
  let quietTimer;

  const noticeOfBurst = () => (burst.latest.id === burst.id ? burst.latest : summaryNotice(burst));

  function present() {
    clearTimeout(quietTimer);
    if (!burst?.waitingSince) return;
    const silent = Date.now() - burst.soundedAt < LONGEST_WAIT_MS;
    if (!silent) burst.soundedAt = Date.now();
    burst.waitingSince = null;
    show({ ...noticeOfBurst(), silent });
  }

  function add(notices, { missed = false } = {}) {
    if (notices.length === 0) return;
    const now = Date.now();
    if (!burst || now - burst.latestAt >= QUIET_MS) {
      present();
      burst = { id: notices[0].id, counts: {}, isOneSubject: true, soundedAt: 0, missed };
    }
    for (const notice of notices) include(burst, notice);
    burst.latestAt = now;
    burst.waitingSince ??= now;

    clearTimeout(quietTimer);
    quietTimer = setTimeout(present, QUIET_MS);
    if (!canWait() || now - burst.waitingSince >= LONGEST_WAIT_MS) present();
  }

  /** Ends the burst, and gives what it had yet to show. */
  function withdraw() {
    const waiting = burst?.waitingSince ? [noticeOfBurst()] : [];
    burst = null;
    return waiting;
  }

  const appState = AppState.addEventListener('change', () => canWait() || present());

  function stop() {
    clearTimeout(quietTimer);
    appState.remove();
  }

  return { add, present, withdraw, stop };
}
