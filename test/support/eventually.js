import { setTimeout as pause } from 'node:timers/promises';

/** Repeats `check` until it neither throws nor returns `false`, and gives its result. */
export async function eventually(check, { timeout = 20_000, interval = 15 } = {}) {
  const deadline = performance.now() + timeout;
  for (;;) {
    let failure;
    try {
      const result = await check();
      if (result !== false) return result;
      failure = new Error(`Never became true: ${check}`);
    } catch (error) {
      failure = error;
    }
    if (performance.now() > deadline) throw failure;
    await pause(interval);
  }
}
