import { useState } from 'react';
import { useServices } from '../../../../context/ServicesContext';
import { useToast } from '../../../../context/ToastContext';
import { createCoverFileName } from '../../../../domain/books/book';
import { useLocale } from '../../../../i18n/LocaleContext';
import type { PhotoSource } from '../../../../services/PhotoPicker';
import { logWarning } from '../../../../services/logger';

type PickError = `${PhotoSource}Denied` | 'pickFailed';

/** Holds a picked photo in memory until `writeCover`, so that an abandoned edit leaves no file. */
export function useCoverEditor(onFileNameChange: (fileName: string | null) => void) {
  const { t } = useLocale();
  const showToast = useToast();
  const { photoPicker, coverStorage } = useServices();
  const [pickedCover, setPickedCover] = useState<{ fileName: string; base64: string }>();
  const [pickError, setPickError] = useState<PickError>();

  async function pickCover(source: PhotoSource) {
    setPickError(undefined);
    try {
      const result = await photoPicker.pickPhoto(source);
      if (result.status === 'picked') {
        const fileName = createCoverFileName();
        setPickedCover({ fileName, base64: result.base64 });
        onFileNameChange(fileName);
      } else if (result.status === 'denied') {
        setPickError(`${source}Denied`);
      }
    } catch (error) {
      logWarning(`pickPhoto failed for source ${source}`, error);
      setPickError('pickFailed');
    }
  }

  function removeCover() {
    setPickError(undefined);
    setPickedCover(undefined);
    onFileNameChange(null);
  }

  /** Stores the picked photo, if there is one. Resolves to false if the write fails. */
  async function writeCover(): Promise<boolean> {
    try {
      if (pickedCover) {
        await coverStorage.writeCover(pickedCover.fileName, pickedCover.base64);
      }
      return true;
    } catch (error) {
      logWarning('writeCover failed', error);
      showToast({ message: t('books.cover.writeFailed'), isFailure: true });
      return false;
    }
  }

  const pickedUri = pickedCover && `data:image/jpeg;base64,${pickedCover.base64}`;
  return { pickedUri, pickError, pickCover, removeCover, writeCover };
}

export type CoverEditor = ReturnType<typeof useCoverEditor>;
