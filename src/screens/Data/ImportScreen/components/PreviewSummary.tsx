import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { DurationFigure } from '../../../../components/atoms/DurationFigure';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { summarizeEntries, type ImportEntry } from '../../../../domain/import/importPreview';
import { useRangeFormatter } from '../../../../hooks/useRangeFormatter';
import { useLocale } from '../../../../i18n/LocaleContext';

export function PreviewSummary({ entries }: { entries: readonly ImportEntry[] }) {
  const { t } = useLocale();
  const formatRange = useRangeFormatter();
  const { minutes, range } = useMemo(() => summarizeEntries(entries), [entries]);

  return (
    <Stack accessible>
      <DurationFigure minutes={minutes} />
      <Row wrap style={styles.details}>
        <Text preset="bodyStrong">{t('csvImport.recordCount', { count: entries.length })}</Text>
        {range && <Text color="textSecondary">{formatRange(range)}</Text>}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ details: { rowGap: 0 } });
