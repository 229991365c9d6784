import { ActivityIndicator, StyleSheet } from 'react-native';
import { Card } from '../../../../components/atoms/Card';
import { ProgressBar } from '../../../../components/atoms/ProgressBar';
import { Text } from '../../../../components/atoms/Text';
import { spacing, useTheme } from '../../../../theme';

/** `progress` is a ratio; at 0 the card has no bar. */
export function ProgressCard({ label, progress = 0 }: { label: string; progress?: number }) {
  const { colors } = useTheme();

  return (
    <Card style={styles.card}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Text role="alert" preset="bodyStrong" align="center">
        {label}
      </Text>
      {progress > 0 && <ProgressBar label={label} progress={progress} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xxl } });
