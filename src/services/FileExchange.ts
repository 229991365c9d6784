export type OutgoingFile = {
  /** A bare ASCII file name, with its extension. */
  name: string;
  mimeType: string;
} & ({ text: string } | { base64: string });

/** `unknown`: the platform does not distinguish a completed share from a cancelled one. */
export type ShareOutcome = 'shared' | 'cancelled' | 'unknown';

export interface PickedFile {
  sizeBytes: number;
  /** Decodes the file as UTF-8. Call it at most once. */
  readText(): Promise<string>;
  /** Call it at most once, and instead of `readText`. */
  readBytes(): Promise<Uint8Array>;
}

/** Passes files out of the app through the share sheet, and into it through the document picker. */
export interface FileExchange {
  /** Writes `file`, its text as UTF-8, to a temporary directory, and opens the share sheet for it. */
  shareFile(file: OutgoingFile): Promise<ShareOutcome>;
  /** Resolves to null if the picker is cancelled. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the app's own copies of shared and picked files. */
  deleteTemporaryFiles(): Promise<void>;
}
