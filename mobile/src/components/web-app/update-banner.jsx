/** A phone gets a new build by installing it. */
export const UpdateBanner = () => null;
