interface FileSummary {
  byteCount: number;
  /** The first 16 bytes, or fewer for a shorter file. */
  headerBytes: Uint8Array;
}

/**
 * Private files that survive restarts and cache purges. Each `path` is relative to the document
 * directory, because the absolute location changes when iOS updates the app.
 */
export interface FileStore {
  /** Reads the size and header of a picker's file. Rejects if `sourceUri` does not exist. */
  inspectFile(sourceUri: string): Promise<FileSummary>;
  /** Moves a picker's file to `path`, creating parent directories. */
  importFile(sourceUri: string, path: string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  /** Returns the entry names in `directoryPath`, or [] if it does not exist. */
  listDirectory(directoryPath: string): Promise<string[]>;
  /** Removes a file or a directory tree. Resolves if `path` does not exist. */
  removePath(path: string): Promise<void>;
  /** Returns a URI that `Image` and `PdfView` can display. Never persist it. */
  getUri(path: string): Promise<string>;
}
