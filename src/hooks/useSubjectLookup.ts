import { useCallback } from 'react';
import { useAppData } from '../context/StoreContext';
import { findById } from '../domain/collections/entity';
import type { SubjectLookup } from '../domain/subjects/subject';
import { useLocale } from '../i18n/LocaleContext';
import { useTheme } from '../theme';

/** A subject that is missing because of corrupted storage resolves to a placeholder, so its records still count. */
export function useSubjectLookup(): SubjectLookup {
  const { t } = useLocale();
  const { colors } = useTheme();
  const subjects = useAppData(data => data.subjects);

  return useCallback(
    id =>
      findById(subjects, id) ?? {
        id,
        name: t('subjects.unknown'),
        color: colors.outline,
        order: Number.MAX_SAFE_INTEGER,
        archived: true,
      },
    [subjects, t, colors],
  );
}
