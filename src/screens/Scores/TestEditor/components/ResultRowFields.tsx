import X from 'lucide-react-native/icons/x';
import { useFormState } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ColorDot } from '../../../../components/atoms/ColorDot';
import { FieldError } from '../../../../components/atoms/FieldError';
import { IconButton } from '../../../../components/atoms/IconButton';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import type { TestFormInput } from '../../../../domain/scores/testForm';
import { useLocale } from '../../../../i18n/LocaleContext';
import { spacing } from '../../../../theme';
import { ResultInput, type ResultRowProps } from './ResultInput';

/** The groups share a line if it fits both `minWidth` values at the current font scale. */
const FIELD_GROUPS = [
  { fieldNames: ['score', 'maxScore', 'targetScore'], minWidth: 156 },
  { fieldNames: ['deviation', 'rank'], minWidth: 132 },
] as const;

export function ResultRowFields({ onRemove, ...rowProps }: ResultRowProps & { onRemove(): void }) {
  const { subject, rowIndex } = rowProps;
  const { t } = useLocale();
  const { fontScale } = useWindowDimensions();
  const { errors } = useFormState<TestFormInput>({ name: `rows.${rowIndex}` });

  return (
    <View style={styles.container}>
      <Row>
        <ColorDot color={subject.color} />
        <Text preset="bodyStrong" fill>
          {subject.name}
        </Text>
        <IconButton
          icon={X}
          variant="plain"
          label={t('scores.editor.removeSubject', { subject: subject.name })}
          onPress={onRemove}
          style={styles.removeButton}
        />
      </Row>
      <Row wrap gap="xs" align="flex-start">
        {FIELD_GROUPS.map(({ fieldNames, minWidth }) => (
          <Stack
            key={fieldNames[0]}
            gap="xs"
            style={[styles.group, { flexBasis: minWidth * fontScale }]}
          >
            <Row gap="xs" align="flex-end">
              {fieldNames.map(fieldName => (
                <ResultInput key={fieldName} fieldName={fieldName} {...rowProps} />
              ))}
            </Row>
            {fieldNames.map(fieldName => (
              <FieldError key={fieldName} message={errors.rows?.[rowIndex]?.[fieldName]?.message} />
            ))}
          </Stack>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.md },
  removeButton: { marginRight: -spacing.md },
  group: { flexGrow: 1, flexShrink: 1 },
});
