export type OutgoingFile = {
  /** A bare ASCII file name, with its extension. */
  name: string;
  mimeType: string;
} & ({ text: string } | { base64: string });

export type SaveOutcome = 'saved' | 'cancelled';

export interface PickedFile {
  sizeBytes: number;
  /** Call it at most once. */
  readBytes(): Promise<Uint8Array>;
}

/** Passes files out of the app and into it. Text is written as UTF-8. */
export interface FileExchange {
  /** Opens the share sheet for `file`. Android does not report whether it was shared. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Asks for a destination for `file`, and reports whether it arrived there. */
  saveFile(file: OutgoingFile): Promise<SaveOutcome>;
  /** Resolves to null if the picker is cancelled. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the app's own copies of shared, saved and picked files. */
  deleteTemporaryFiles(): Promise<void>;
}
