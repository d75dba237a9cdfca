export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
  /** The zone that the phone is in now: an IANA name, or an offset such as `GMT+08:00`. */
  timeZone(): string;
}
