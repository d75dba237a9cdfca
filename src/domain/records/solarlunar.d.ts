// The package has types, but its `exports` hide them.
declare module 'solarlunar' {
  /** Fields that start with `l` are lunar and those with `c` solar. -1 is a day that does not exist. */
  type Conversion = (Record<`${'l' | 'c'}${'Year' | 'Month' | 'Day'}`, number> & { isLeap: boolean }) | -1;

  const solarLunar: {
    solar2lunar(year: number, month: number, day: number): Conversion;
    lunar2solar(year: number, month: number, day: number, isLeapMonth: boolean): Conversion;
  };
  export default solarLunar;
}
