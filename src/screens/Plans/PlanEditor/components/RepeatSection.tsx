import Repeat from 'lucide-react-native/icons/repeat';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Stack } from '../../../../components/atoms/Stack';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { SegmentedControl } from '../../../../components/molecules/SegmentedControl';
import { SwitchRow } from '../../../../components/molecules/SwitchRow';
import { DateRow } from '../../../../components/organisms/DateRow';
import { WeekdayPicker } from '../../../../components/organisms/WeekdayPicker';
import { getWeekday } from '../../../../domain/dates/localDate';
import { recurrenceSchema, type Recurrence } from '../../../../domain/plans/plan';
import { REPEAT_ERROR_FIELDS, type PlanFormInput } from '../../../../domain/plans/planForm';
import { useFieldProps } from '../../../../hooks/useFieldProps';
import { useIsPlusActive } from '../../../../hooks/useIsPlusActive';
import { useLocale } from '../../../../i18n/LocaleContext';
import { spacing } from '../../../../theme';
import { useRequestPlus } from '../hooks/useRequestPlus';

export function RepeatSection() {
  const { t } = useLocale();
  const requestPlus = useRequestPlus();
  const isPlus = useIsPlusActive();
  const { control } = useFormContext<PlanFormInput>();
  const date = useWatch({ control, name: 'date' });
  const repeatField = useFieldProps(control, 'isRepeating', REPEAT_ERROR_FIELDS);
  const ruleField = useFieldProps(control, 'rule', REPEAT_ERROR_FIELDS);
  const weekdaysField = useFieldProps(control, 'weekdays', REPEAT_ERROR_FIELDS);
  const untilField = useFieldProps(control, 'untilDate', REPEAT_ERROR_FIELDS);

  async function handleRepeatChange(isRepeating: boolean) {
    repeatField.onChange(isRepeating && (await requestPlus()));
  }

  function handleRuleChange(rule: Recurrence['rule']) {
    ruleField.onChange(rule);
    if (weekdaysField.value.length === 0) {
      weekdaysField.onChange([getWeekday(date)]);
    }
  }

  return (
    <RowGroup>
      <SwitchRow
        icon={Repeat}
        label={t('plans.editor.repeat')}
        description={isPlus ? undefined : t('plans.editor.needsPlus')}
        value={repeatField.value}
        onChange={handleRepeatChange}
      />
      {repeatField.value && (
        <Stack gap="md" style={styles.rule}>
          <SegmentedControl
            label={t('plans.editor.frequency')}
            options={recurrenceSchema.shape.rule.options.map(value => ({
              value,
              label: t(`plans.editor.rules.${value}`),
            }))}
            value={ruleField.value}
            onChange={handleRuleChange}
          />
          {ruleField.value === 'weekly' && (
            <WeekdayPicker label={t('plans.editor.weekdays')} {...weekdaysField} />
          )}
        </Stack>
      )}
      {repeatField.value && (
        <DateRow
          label={t('plans.editor.until')}
          initialDate={date}
          minDate={date}
          onClear={() => untilField.onChange(null)}
          {...untilField}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ rule: { paddingVertical: spacing.md } });
