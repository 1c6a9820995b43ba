/**
 * The app's private storage. Every `path` is relative to it, because its absolute location changes
 * when the app is updated. Writes create missing directories and replace an existing file.
 */
export interface FileSystem {
  /** Resolves to null when the file does not exist. */
  readText(path: string): Promise<string | null>;
  writeFile(path: string, content: string | Uint8Array): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Copies the file at `sourceUri`, such as a picker's result, into the app's storage. */
  importFile(sourceUri: string, path: string): Promise<void>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Does nothing when the directory does not exist. */
  deleteDirectory(path: string): Promise<void>;
  listFileNames(directoryPath: string): Promise<string[]>;
  /** Resolves to null when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** For small files only: iOS loads the whole file into memory. */
  calculateMd5(path: string): Promise<string>;
  /** Returns a URI that views can load. Never persist it. */
  getUri(path: string): Promise<string>;
  getFreeBytes(): Promise<number>;
}
