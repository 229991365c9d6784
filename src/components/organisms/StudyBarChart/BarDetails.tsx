import type { ReactNode } from 'react';
import { useFormatters } from '../../../i18n/formatters';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { ColorDot } from '../../atoms/ColorDot';
import { Row } from '../../atoms/Row';
import { Stack } from '../../atoms/Stack';
import { Text } from '../../atoms/Text';
import type { StudyBar } from './types';

export function BarDetails({ bar, children }: { bar: StudyBar; children?: ReactNode }) {
  const { formatDuration } = useFormatters();

  return (
    <Stack gap="sm" style={useStyles().container}>
      <Row>
        <Text preset="bodyStrong" fill>
          {bar.title}
        </Text>
        <Text preset="bodyStrong">{formatDuration(bar.totalMinutes)}</Text>
      </Row>
      {bar.segments.map(({ subject, minutes }) => (
        <Row key={subject.id}>
          <ColorDot color={subject.color} />
          <Text preset="caption" fill>
            {subject.name}
          </Text>
          <Text preset="captionStrong">{formatDuration(minutes)}</Text>
        </Row>
      ))}
      {children}
    </Stack>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.muted },
}));
