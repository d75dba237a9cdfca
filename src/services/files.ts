export interface PickedFile {
  name: string;
  /** In bytes. Check it before reading. */
  size: number;
  uri: string;
  bytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Any file, since Android mislabels them. Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
}
