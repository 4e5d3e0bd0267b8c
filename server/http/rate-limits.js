import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Problem, tooManyRequests } from '../problems.js';

const TEN_MINUTES = 600;

/** Counted for each client address, in this process. */
export function createRateLimits(enabled) {
  const posts = new RateLimiterMemory({ points: 6000, duration: 60 });
  const passwords = new RateLimiterMemory({ points: 20, duration: TEN_MINUTES });
  const attempts = new RateLimiterMemory({ points: 300, duration: TEN_MINUTES });

  async function spend(limiter, key, what) {
    if (!enabled) return;
    await limiter.consume(key).catch(({ msBeforeNext }) => {
      const seconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
      const wait = seconds > 90 ? `${Math.ceil(seconds / 60)} minutes` : `${seconds} seconds`;
      throw tooManyRequests(`Too many ${what}. Try again in ${wait}.`, seconds);
    });
  }

  /** Pays first and refunds a success, so that guesses sent together cannot outrun the count. */
  async function countFailure(limiter, key, attempt) {
    await spend(limiter, key, 'failed attempts');
    let refused = false;
    try {
      return await attempt();
    } catch (error) {
      refused = error instanceof Problem && error.status !== 429;
      throw error;
    } finally {
      if (enabled && !refused) await limiter.reward(key);
    }
  }

  const authAttempt = (ip, attempt) => countFailure(attempts, ip, attempt);

  return {
    intakePost: (ip, intakeKey) => spend(posts, `${ip} ${intakeKey}`, 'responses'),
    authAttempt,
    passwordAttempt: (ip, email, attempt) =>
      authAttempt(ip, () => countFailure(passwords, `${ip} ${email}`, attempt)),
  };
}
