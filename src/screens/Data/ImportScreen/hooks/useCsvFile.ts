import { useState } from 'react';
import { useServices } from '../../../../context/ServicesContext';
import { createId } from '../../../../domain/collections/entity';
import type { CsvTable } from '../../../../domain/import/csvTable';
import {
  DEFAULT_ENCODING,
  MAX_IMPORT_BYTES,
  readTable,
  type Encoding,
  type FileError,
} from '../../../../domain/import/importFile';
import { useTask } from '../../../../hooks/useTask';
import { useLocale } from '../../../../i18n/LocaleContext';

interface CsvFile {
  /** Differs for each reading, also of the same `bytes`. */
  id: string;
  /** Kept for a change of `encoding`, because a picked file can be read only once. */
  bytes: Uint8Array | null;
  encoding: Encoding;
  content: CsvTable | FileError;
}

export function useCsvFile() {
  const { t } = useLocale();
  const { fileExchange } = useServices();
  const { isRunning, runTask } = useTask();
  const [file, setFile] = useState<CsvFile | null>(null);

  /** `bytes` is null for a file that is too large to load. */
  function openFile(bytes: Uint8Array | null, encoding: Encoding) {
    const content = bytes ? readTable(bytes, encoding) : ({ error: 'tooLarge' } as const);
    setFile({ id: createId(), bytes, encoding, content });
  }

  function chooseFile() {
    runTask(async () => {
      const pickedFile = await fileExchange.pickFile();
      if (pickedFile) {
        const isTooLarge = pickedFile.sizeBytes > MAX_IMPORT_BYTES;
        openFile(isTooLarge ? null : await pickedFile.readBytes(), DEFAULT_ENCODING);
      }
    }, t('csvImport.readFailed'));
  }

  function changeEncoding(encoding: Encoding) {
    runTask(async () => openFile(file?.bytes ?? null, encoding), t('csvImport.readFailed'));
  }

  return { file, isReading: isRunning, chooseFile, changeEncoding, closeFile: () => setFile(null) };
}
