const seed = Number(process.env.SEED ?? 2027);

/** fast-check's settings: seeded, and with `LONG=1` the long form. */
export const runs = (quick, long = quick * 20) => ({ seed, numRuns: process.env.LONG ? long : quick });
