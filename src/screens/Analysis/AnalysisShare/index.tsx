import Share from 'lucide-react-native/icons/share';
import { useRef } from 'react';
import { View, type HostInstance } from 'react-native';
import { Button } from '../../../components/atoms/Button';
import { Caption } from '../../../components/atoms/Caption';
import { ActionBar } from '../../../components/molecules/ActionBar';
import { Screen } from '../../../components/templates/Screen';
import { useServices } from '../../../context/ServicesContext';
import { useAppData } from '../../../context/StoreContext';
import { useToday } from '../../../context/TodayContext';
import { createAnalysisScope } from '../../../domain/analysis/scope';
import { useTask } from '../../../hooks/useTask';
import { useLocale } from '../../../i18n/LocaleContext';
import type { StackScreenProps } from '../../../navigation/types';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { PeriodReport } from './components/PeriodReport';

/** Shows the image of a period, and passes it to the share sheet. */
export function AnalysisShare({ navigation, route }: StackScreenProps<'AnalysisShare'>) {
  const { t } = useLocale();
  const { fileExchange, viewCapture } = useServices();
  const { isRunning, runTask } = useTask();
  const styles = useStyles();
  const records = useAppData(data => data.records);
  const scope = createAnalysisScope(records, route.params, useToday());
  const imageRef = useRef<HostInstance>(null);

  async function shareImage() {
    const { startDate, endDate } = scope.period.range;
    // The ref is null if the screen has closed since the tap.
    if (imageRef.current) {
      await fileExchange.shareFile({
        name: `kotsulog-${startDate}-to-${endDate}.png`,
        mimeType: 'image/png',
        base64: await viewCapture.captureView(imageRef.current),
      });
    }
  }

  return (
    <Screen
      title={t('analysis.share.title')}
      onBack={navigation.goBack}
      footer={
        <ActionBar>
          <Button
            size="large"
            icon={Share}
            label={t('analysis.share.shareImage')}
            isBusy={isRunning}
            onPress={() => runTask(shareImage, t('analysis.share.failed'))}
          />
        </ActionBar>
      }
    >
      <View style={styles.frame}>
        <View ref={imageRef} collapsable={false} testID="shared-image" style={styles.image}>
          <PeriodReport scope={scope} />
        </View>
      </View>
      <Caption align="center">{t('analysis.share.footnote')}</Caption>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  // Only the preview is rounded: some apps show the transparent corners of an image in black.
  frame: { overflow: 'hidden', borderRadius: radii.sheet },
  image: { padding: spacing.lg, backgroundColor: colors.header },
}));
