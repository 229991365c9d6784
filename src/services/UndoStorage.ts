/** The backup files that undo restores, addressed by bare file name. The phone's own backup omits them. */
export interface UndoStorage {
  listFileNames(): Promise<string[]>;
  readBytes(fileName: string): Promise<Uint8Array>;
  /** Writes `text` as UTF-8 to a new file. `fileName` exists only once the file is complete. */
  writeText(fileName: string, text: string): Promise<void>;
  /** Resolves if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
}
