import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../../../components/molecules/Notice';
import { MAX_ROW_COUNT } from '../../../../domain/import/csvTable';
import {
  MAX_IMPORT_MEGABYTES,
  type Encoding,
  type FileError,
} from '../../../../domain/import/importFile';
import { MAX_SUBJECT_COUNT, type PreviewError } from '../../../../domain/import/importPreview';
import { useLocale } from '../../../../i18n/LocaleContext';
import type { StackScreenProps } from '../../../../navigation/types';

interface ErrorNoticeProps {
  error: Exclude<FileError['error'] | PreviewError['error'], 'ambiguousFormat'>;
  encoding: Encoding;
  lineNumber?: number;
}

export function ErrorNotice({ error, encoding, lineNumber }: ErrorNoticeProps) {
  const { t } = useLocale();
  const navigation = useNavigation<StackScreenProps<'Import'>['navigation']>();
  const message = t(`csvImport.errors.${error}`, {
    encoding,
    lineNumber,
    megabytes: MAX_IMPORT_MEGABYTES,
    rowCount: MAX_ROW_COUNT,
    subjectCount: MAX_SUBJECT_COUNT,
  });
  const restoreAction = {
    label: t('data.restore.title'),
    onPress: () => navigation.replace('Restore'),
  };

  return (
    <Notice
      tone="danger"
      message={message}
      action={error === 'backup' ? restoreAction : undefined}
    />
  );
}
