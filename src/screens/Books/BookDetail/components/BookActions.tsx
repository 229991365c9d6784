import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../../components/atoms/Button';
import { Row } from '../../../../components/atoms/Row';
import type { BookProgress } from '../../../../domain/books/bookProgress';
import { useStartTimer } from '../../../../hooks/useStartTimer';
import { createThemedStyles, spacing } from '../../../../theme';

export function BookActions({ progress }: { progress: BookProgress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const startTimer = useStartTimer();
  const { id: bookId, subjectId } = progress.book;

  return (
    <Row wrap style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}>
      {progress.finishedAt ? (
        <Button
          size="large"
          icon={Repeat}
          label={t('books.startPass', { number: progress.passNumber + 1 })}
          onPress={() => navigation.navigate('BookEditor', { bookId, startsNewPass: true })}
          style={styles.button}
        />
      ) : (
        <>
          <Button
            size="large"
            variant="secondary"
            icon={Play}
            label={t('books.startTimer')}
            onPress={() => startTimer({ subjectId, bookId, planId: null })}
            style={styles.button}
          />
          <Button
            size="large"
            label={t('books.logProgress')}
            onPress={() => navigation.navigate('LogProgress', { bookId })}
            style={styles.button}
          />
        </>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
}));
