import type {
  FileExchange,
  PickedFile,
  ShareOutcome,
  OutgoingFile,
} from '../../src/services/FileExchange';

export interface FakeFileExchange extends FileExchange {
  /** The files passed to `shareFile` and not deleted since, oldest first. */
  temporaryFiles: OutgoingFile[];
  shareOutcome: ShareOutcome;
  /** The result of `pickFile`; null cancels the picker. */
  pickedFile: PickedFile | null;
  shouldFailWrites: boolean;
}

export function buildPickedFile(content: string | Uint8Array): PickedFile {
  const buffer = Buffer.from(content);
  return {
    sizeBytes: buffer.length,
    readText: async () => buffer.toString(),
    readBytes: async () => new Uint8Array(buffer),
  };
}

export function createFakeFileExchange(): FakeFileExchange {
  const fileExchange: FakeFileExchange = {
    temporaryFiles: [],
    shareOutcome: 'shared',
    pickedFile: null,
    shouldFailWrites: false,
    async shareFile(file) {
      if (fileExchange.shouldFailWrites) {
        throw new Error('shareFile rejected because shouldFailWrites is true');
      }
      fileExchange.temporaryFiles.push(file);
      return fileExchange.shareOutcome;
    },
    pickFile: async () => fileExchange.pickedFile,
    async deleteTemporaryFiles() {
      fileExchange.temporaryFiles = [];
    },
  };
  return fileExchange;
}
