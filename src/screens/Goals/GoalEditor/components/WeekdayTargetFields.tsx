import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { Control } from 'react-hook-form';
import { Caption } from '../../../../components/atoms/Caption';
import { FieldError } from '../../../../components/atoms/FieldError';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { TextInput } from '../../../../components/atoms/TextInput';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { SwitchRow } from '../../../../components/molecules/SwitchRow';
import { listWeekdays, type Weekday } from '../../../../domain/dates/localDate';
import { MINUTES_PER_DAY } from '../../../../domain/dates/timeUnits';
import type { GoalFormInput, GoalFormValues } from '../../../../domain/goals/goalForm';
import { parseNumberInput } from '../../../../domain/input/numberInput';
import { useFieldProps } from '../../../../hooks/useFieldProps';
import { useWeekStart } from '../../../../hooks/useWeekStart';
import { useLocale } from '../../../../i18n/LocaleContext';
import { createThemedStyles, fonts, radii, spacing } from '../../../../theme';

interface WeekdayTargetFieldsProps {
  control: Control<GoalFormInput, unknown, GoalFormValues>;
  /** The typed target of a weekday whose own field is blank. */
  defaultMinutes: string;
}

function WeekdayTargetField({
  control,
  defaultMinutes,
  weekday,
}: WeekdayTargetFieldsProps & { weekday: Weekday }) {
  const { t, formatDuration, formatWeekday } = useLocale();
  const styles = useStyles();
  const { ref, value, error, onChange } = useFieldProps(control, `weekdayTargets.${weekday}`);
  const weekdayName = formatWeekday(weekday, 'weekdayLong');
  const minutes = parseNumberInput(value);

  return (
    <Stack gap="xs" style={styles.field}>
      <Row>
        <Stack fill>
          <Text>{weekdayName}</Text>
          {minutes >= 0 && minutes <= MINUTES_PER_DAY && (
            <Caption>{minutes === 0 ? t('goals.restDay') : formatDuration(minutes)}</Caption>
          )}
        </Stack>
        <TextInput
          ref={ref}
          aria-label={t('goals.weekdayTargets.inputLabel', { weekday: weekdayName })}
          inputMode="numeric"
          selectTextOnFocus
          placeholder={defaultMinutes}
          value={value}
          onChangeText={onChange}
          style={[styles.input, value !== '' && styles.filledInput]}
        />
        <Caption>{t('common.durationField.unit')}</Caption>
      </Row>
      <FieldError message={error} />
    </Stack>
  );
}

export function WeekdayTargetFields(props: WeekdayTargetFieldsProps) {
  const { t } = useLocale();
  const weekdays = listWeekdays(useWeekStart());
  const { value: isEnabled, onChange } = useFieldProps(props.control, 'hasWeekdayTargets');

  return (
    <RowGroup>
      <SwitchRow
        icon={CalendarDays}
        label={t('goals.weekdayTargets.title')}
        description={isEnabled ? t('goals.weekdayTargets.hint') : undefined}
        value={isEnabled}
        onChange={onChange}
      />
      {isEnabled &&
        weekdays.map(weekday => <WeekdayTargetField key={weekday} weekday={weekday} {...props} />)}
    </RowGroup>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { paddingVertical: spacing.xs },
  input: {
    width: 84,
    borderWidth: 1.5,
    borderColor: colors.muted,
    borderRadius: radii.md,
    backgroundColor: colors.muted,
    textAlign: 'center',
  },
  filledInput: { borderColor: colors.outline, fontFamily: fonts.bold },
}));
