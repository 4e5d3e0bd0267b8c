/** fast-check's options: the same cases on every run, unless TEST_SEED asks for others. */
export const seeded = (numRuns) => ({ seed: Number(process.env.TEST_SEED ?? 20260329), numRuns });
