const seed = Number(process.env.SEED ?? 2027);
const length = Number(process.env.LONG ?? 0);

/** fast-check's settings, seeded. `LONG=1` is the long form, and `LONG=4` four times that. */
export const runs = (quick, long = quick * 10) => ({ seed, numRuns: length ? long * length : quick });
