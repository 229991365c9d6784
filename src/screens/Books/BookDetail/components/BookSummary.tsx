import { StyleSheet } from 'react-native';
import { Caption } from '../../../../components/atoms/Caption';
import { Chip } from '../../../../components/atoms/Chip';
import { ProgressRing } from '../../../../components/atoms/ProgressRing';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { ChipGroup } from '../../../../components/molecules/ChipGroup';
import { BookCover } from '../../../../components/organisms/BookCover';
import { getCurrentPass } from '../../../../domain/books/book';
import { getPercentDone, type BookProgress } from '../../../../domain/books/bookProgress';
import { useSubjectLookup } from '../../../../hooks/useSubjectLookup';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useBookFormatters } from '../../../../i18n/bookFormatters';
import { ThemeContext } from '../../../../theme';

interface BookSummaryProps {
  progress: BookProgress;
  /** `passId` is null for the current pass. */
  onSelectPass(passId: string | null): void;
}

export function BookSummary({ progress, onSelectPass }: BookSummaryProps) {
  const { t } = useLocale();
  const { formatNumber, formatRatio, formatUnits } = useBookFormatters();
  const getSubject = useSubjectLookup();
  const { book, pass, unitsDone } = progress;
  const percent = getPercentDone(progress);

  return (
    <>
      <Row gap="md">
        <ThemeContext value="light">
          <BookCover book={book} width={60} />
        </ThemeContext>
        <Stack fill>
          <Text role="heading" preset="heading" numberOfLines={4}>
            {book.title}
          </Text>
          <Caption>{getSubject(book.subjectId).name}</Caption>
          <Row
            accessible
            role="group"
            aria-label={formatRatio(unitsDone, pass.totalUnits, book.unitLabel)}
            wrap
            gap="xs"
            align="baseline"
            style={styles.units}
          >
            <Text preset="title">{formatNumber(unitsDone)}</Text>
            <Caption>
              {t('books.detail.ofTotal', { total: formatUnits(pass.totalUnits, book.unitLabel) })}
            </Caption>
          </Row>
        </Stack>
        <ProgressRing label={t('books.progress')} progress={percent / 100} size={72} thickness={7}>
          <Text preset="heading" allowFontScaling={false}>{`${percent}%`}</Text>
        </ProgressRing>
      </Row>
      {book.passes.length > 1 && (
        <ChipGroup>
          {book.passes.map(({ id }, index) => (
            <Chip
              key={id}
              label={t('books.pass', { number: index + 1 })}
              isSelected={id === pass.id}
              onPress={() => onSelectPass(id === getCurrentPass(book).id ? null : id)}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({ units: { rowGap: 0 } });
