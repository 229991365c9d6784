import { useFormContext } from 'react-hook-form';
import { Card } from '../../../../components/atoms/Card';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { FormTextField } from '../../../../components/molecules/FormTextField';
import { MAX_TEST_NOTE_LENGTH } from '../../../../domain/scores/score';
import type { TestFormInput } from '../../../../domain/scores/testForm';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useVisibleFields } from '../hooks/useVisibleFields';

const OVERALL_FIELDS = [
  { name: 'deviation', inputMode: 'decimal', flex: 2 },
  { name: 'rank', inputMode: 'text', flex: 3 },
] as const;

/** The values of the result sheet that belong to no subject. */
export function OverallSection() {
  const { t } = useLocale();
  const { control } = useFormContext<TestFormInput>();
  const visibleFields = useVisibleFields();
  const overallFields = OVERALL_FIELDS.filter(({ name }) => visibleFields.includes(name));

  return (
    <Card>
      {overallFields.length > 0 && (
        <>
          <Text role="heading" preset="bodyStrong">
            {t('scores.editor.overall')}
          </Text>
          <Row align="flex-start">
            {overallFields.map(({ name, inputMode, flex }) => (
              <Stack key={name} style={{ flex }}>
                <FormTextField
                  control={control}
                  name={name}
                  label={t(`scores.fields.${name}`)}
                  aria-label={t(`scores.editor.overallFields.${name}`)}
                  inputMode={inputMode}
                />
              </Stack>
            ))}
          </Row>
        </>
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('scores.editor.note')}
        placeholder={t('scores.editor.notePlaceholder')}
        characterLimit={MAX_TEST_NOTE_LENGTH}
        multiline
      />
    </Card>
  );
}
