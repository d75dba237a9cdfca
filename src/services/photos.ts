import type { PhotoSource } from '@/domain/photo';

/** Photos, kept as files under bare names such as `3f2a….jpg`. */
export interface PhotoStore {
  /**
   * Lets the user take or choose a picture, and keeps an upright copy of at most so many pixels, without its
   * location. Gives its name, made from the id, or null on a cancel. A refused camera, an unreadable
   * picture and a full disk each throw a `RuleError`.
   */
  pick(id: string, source: PhotoSource, pixels: number): Promise<string | null>;
  /** An address that an image view can show, or null when the photo is missing. */
  uriOf(name: string): Promise<string | null>;
  /** The same for a small copy, which is made when it is first asked for and goes with its photo. */
  thumbnailOf(name: string): Promise<string | null>;
  share(name: string): Promise<void>;
  read(name: string): Promise<Uint8Array | null>;
  /** Replaces any photo of that name, whole or not at all. Throws when the name is not a bare one. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  list(): Promise<string[]>;
  /** The bytes that all photos take together. */
  totalSize(): Promise<number>;
  /** Does nothing when the photo is missing. */
  remove(name: string): Promise<void>;
}
