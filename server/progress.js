import { Presets, SingleBar } from 'cli-progress';

/** Gives `progress(label, done, total)`, which draws one bar at a time on standard error. */
export function createProgress() {
  const format = '{label} {bar} {percentage}% {duration_formatted}';
  // In a log each drawing is a line of its own.
  const fps = process.stderr.isTTY ? 10 : 0.4;
  const options = { format, fps, noTTYOutput: true, notTTYSchedule: 5000 };
  const bar = new SingleBar(options, Presets.rect);
  let shown = null;

  return function progress(label, done, total) {
    if (total === 0) return;
    if (label !== shown) bar.start(total, done, { label });
    shown = label;
    bar.update(done);
    if (done === total) bar.stop();
    // A command that fails midway must still end.
    bar.timer?.unref();
  };
}
