export interface TextFile {
  name: string;
  mimeType: 'text/plain' | 'text/csv' | 'text/calendar';
  text: string;
}

/** The share sheet cannot report a cancel, so none of these says that anything arrived. */
export interface Sharing {
  shareFile(file: TextFile): Promise<void>;
  shareMessage(text: string): Promise<void>;
  copy(text: string): Promise<void>;
}
