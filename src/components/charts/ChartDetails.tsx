import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useLocale } from '../../i18n/LocaleContext';
import { createThemedStyles, radii, spacing } from '../../theme';
import { ColorDot } from '../atoms/ColorDot';
import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Row';
import { Stack } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';
import { PagedList } from '../molecules/PagedList';

const INITIAL_ROW_COUNT = 8;

export interface ChartLink {
  label: string;
  onPress(): void;
}

interface ChartDetailsProps {
  title: string;
  totalMinutes: number;
  rows: readonly { key: string; label: string; color: string; minutes: number }[];
  links?: readonly ChartLink[];
}

/** The exact durations of the selected part of a chart. */
export function ChartDetails({ title, totalMinutes, rows, links = [] }: ChartDetailsProps) {
  const { formatDuration } = useLocale();
  const styles = useStyles();

  return (
    <Stack gap="sm" style={styles.container}>
      <Row wrap justify="space-between">
        <Text preset="bodyStrong">{title}</Text>
        <Text preset="bodyStrong">{formatDuration(totalMinutes)}</Text>
      </Row>
      <PagedList items={rows} initialCount={INITIAL_ROW_COUNT}>
        {visibleRows =>
          visibleRows.map(({ key, label, color, minutes }) => (
            <Row key={key}>
              <ColorDot color={color} />
              <Text preset="caption" fill>
                {label}
              </Text>
              <Text preset="captionStrong">{formatDuration(minutes)}</Text>
            </Row>
          ))
        }
      </PagedList>
      {links.length > 0 && (
        <Row wrap gap="lg" justify="flex-end" style={styles.links}>
          {links.map(({ label, onPress }) => (
            <Touchable key={label} aria-label={label} onPress={onPress}>
              <Row gap="none">
                <Text preset="bodyStrong" color="accentText">
                  {label}
                </Text>
                <Icon source={ChevronRight} color="accentText" size={18} />
              </Row>
            </Touchable>
          ))}
        </Row>
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.muted },
  links: {
    rowGap: 0,
    marginTop: spacing.xs,
    marginBottom: -spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
