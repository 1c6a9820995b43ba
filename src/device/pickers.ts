/** A temporary copy of what the user chose. The system can delete it at any time. */
export interface PickedFile {
  uri: string;
  /** Null for a photo that the camera did not name. */
  name: string | null;
  /** The declared type, which usually comes from the file's name. */
  mime: string;
  durationSeconds: number | null;
}

type MediaKind = 'image' | 'video';

/** Each picker resolves to the files in the chosen order, and to none when it is cancelled. */
export interface Pickers {
  takePhoto(): Promise<PickedFile[]>;
  pickMedia(options: { kinds: MediaKind[]; isMultiple: boolean }): Promise<PickedFile[]>;
  pickDocuments(options: { mimeTypes: string[]; isMultiple: boolean }): Promise<PickedFile[]>;
  /** The result of a camera or gallery during which Android destroyed the activity. It is returned once. */
  recoverFiles(): Promise<PickedFile[]>;
  /** The photo of a camera that was opened at `openedAt`, behind which Android killed the app. */
  findCameraPhoto(openedAt: number): Promise<PickedFile | null>;
  /** Reads the size of a temporary file, and at most its first `headerLength` bytes. */
  inspectFile(
    uri: string,
    headerLength: number,
  ): Promise<{ sizeBytes: number; header: Uint8Array }>;
  deleteFile(uri: string): Promise<void>;
}
