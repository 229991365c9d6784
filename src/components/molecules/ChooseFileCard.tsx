import type { LucideIcon } from 'lucide-react-native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useLocale } from '../../i18n/LocaleContext';
import { Button } from '../atoms/Button';
import { Caption } from '../atoms/Caption';
import { Card } from '../atoms/Card';
import { Divider } from '../atoms/Divider';
import { EmptyState } from './EmptyState';

interface ChooseFileCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  footnote?: string;
  isReading: boolean;
  onChooseFile(): void;
}

export function ChooseFileCard({
  icon,
  title,
  message,
  footnote,
  isReading,
  onChooseFile,
}: ChooseFileCardProps) {
  const { t } = useLocale();

  return (
    <Card>
      <EmptyState icon={icon} title={title} message={message}>
        <Button
          icon={FolderOpen}
          label={t(isReading ? 'common.checkingFile' : 'common.chooseFile')}
          isBusy={isReading}
          onPress={onChooseFile}
        />
      </EmptyState>
      {footnote ? (
        <>
          <Divider />
          <Caption align="center">{footnote}</Caption>
        </>
      ) : null}
    </Card>
  );
}
