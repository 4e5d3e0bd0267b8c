import { Problem, serverFault } from '../problems.js';
import { pause } from '../time.js';
import { failJob, JOB_STARTED, stepJob } from './jobs.js';

// A step holds its organisation's lock. On SQLite it holds the whole process, for its work and its
// commit. On PostgreSQL it holds the process only to prepare its rows, so their number is the limit.
const PACES = {
  blocking: { workMs: 21, withCommitMs: 36, mostRows: 4000 },
  beside: { workMs: 250, withCommitMs: 0, mostRows: 1000 },
  alone: { workMs: 250, withCommitMs: 0, mostRows: 4000 },
};
// Long enough for the requests that waited to be answered.
const REST_MS = 2;
const [FIRST_ROWS, FEWEST_ROWS] = [100, 25];
// Covers an announcement that was lost between processes.
const LOOK_FOR_JOBS_MS = 5000;
const RETRY_MS = 1000;
const WAIT_MS = 250;

/** Gives a function that takes one step of the job, of as many rows as fit in either time. */
function stepperFor({ database, jobKinds }, { orgId, id }, { workMs, withCommitMs, mostRows }) {
  let [size, stage] = [FIRST_ROWS, 0];

  async function timedWork(tx) {
    const started = performance.now();
    return { started, job: await stepJob(tx, id, jobKinds, size), ended: performance.now() };
  }

  return async function step() {
    const { job, started, ended } = await database.write(orgId, timedWork, { evenIfDeleted: true });
    const room = Math.max(workMs / (ended - started), withCommitMs / (performance.now() - started));
    // A step that found few rows says nothing of what a full one would cost.
    if (room < 1 || job?.rows === size) size = Math.round(size * Math.sqrt(room));
    if (job?.stage !== stage) [size, stage] = [FIRST_ROWS, job?.stage];
    size = Math.min(Math.max(size, FEWEST_ROWS), mostRows);
    return job;
  };
}

/** A job outlasts an outage. Any other error ends it. */
async function giveUp({ database, jobKinds, log }, { orgId, id }, err) {
  if (database.isUnavailable(err)) throw err;
  log.error({ err, jobId: id }, 'A job failed');
  const { message } = err instanceof Problem ? err : serverFault();
  // A deleted organisation takes no such write: its rows must go, so that job is tried again.
  await database
    .write(orgId, (tx) => failJob(tx, id, jobKinds, message))
    .catch(() => pause(RETRY_MS));
}

/** Steps every running job in turn, until the signal. */
export async function keepRunningJobs(services, signal) {
  const pace = services.database.blocksProcess ? PACES.blocking : PACES.beside;
  let woken = new AbortController();
  const wake = () => woken.abort();
  signal.addEventListener('abort', wake);
  const unsubscribe = services.bus.subscribe((_orgId, announcements) => {
    if (announcements.some(({ name }) => name === JOB_STARTED)) wake();
  });
  try {
    for (let steppers = new Map(); !signal.aborted;) {
      woken = new AbortController();
      const jobs = await services.database.lookups.runningJobs();
      const stepperOf = (job) => steppers.get(job.id) ?? stepperFor(services, job, pace);
      steppers = new Map(jobs.map((job) => [job.id, stepperOf(job)]));
      let isBusy = false;
      for (const job of jobs) {
        const step = steppers.get(job.id);
        const stepped = await step().catch((error) => giveUp(services, job, error));
        isBusy ||= !stepped?.isWaiting;
        await pause(REST_MS);
      }
      if (!isBusy) await pause(jobs.length > 0 ? WAIT_MS : LOOK_FOR_JOBS_MS, woken.signal);
    }
  } finally {
    signal.removeEventListener('abort', wake);
    unsubscribe();
  }
}

/** Runs the jobs of one kind to their end, for an operator. One that throws is left to run again. */
export async function finishJobs(services, kind, showProgress) {
  const jobs = (await services.database.lookups.runningJobs()).filter((job) => job.kind === kind);
  const total = jobs.reduce((sum, job) => sum + job.total, 0);
  let finished = 0;
  for (const job of jobs) {
    const step = stepperFor(services, job, PACES.alone);
    for (let now = job; now?.state === 'running'; now = await step()) {
      showProgress(finished + now.done, total);
    }
    finished += job.total;
  }
  showProgress(total, total);
}
