export interface SharedFile {
  /** The file's path in the `FileStore`. The recipient sees its last segment as the file name. */
  path: string;
  mimeType: string;
}

export interface ShareSheet {
  /**
   * Moves the file out of the `FileStore` and offers it to other apps. Resolves when the sheet
   * closes, whether or not the user chose an app.
   */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the last shared file, which is otherwise kept for the receiving app to read. */
  deleteSharedFiles(): Promise<void>;
}
