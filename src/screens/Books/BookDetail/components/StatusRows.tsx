import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { ListRow } from '../../../../components/molecules/ListRow';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { SwitchRow } from '../../../../components/molecules/SwitchRow';
import { useAppData, useAppStore } from '../../../../context/StoreContext';
import { useToast } from '../../../../context/ToastContext';
import { useToday } from '../../../../context/TodayContext';
import { getCurrentPass } from '../../../../domain/books/book';
import { isCurrentPass, type BookProgress } from '../../../../domain/books/bookProgress';
import { getLatestRule } from '../../../../domain/books/quotaRules';
import { findById } from '../../../../domain/collections/entity';
import { useLocale } from '../../../../i18n/LocaleContext';
import { changeQuota, updatePass } from '../../../../stores/bookActions';

/** Pauses, finishes or continues the current pass. Renders nothing once all its units are covered. */
export function StatusRows({ progress }: { progress: BookProgress }) {
  const { t } = useLocale();
  const store = useAppStore();
  const showToast = useToast();
  const today = useToday();
  const { book, pass, finishedAt, fullCoverageDate } = progress;
  // `progress` is deferred, and a native switch reverts if its value does not follow at once.
  const storedBook = useAppData(data => findById(data.books, book.id)) ?? book;
  const isPaused = getLatestRule(getCurrentPass(storedBook)).paused;
  const handleReopen = () => updatePass(store, pass.id, { earlyFinishDate: null });

  function handleFinish() {
    updatePass(store, pass.id, { earlyFinishDate: today });
    showToast({
      message: t('books.detail.markedFinished'),
      action: { label: t('common.undo'), onPress: handleReopen },
    });
  }

  if (!isCurrentPass(progress) || fullCoverageDate) {
    return null;
  }
  return finishedAt ? (
    <RowGroup>
      <ListRow icon={RotateCcw} label={t('books.detail.reopen')} onPress={handleReopen} />
    </RowGroup>
  ) : (
    <RowGroup>
      <SwitchRow
        icon={Pause}
        label={t('books.detail.pause')}
        description={t('books.detail.pauseHint')}
        value={isPaused}
        onChange={paused => changeQuota(store, progress, { paused }, today)}
      />
      <ListRow
        icon={Flag}
        label={t('books.detail.finish')}
        description={t('books.detail.finishHint')}
        onPress={handleFinish}
      />
    </RowGroup>
  );
}
