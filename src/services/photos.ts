/** Wardrobe photos, kept as JPEG files under bare names such as `3f2a….jpg`. */
export interface PhotoStore {
  /** Lets the user pick a picture, and keeps a resized copy under the name. False on a cancel. */
  pick(name: string): Promise<boolean>;
  /** An address that an image view can show, or null when the photo is missing. */
  uriOf(name: string): Promise<string | null>;
  read(name: string): Promise<Uint8Array | null>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  list(): Promise<string[]>;
  remove(name: string): Promise<void>;
}
