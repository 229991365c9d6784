import Repeat from 'lucide-react-native/icons/repeat';
import type { BookProgress } from '../../domain/books/bookProgress';
import { useLocale } from '../../i18n/LocaleContext';
import { SelectRow } from './SelectRow';

interface BookPassRowProps {
  /** The selected pass. */
  progress: BookProgress;
  onChange(passId: string): void;
}

export function BookPassRow({ progress: { book, pass }, onChange }: BookPassRowProps) {
  const { t } = useLocale();

  return (
    <SelectRow
      icon={Repeat}
      label={t('books.passLabel')}
      options={book.passes.map(({ id }, index) => ({
        value: id,
        label: t('books.pass', { number: index + 1 }),
      }))}
      value={pass.id}
      onChange={onChange}
    />
  );
}
