import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import { Chip } from '../../../../components/atoms/Chip';
import { FieldError } from '../../../../components/atoms/FieldError';
import { ChipGroup } from '../../../../components/molecules/ChipGroup';
import { SubjectChips } from '../../../../components/molecules/SubjectChips';
import { DurationField } from '../../../../components/organisms/DurationField';
import { useAppData } from '../../../../context/StoreContext';
import type { MinutesGoal } from '../../../../domain/goals/goal';
import {
  MAX_TARGET_MINUTES,
  type GoalFormInput,
  type GoalFormValues,
} from '../../../../domain/goals/goalForm';
import { listSelectableSubjects } from '../../../../domain/subjects/subject';
import { useFieldProps } from '../../../../hooks/useFieldProps';
import { useLocale } from '../../../../i18n/LocaleContext';
import { WeekdayTargetFields } from './WeekdayTargetFields';

const DURATION_OPTIONS = {
  dailyMinutes: { stepMinutes: 15, presets: [30, 60, 120, 180, 240, 360] },
  weeklyMinutes: { stepMinutes: 60, presets: [180, 300, 600, 900, 1200, 1800] },
};

interface MinutesFieldsProps {
  control: Control<GoalFormInput, unknown, GoalFormValues>;
  kind: MinutesGoal['kind'];
}

export function MinutesFields({ control, kind }: MinutesFieldsProps) {
  const { t, formatDuration } = useLocale();
  const subjects = useAppData(data => data.subjects);
  const minutesField = useFieldProps(control, 'targetMinutes');
  const subjectField = useFieldProps(control, 'subjectId');
  // The goal's own subject stays selectable even if it is archived.
  const [initialSubjectId] = useState(subjectField.value);

  return (
    <>
      <Card>
        <DurationField
          label={t(`goals.targetLabel.${kind}`)}
          maxMinutes={MAX_TARGET_MINUTES[kind]}
          formatPreset={formatDuration}
          {...DURATION_OPTIONS[kind]}
          {...minutesField}
        />
      </Card>
      {kind === 'dailyMinutes' && (
        <WeekdayTargetFields control={control} defaultMinutes={minutesField.value} />
      )}
      <Card gap="xs">
        <Caption>{t('subjects.subject')}</Caption>
        <ChipGroup>
          <Chip
            label={t('subjects.all')}
            isSelected={subjectField.value === null}
            onPress={() => subjectField.onChange(null)}
          />
          <SubjectChips
            subjects={listSelectableSubjects(subjects, initialSubjectId)}
            value={subjectField.value}
            onChange={subjectField.onChange}
          />
        </ChipGroup>
        <FieldError message={subjectField.error} />
      </Card>
    </>
  );
}
