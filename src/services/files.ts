export interface PickedFile {
  name: string;
  /** In bytes. Check it before reading. */
  size: number;
  uri: string;
  bytes(): Promise<Uint8Array>;
}

/** A file that another app has handed over. Its name often has no extension. */
export interface OpenedFile extends PickedFile {
  /** Its first bytes, to tell its kind by. */
  head: Uint8Array;
}

export interface FilePicker {
  /** Any file, since Android mislabels them. Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
  /**
   * Hands over each file that is opened with the app once, beginning with one that started it.
   * The promise rejects if the file cannot be read. Returns the way to stop.
   */
  onOpen(handler: (opening: Promise<OpenedFile>) => void): () => void;
}
