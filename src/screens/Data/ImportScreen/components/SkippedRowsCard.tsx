import { View } from 'react-native';
import { Card } from '../../../../components/atoms/Card';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { DividedList } from '../../../../components/molecules/DividedList';
import { RowContent } from '../../../../components/molecules/RowContent';
import type { ImportPreview } from '../../../../domain/import/importPreview';
import { SKIP_REASONS } from '../../../../domain/import/rowReader';
import { useLocale } from '../../../../i18n/LocaleContext';

const MAX_LISTED_LINE_COUNT = 20;

export function SkippedRowsCard({ preview }: { preview: ImportPreview }) {
  const { t, formatLabel } = useLocale();
  const { skipCounts, unreadableLineNumbers } = preview;
  const unlistedCount = unreadableLineNumbers.length - MAX_LISTED_LINE_COUNT;
  const lines = t('csvImport.skipped.lines', {
    count: unreadableLineNumbers.length,
    lineNumbers: formatLabel(unreadableLineNumbers.slice(0, MAX_LISTED_LINE_COUNT).map(String)),
  });
  const unreadableLines =
    unlistedCount > 0 ? t('csvImport.skipped.moreLines', { lines, count: unlistedCount }) : lines;

  return (
    <Card gap="xs">
      <CardHeader title={t('csvImport.skipped.title')} />
      <DividedList>
        {SKIP_REASONS.filter(reason => skipCounts.has(reason)).map(reason => {
          const label = t(`csvImport.skipped.reasons.${reason}`);
          const value = String(skipCounts.get(reason));
          const description = reason === 'unreadable' ? unreadableLines : undefined;
          return (
            <View
              key={reason}
              accessible
              role="group"
              aria-label={formatLabel([label, value, description])}
            >
              <RowContent label={label} description={description} value={value} />
            </View>
          );
        })}
      </DividedList>
    </Card>
  );
}
