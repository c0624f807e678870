/** Paths are relative to the documents folder, which moves when iOS updates the app. */
export interface Files {
  /** Moves a temporary file, such as the camera's, into the documents folder. */
  adopt(temporaryPath: string, path: string): Promise<void>;
  exists(path: string): Promise<boolean>;
  read(path: string): Promise<Uint8Array>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  sha256(path: string): Promise<string>;
  remove(path: string): Promise<void>;
  list(folder: string): Promise<{path: string; writtenAt: number}[]>;
  /** An address that `<Image>` can show. Never stored. */
  uriOf(path: string): Promise<string>;
}
