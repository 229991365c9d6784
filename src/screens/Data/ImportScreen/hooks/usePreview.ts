import { useEffect, useMemo, useState } from 'react';
import { useAppData } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import type { ColumnMapping } from '../../../../domain/import/columnMapping';
import type { CsvTable } from '../../../../domain/import/csvTable';
import {
  createPreview,
  type ImportPreview,
  type PreviewError,
} from '../../../../domain/import/importPreview';
import { useLocale } from '../../../../i18n/LocaleContext';

interface PreviewResult {
  /** The parameters that `content` was created from. */
  inputs: object;
  content: ImportPreview | PreviewError;
}

/** Creates the preview in steps, between which `progress` renders. Until it ends, `content` is the previous one. */
export function usePreview(
  table: CsvTable,
  mapping: ColumnMapping,
  defaultSubjectId: string | null,
) {
  const { t } = useLocale();
  const today = useToday();
  const subjects = useAppData(data => data.subjects);
  const records = useAppData(data => data.records);
  const dayStartHour = useAppData(data => data.settings.dayStartHour);
  const otherSubjectName = t('csvImport.subjects.other');
  const [result, setResult] = useState<PreviewResult>();
  const [progress, setProgress] = useState(0);

  const inputs = useMemo(
    () => ({
      table,
      mapping,
      subjects,
      records,
      today,
      dayStartHour,
      defaultSubjectId,
      otherSubjectName,
    }),
    [table, mapping, subjects, records, today, dayStartHour, defaultSubjectId, otherSubjectName],
  );

  useEffect(() => {
    let isCurrent = true;
    // An outdated run stops here, because its promise never resolves.
    const showProgress = (ratio: number) =>
      new Promise<void>(resolve => {
        if (isCurrent) {
          setProgress(ratio);
          setTimeout(resolve, 0);
        }
      });
    createPreview(inputs, showProgress).then(content => {
      if (isCurrent) {
        setResult({ inputs, content });
        setProgress(0);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [inputs]);

  return { content: result?.content, isPending: result?.inputs !== inputs, progress };
}
