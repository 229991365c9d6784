import { useState } from 'react';
import { useServices } from '../../../../context/ServicesContext';
import { useAppStore } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import { formatCsv } from '../../../../domain/export/csv';
import { listBookRows, listRecordRows, type CsvLabels } from '../../../../domain/export/csvRows';
import { listTestResultRows } from '../../../../domain/export/testRows';
import { useSubjectLookup } from '../../../../hooks/useSubjectLookup';
import { useTask } from '../../../../hooks/useTask';
import { useLocale } from '../../../../i18n/LocaleContext';

type CsvKind = 'records' | 'tests' | 'books';

export function useCsvExport() {
  const { t } = useLocale();
  const { fileExchange } = useServices();
  const store = useAppStore();
  const today = useToday();
  const getSubject = useSubjectLookup();
  const { isRunning, runTask } = useTask();
  const [lastKind, setLastKind] = useState<CsvKind | null>(null);

  function formatExport(kind: CsvKind): string {
    const data = store.getState();
    const labels: CsvLabels = {
      getSubject,
      units: t('books.units', { returnObjects: true }),
      sources: t('data.export.sources', { returnObjects: true }),
      testTypes: t('scores.types', { returnObjects: true }),
    };
    switch (kind) {
      case 'records':
        return formatCsv(
          t('books.recordCsvHeaders', { returnObjects: true }),
          listRecordRows(data, labels),
        );
      case 'tests':
        return formatCsv(
          t('scores.csvHeaders', { returnObjects: true }),
          listTestResultRows(data, labels),
        );
      case 'books':
        return formatCsv(
          t('books.csvHeaders', { returnObjects: true }),
          listBookRows(data, labels, today),
        );
    }
  }

  function exportCsv(kind: CsvKind): Promise<void> {
    const name = `kotsulog-${kind}-${today}.csv`;
    setLastKind(kind);
    return runTask(
      () => fileExchange.shareFile({ name, mimeType: 'text/csv', text: formatExport(kind) }),
      t('data.export.failed'),
    );
  }

  return { runningKind: isRunning ? lastKind : null, exportCsv };
}
