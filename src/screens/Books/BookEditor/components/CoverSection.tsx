import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import { useFormContext, useWatch } from 'react-hook-form';
import { Button } from '../../../../components/atoms/Button';
import { Card } from '../../../../components/atoms/Card';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Notice } from '../../../../components/molecules/Notice';
import { BookCover } from '../../../../components/organisms/BookCover';
import type { BookFormInput } from '../../../../domain/books/bookForm';
import { useLocale } from '../../../../i18n/LocaleContext';
import type { CoverEditor } from '../hooks/useCoverEditor';

export function CoverSection({ editor }: { editor: CoverEditor }) {
  const { t } = useLocale();
  const { control } = useFormContext<BookFormInput>();
  const [title, subject, coverFileName] = useWatch({
    control,
    name: ['title', 'subject', 'coverFileName'],
  });
  const { pickedUri, pickError, pickCover, removeCover } = editor;

  return (
    <Card>
      <Row gap="md">
        <BookCover
          book={{ title, subjectId: subject.id, coverFileName }}
          pickedUri={pickedUri}
          width={78}
        />
        <Stack fill gap="sm">
          <Button
            variant="secondary"
            icon={Camera}
            label={t('books.cover.camera')}
            onPress={() => pickCover('camera')}
          />
          <Button
            variant="secondary"
            icon={ImageIcon}
            label={t('books.cover.library')}
            onPress={() => pickCover('library')}
          />
          {coverFileName !== null && (
            <Button variant="link" label={t('books.cover.remove')} onPress={removeCover} />
          )}
        </Stack>
      </Row>
      {pickError && (
        <Notice
          scrollsIntoView
          message={t(`books.cover.errors.${pickError}`)}
          action={
            pickError === 'cameraDenied'
              ? { label: t('books.cover.openLibrary'), onPress: () => pickCover('library') }
              : undefined
          }
        />
      )}
    </Card>
  );
}
