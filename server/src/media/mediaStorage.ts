/** Stores files under paths of the form `<user id>/<file name>`. */
export interface MediaStorage {
  /** Replaces the file atomically: a reader never sees part of it. */
  put(path: string, data: Buffer): Promise<void>;
  /** Resolves to null when the file does not exist. */
  get(path: string): Promise<Buffer | null>;
  /** Succeeds when the file does not exist. */
  delete(path: string): Promise<void>;
  /** Deletes every file under `<directory>/`. */
  deleteDirectory(directory: string): Promise<void>;
}
