export interface FileEntry {
  name: string;
  isDirectory: boolean;
  sizeBytes: number;
}

export interface FileTransfer {
  url: string;
  path: string;
  headers?: Record<string, string>;
}

/**
 * Paths are relative to the app's document directory, whose absolute path changes between iOS
 * updates.
 */
export interface FileDevice {
  exists(path: string): Promise<boolean>;
  getSize(path: string): Promise<number>;
  readText(path: string): Promise<string>;
  /** Reads the whole file, or only its first `maxLength` bytes. */
  readBytes(path: string, maxLength?: number): Promise<Uint8Array>;
  /**
   * Truncates in place, so it is not atomic. Writes and appends need an existing parent directory.
   */
  writeText(path: string, text: string): Promise<void>;
  appendText(path: string, text: string): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Rejects on iOS if `targetPath` exists. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a directory tree; resolves if `path` does not exist. */
  removePath(path: string): Promise<void>;
  /** Creates missing parents too. */
  makeDirectory(path: string): Promise<void>;
  /** Resolves to an empty list if `path` does not exist. */
  listDirectory(path: string): Promise<FileEntry[]>;
  getFreeBytes(): Promise<number>;
  /**
   * Writes nothing for a non-2xx status. Rejects on a network error, and may then leave a partial
   * file.
   */
  downloadFile(transfer: FileTransfer): Promise<{status: number}>;
  /** Appends the file to a multipart request body, for upload through the API client. */
  appendToForm(
    form: FormData,
    fieldName: string,
    file: {path: string; mimeType: string},
  ): Promise<void>;
}
