import FileInput from 'lucide-react-native/icons/file-input';
import { useMemo, useState } from 'react';
import { ChooseFileCard } from '../../../components/molecules/ChooseFileCard';
import { Screen } from '../../../components/templates/Screen';
import { useModalRegistration } from '../../../context/ModalCountContext';
import { useAppData, useAppStore } from '../../../context/StoreContext';
import { DEFAULT_ENCODING } from '../../../domain/import/importFile';
import { listPastImports } from '../../../domain/import/importHistory';
import type { ImportEntry } from '../../../domain/import/importPreview';
import { useTask } from '../../../hooks/useTask';
import { useLocale } from '../../../i18n/LocaleContext';
import type { StackScreenProps } from '../../../navigation/types';
import { importEntries } from '../../../stores/importActions';
import { EncodingChoice } from './components/EncodingChoice';
import { ErrorNotice } from './components/ErrorNotice';
import { PastImportList } from './components/PastImportList';
import { ProgressCard } from './components/ProgressCard';
import { ResultCard } from './components/ResultCard';
import { TablePreview } from './components/TablePreview';
import { useCsvFile } from './hooks/useCsvFile';

export function ImportScreen({ navigation }: StackScreenProps<'Import'>) {
  const { t } = useLocale();
  const store = useAppStore();
  const { file, isReading, chooseFile, changeEncoding, closeFile } = useCsvFile();
  const { isRunning: isImporting, runTask } = useTask();
  const [importedAtMs, setImportedAtMs] = useState<number | null>(null);
  const records = useAppData(data => data.records);
  const pastImports = useMemo(() => listPastImports(records), [records]);
  const finishedImport = pastImports.find(pastImport => pastImport.importedAtMs === importedAtMs);
  useModalRegistration(file !== null || isReading || isImporting);

  function handleImport(entries: readonly ImportEntry[]) {
    closeFile();
    runTask(async () => {
      const nowMs = Date.now();
      importEntries(store, entries, nowMs);
      await store.persistence.saveChanges();
      setImportedAtMs(nowMs);
    }, t('csvImport.failed'));
  }

  if (file && !('error' in file.content)) {
    return (
      <TablePreview
        key={file.id}
        table={file.content}
        isReading={isReading}
        encoding={file.encoding}
        onEncodingChange={changeEncoding}
        onChooseFile={chooseFile}
        onImport={handleImport}
      />
    );
  }

  return (
    <Screen title={t('csvImport.title')} onBack={navigation.goBack}>
      {file && 'error' in file.content && !isReading && (
        <>
          <ErrorNotice {...file.content} encoding={file.encoding} />
          {(file.content.error === 'wrongEncoding' || file.encoding !== DEFAULT_ENCODING) && (
            <EncodingChoice value={file.encoding} onChange={changeEncoding} />
          )}
        </>
      )}
      {isImporting && <ProgressCard label={t('csvImport.working')} />}
      {finishedImport && <ResultCard finishedImport={finishedImport} />}
      {!isImporting && !finishedImport && (
        <ChooseFileCard
          icon={FileInput}
          title={t('csvImport.heading')}
          message={t('csvImport.introduction')}
          footnote={t('csvImport.sources')}
          isReading={isReading}
          onChooseFile={chooseFile}
        />
      )}
      {pastImports.length > 0 && !isImporting && <PastImportList pastImports={pastImports} />}
    </Screen>
  );
}
