/** Cover images in the app's own directory, addressed by bare file name. */
export interface CoverStorage {
  /** Resolves `fileName` on each call, because the iOS container path changes between app versions. */
  getCoverUri(fileName: string): string;
  listCoverFileNames(): Promise<string[]>;
  /** Returns the file as base64, or null if it does not exist. */
  readCover(fileName: string): Promise<string | null>;
  writeCover(fileName: string, base64: string): Promise<void>;
  /** Resolves if the file does not exist. */
  deleteCover(fileName: string): Promise<void>;
}
