import { TEST_TYPES, type TestType } from '../../domain/scores/score';
import { useLocale } from '../../i18n/LocaleContext';
import { SegmentedControl } from '../molecules/SegmentedControl';

interface TestTypeFilterProps {
  /** Null selects all types. */
  value: TestType | null;
  onChange(testType: TestType | null): void;
}

export function TestTypeFilter(props: TestTypeFilterProps) {
  const { t } = useLocale();
  const options = [
    { value: null, label: t('scores.allTypes') },
    ...TEST_TYPES.map(type => ({ value: type, label: t(`scores.types.${type}`) })),
  ];

  return <SegmentedControl label={t('scores.type')} options={options} {...props} />;
}
