import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../i18n/LocaleContext';
import { Button } from '../atoms/Button';

const PAGE_SIZE = 10;

interface PagedListProps<Item> {
  items: readonly Item[];
  /** The number of items mounted at first. */
  initialCount?: number;
  /** Lays out the mounted items. */
  children(visibleItems: readonly Item[]): ReactNode;
}

/** Mounts the first few of `items`, above a button that adds a page of them per press. */
export function PagedList<Item>({ items, initialCount = 5, children }: PagedListProps<Item>) {
  const { t } = useLocale();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const nextCount = Math.min(items.length - visibleCount, PAGE_SIZE);

  return (
    <>
      {children(items.slice(0, visibleCount))}
      {nextCount > 0 && (
        <Button
          variant="link"
          icon={ChevronDown}
          label={t('common.showMore', { count: nextCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
