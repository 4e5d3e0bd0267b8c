/**
 * Runs an async job at once, and then at most once more for all the calls made while it ran or
 * rested. However fast the calls come, runs never overlap, never stop, and one follows the last.
 */
export function throttle(job, restMs) {
  let running = false;
  let wanted = false;

  return async function run() {
    wanted = true;
    if (running) return;
    running = true;
    try {
      while (wanted) {
        wanted = false;
        await job();
        if (restMs > 0) await new Promise((resolve) => setTimeout(resolve, restMs));
      }
    } finally {
      running = false;
    }
  };
}
