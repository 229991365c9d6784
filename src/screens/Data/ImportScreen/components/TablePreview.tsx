import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Button } from '../../../../components/atoms/Button';
import { ProgressBar } from '../../../../components/atoms/ProgressBar';
import { ActionBar } from '../../../../components/molecules/ActionBar';
import { Screen } from '../../../../components/templates/Screen';
import { createMapping } from '../../../../domain/import/columnMapping';
import type { CsvTable } from '../../../../domain/import/csvTable';
import { DEFAULT_ENCODING, type Encoding } from '../../../../domain/import/importFile';
import type { ImportEntry } from '../../../../domain/import/importPreview';
import { useLocale } from '../../../../i18n/LocaleContext';
import { usePreview } from '../hooks/usePreview';
import { DefaultSubjectRow } from './DefaultSubjectRow';
import { EncodingChoice } from './EncodingChoice';
import { ErrorNotice } from './ErrorNotice';
import { FirstRecordsCard } from './FirstRecordsCard';
import { FormatQuestions } from './FormatQuestions';
import { MappingSection } from './MappingSection';
import { PreviewSummary } from './PreviewSummary';
import { ProgressCard } from './ProgressCard';
import { SkippedRowsCard } from './SkippedRowsCard';
import { SubjectsCard } from './SubjectsCard';

interface TablePreviewProps {
  table: CsvTable;
  encoding: Encoding;
  /** True while another file or encoding is being read. */
  isReading: boolean;
  onEncodingChange(encoding: Encoding): void;
  onChooseFile(): void;
  onImport(entries: readonly ImportEntry[]): void;
}

/** Shows what `table` would add, and holds the student's changes to how it is read. */
export function TablePreview({
  table,
  encoding,
  isReading,
  onEncodingChange,
  onChooseFile,
  onImport,
}: TablePreviewProps) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [mapping, setMapping] = useState(() => createMapping(table));
  const [defaultSubjectId, setDefaultSubjectId] = useState<string | null>(null);
  const [excludedNames, setExcludedNames] = useState<readonly string[]>([]);
  const { content, isPending, progress } = usePreview(table, mapping, defaultSubjectId);
  const error = content && 'error' in content ? content.error : null;
  const preview = content && !('error' in content) ? content : null;
  const entries = useMemo(
    () => preview?.entries.filter(({ subject }) => !excludedNames.includes(subject.name)) ?? [],
    [preview, excludedNames],
  );
  const hasSubjects = preview !== null && preview.subjectTotals.length > 0;
  const isBusy = isPending || isReading;
  const submitLabel =
    entries.length > 0
      ? t('csvImport.submit', { count: entries.length })
      : t('csvImport.nothingToImport');

  const footer = (
    <ActionBar>
      {progress > 0 && <ProgressBar label={t('common.checkingFile')} progress={progress} />}
      <Button
        size="large"
        label={isBusy ? t('common.checkingFile') : submitLabel}
        disabled={isBusy || entries.length === 0}
        onPress={() => onImport(entries)}
      />
    </ActionBar>
  );

  return (
    <Screen
      title={t('csvImport.title')}
      onBack={navigation.goBack}
      hero={hasSubjects && <PreviewSummary entries={entries} />}
      footer={preview && footer}
    >
      {!preview && isPending && (
        <ProgressCard label={t('common.checkingFile')} progress={progress} />
      )}
      {error === 'ambiguousFormat' && !isPending && (
        <FormatQuestions mapping={mapping} onChange={setMapping} />
      )}
      {error && error !== 'ambiguousFormat' && !isPending && (
        <ErrorNotice error={error} encoding={encoding} />
      )}
      {hasSubjects && (
        <SubjectsCard preview={preview} excludedNames={excludedNames} onChange={setExcludedNames} />
      )}
      {preview?.defaultSubjectOptions && (
        <DefaultSubjectRow
          subjects={preview.defaultSubjectOptions}
          value={defaultSubjectId}
          onChange={setDefaultSubjectId}
        />
      )}
      {preview && preview.skipCounts.size > 0 && <SkippedRowsCard preview={preview} />}
      {entries.length > 0 && <FirstRecordsCard entries={entries} />}
      <MappingSection table={table} mapping={mapping} onChange={setMapping} />
      {encoding !== DEFAULT_ENCODING && (
        <EncodingChoice value={encoding} onChange={onEncodingChange} />
      )}
      <Button variant="link" label={t('csvImport.chooseAnotherFile')} onPress={onChooseFile} />
    </Screen>
  );
}
