/**
 * Durable files in the app's private directory. A path is relative to that directory, because
 * its absolute location can change when the app is updated.
 */
export interface FileStore {
  /** Returns a URI that `Image` and the share sheet accept, or null if the file does not exist. */
  findFileUri(path: string): Promise<string | null>;
  /** Moves the file at `sourceUri`, such as a picker's result, to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Returns the names of the files in `directory`, or none if it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
}
