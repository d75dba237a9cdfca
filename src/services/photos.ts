/** Photos, kept as JPEG files under bare names such as `3f2a….jpg`. */
export interface PhotoStore {
  /**
   * Lets the user pick a picture, and keeps a resized copy under the name. False on a cancel.
   * Throws when the picture cannot be read.
   */
  pick(name: string): Promise<boolean>;
  /** An address that an image view can show, or null when the photo is missing. */
  uriOf(name: string): Promise<string | null>;
  read(name: string): Promise<Uint8Array | null>;
  /** Replaces any photo of that name, whole or not at all. Throws when the name is not a bare one. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  list(): Promise<string[]>;
  /** Does nothing when the photo is missing. */
  remove(name: string): Promise<void>;
}
