import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Problem, tooManyRequests } from '../problems.js';

const MINUTE = 60;

function tooMany(what, { msBeforeNext }) {
  const seconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
  const wait = seconds > 90 ? `${Math.ceil(seconds / 60)} minutes` : `${seconds} seconds`;
  return tooManyRequests(`Too many ${what}. Try again in ${wait}.`, seconds);
}

/**
 * Limits the attempts whose outcome `counts`. No more run at once than could still count, and the
 * rest wait their turn: so a crowd is never refused, and guesses sent together gain nothing.
 */
function limitOutcomes(what, counts, { points, duration }) {
  const counted = new RateLimiterMemory({ points, duration });
  const lines = new Map();

  async function waitForRoom(key, running) {
    for (;;) {
      // Noted before the count is read, so that one which ends meanwhile is in at least one.
      const underWay = [...running];
      const count = await counted.get(key);
      const room = count?.msBeforeNext > 0 ? count.remainingPoints : points;
      if (room === 0) throw tooMany(what, count);
      if (room > underWay.length) return;
      await Promise.race(underWay);
    }
  }

  function start(key, running, attempt) {
    const result = attempt();
    const ended = Promise.allSettled([result]).then(async ([outcome]) => {
      if (counts(outcome)) await counted.penalty(key);
      running.delete(ended);
    });
    running.add(ended);
    return { result, ended };
  }

  return async (key, attempt) => {
    const line = lines.get(key) ?? { length: 0, running: new Set(), turn: Promise.resolve() };
    lines.set(key, line);
    line.length++;
    const started = line.turn
      .then(() => waitForRoom(key, line.running))
      .then(() => start(key, line.running, attempt));
    line.turn = started.catch(() => {});
    try {
      const { result, ended } = await started;
      await ended;
      return await result;
    } finally {
      if (--line.length === 0) lines.delete(key);
    }
  };
}

function limitPosts(points) {
  const posts = new RateLimiterMemory({ points, duration: MINUTE });
  return (ip, key) =>
    posts.consume(`${ip} ${key}`).catch((count) => {
      throw tooMany('responses', count);
    });
}

const succeeded = ({ status }) => status === 'fulfilled';
const wasRefused = ({ reason }) =>
  reason instanceof Problem && reason.status < 500 && reason.code !== 'too_many_requests';

/** Counted for each client address, in this process. */
export function createRateLimits(enabled) {
  const limit = enabled ? limitOutcomes : () => (_key, attempt) => attempt();
  const failures = limit('failed attempts', wasRefused, { points: 300, duration: 10 * MINUTE });
  const guesses = limit('failed attempts', wasRefused, { points: 20, duration: 10 * MINUTE });
  const signUps = limit('new organisations', succeeded, { points: 100, duration: 60 * MINUTE });
  const postsPerMinute = (points) => (enabled ? limitPosts(points) : () => {});

  return {
    intakePost: postsPerMinute(6000),
    formPost: postsPerMinute(300),
    authAttempt: failures,
    signUp: signUps,
    /** Guesses count against one stored password, so a new one lifts the lock in every process. */
    passwordAttempt: (ip, { email, passwordHash }, attempt) =>
      guesses(`${ip} ${email} ${passwordHash}`, () => failures(ip, attempt)),
  };
}
