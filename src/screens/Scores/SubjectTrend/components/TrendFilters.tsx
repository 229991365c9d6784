import { Row } from '../../../../components/atoms/Row';
import { FilterChip } from '../../../../components/organisms/FilterChip';
import { TestTypeFilter } from '../../../../components/organisms/TestTypeFilter';
import { listTrendNames, type TrendFilter, type TrendPoint } from '../../../../domain/scores/trend';
import { useLocale } from '../../../../i18n/LocaleContext';

interface TrendFiltersProps {
  /** The points of all types and names. */
  points: readonly TrendPoint[];
  value: TrendFilter;
  onChange(value: TrendFilter): void;
}

export function TrendFilters({ points, value, onChange }: TrendFiltersProps) {
  const { t } = useLocale();
  const names = listTrendNames(points, value);

  return (
    <>
      <TestTypeFilter
        value={value.testType}
        onChange={testType => onChange({ ...value, testType, testName: null })}
      />
      {names.length > 0 && (
        <Row>
          <FilterChip
            label={t('scores.editor.name')}
            options={[
              { value: null, label: t('scores.trend.allNames') },
              ...names.map(name => ({ value: name, label: name })),
            ]}
            value={value.testName}
            onChange={testName => onChange({ ...value, testName })}
          />
        </Row>
      )}
    </>
  );
}
