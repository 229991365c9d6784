import { useState } from 'react';
import { Image, View } from 'react-native';
import { useServices } from '../../../context/ServicesContext';
import type { Book } from '../../../domain/books/book';
import { useSubjectLookup } from '../../../hooks/useSubjectLookup';
import { useLocale } from '../../../i18n/LocaleContext';
import { applyOpacity, createThemedStyles, radii } from '../../../theme';
import { CoverTitle } from './CoverTitle';

const HEIGHT_RATIO = 1.4;
const TINT_OPACITY = 0.18;
const TITLE_MIN_WIDTH = 72;
const SPINE_WIDTH = 6;

interface BookCoverProps {
  book: Pick<Book, 'title' | 'subjectId' | 'coverFileName'>;
  width: number;
  /** A photo that is not stored yet. */
  pickedUri?: string | null;
  /** The height at the bottom that the title leaves free. */
  bottomInset?: number;
}

export function getCoverHeight(width: number): number {
  return Math.round(width * HEIGHT_RATIO);
}

/** The book's photo, or a title placeholder if there is none or it fails to load. */
export function BookCover({
  book: { title, subjectId, coverFileName },
  width,
  pickedUri,
  bottomInset = 0,
}: BookCoverProps) {
  const { t } = useLocale();
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string>();
  const { coverStorage } = useServices();
  const { color } = useSubjectLookup()(subjectId);
  const uri = pickedUri ?? (coverFileName && coverStorage.getCoverUri(coverFileName));
  const height = getCoverHeight(width);

  return (
    <View style={[styles.cover, { width, height }]}>
      {uri && uri !== failedUri ? (
        <Image
          accessible
          role="img"
          aria-label={t('books.cover.photo', { title })}
          source={{ uri }}
          onError={() => setFailedUri(uri)}
          style={styles.face}
        />
      ) : (
        <>
          <View style={[styles.spine, { backgroundColor: color }]} />
          <View style={[styles.face, { backgroundColor: applyOpacity(color, TINT_OPACITY) }]}>
            {width >= TITLE_MIN_WIDTH && (
              <CoverTitle title={title} width={width - SPINE_WIDTH} height={height - bottomInset} />
            )}
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  cover: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: 3,
    borderTopRightRadius: radii.sm,
    borderBottomRightRadius: radii.sm,
    backgroundColor: colors.card,
  },
  spine: { width: SPINE_WIDTH },
  face: { flex: 1 },
}));
