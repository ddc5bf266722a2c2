/**
 * Persistent files of the app. Every path is relative, because iOS moves the documents directory on an update.
 * A `uri` is absolute and must not be stored.
 */
export interface FileStore {
  /** Creates the parent directories. Rejects when the disk is full, and leaves no partial file at `path`. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Rejects when there is no file at `path`. */
  readFile(path: string): Promise<Uint8Array>;
  hasFile(path: string): Promise<boolean>;
  /** Deletes a file, or a directory with its content. Does nothing when `path` does not exist. */
  deletePath(path: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
  getUri(path: string): string;
  getTotalByteCount(): Promise<number>;
}
