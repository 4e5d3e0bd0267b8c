/** A browser wakes a closed app only for Web Push, which passes through its maker's servers. */
export const backgroundChecks = {
  areAvailable: async () => false,
  async setEnabled() {},
};
