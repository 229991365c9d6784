import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/atoms/Button';
import { Row } from '../../../../components/atoms/Row';
import { ActionBar } from '../../../../components/molecules/ActionBar';
import { useAppData } from '../../../../context/StoreContext';
import type { BookProgress } from '../../../../domain/books/bookProgress';
import { useStartTimer } from '../../../../hooks/useStartTimer';
import { useLocale } from '../../../../i18n/LocaleContext';
import { spacing } from '../../../../theme';

export function BookActions({ progress }: { progress: BookProgress }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const startTimer = useStartTimer();
  const { id: bookId, subjectId } = progress.book;
  // The session's record would go to a pass that started before it was saved.
  const isTimed = useAppData(data => data.timerSession?.bookId === bookId);

  return (
    <ActionBar>
      <Row wrap>
        {progress.finishedAt && !isTimed ? (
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
    </ActionBar>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: spacing.md } });
