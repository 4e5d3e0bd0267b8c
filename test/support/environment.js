/** The settings of a test server. `overrides` win, and the developer's own settings never leak in. */
export const testEnvironment = (storage, overrides) => ({
  HOST: '127.0.0.1',
  PORT: '0',
  RATE_LIMITS: 'off',
  LOG_LEVEL: process.env.TEST_LOG_LEVEL ?? 'silent',
  ...storage.env,
  ...overrides,
});
