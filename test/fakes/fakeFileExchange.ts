import type {
  FileExchange,
  PickedFile,
  SaveOutcome,
  OutgoingFile,
} from '../../src/services/FileExchange';

interface FakeFileExchange extends FileExchange {
  /** The files passed to `shareFile` or `saveFile` and not deleted since, oldest first. */
  temporaryFiles: OutgoingFile[];
  saveOutcome: SaveOutcome;
  /** The result of `pickFile`; null cancels the picker. */
  pickedFile: PickedFile | null;
  shouldFailWrites: boolean;
}

export function buildPickedFile(content: string | Uint8Array): PickedFile {
  const buffer = Buffer.from(content);
  return {
    sizeBytes: buffer.length,
    readBytes: async () => new Uint8Array(buffer),
  };
}

export function createFakeFileExchange(): FakeFileExchange {
  const fileExchange: FakeFileExchange = {
    temporaryFiles: [],
    saveOutcome: 'saved',
    pickedFile: null,
    shouldFailWrites: false,
    async shareFile(file) {
      if (fileExchange.shouldFailWrites) {
        throw new Error('The write was rejected because shouldFailWrites is true');
      }
      fileExchange.temporaryFiles.push(file);
    },
    async saveFile(file) {
      await fileExchange.shareFile(file);
      return fileExchange.saveOutcome;
    },
    pickFile: async () => fileExchange.pickedFile,
    async deleteTemporaryFiles() {
      fileExchange.temporaryFiles = [];
    },
  };
  return fileExchange;
}
