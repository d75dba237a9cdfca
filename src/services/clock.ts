export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
  /** The IANA name of the zone that the phone is in now. */
  timeZone(): string;
}
