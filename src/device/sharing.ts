export interface Sharing {
  /** Opens the share sheet for a local file. The receiving app sees the name in `path`. */
  shareFile(file: { path: string; mime: string }): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Writes to the clipboard. */
  copyText(text: string): Promise<void>;
}
