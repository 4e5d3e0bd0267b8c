import { summaryNotice } from '@/data/push/notices';

/** A burst ends after this long with nothing new. */
const QUIET_MS = 1_000;
/** One that goes on is shown after this long, and its summary is then kept up to date. */
const LONGEST_WAIT_MS = 10_000;

/** Gathers notices that come close together, and shows them as one. */
export function gatherBursts(show) {
  let burst = null;
  let quietTimer;
  let longestTimer;

  function present() {
    show(burst.alerts + burst.assignments === 1 ? burst.latest : summaryNotice(burst));
  }

  function stop() {
    clearTimeout(quietTimer);
    clearInterval(longestTimer);
    burst = null;
  }

  function add(notice, { missed = false } = {}) {
    if (!burst) {
      burst = { id: `summary-${notice.id}`, alerts: 0, assignments: 0, missed };
      longestTimer = setInterval(present, LONGEST_WAIT_MS);
    }
    burst[notice.alertId ? 'alerts' : 'assignments'] += 1;
    burst.latest = notice;
    clearTimeout(quietTimer);
    quietTimer = setTimeout(() => {
      present();
      stop();
    }, QUIET_MS);
  }

  return { add, stop };
}
