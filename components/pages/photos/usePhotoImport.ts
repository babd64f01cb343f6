import { useEffect, useRef, useState } from 'react';
import { showToast } from '@/components/common/showToast';
import { useServices } from '@/components/hooks/useServices';
import { useDocument } from '@/components/pages/editor/useDocument';
import { LIMITS } from '@/constants/limits';
import { formatCount } from '@/domain/format/text';
import type { PickedImage } from '@/services/device/imagePicker';
import { describeError } from '@/services/errors';
import type { PickOptions } from '@/services/media/mediaService';

export type PhotoImportState =
  | { status: 'idle' }
  | { status: 'importing'; index: number; imageCount: number }
  | { status: 'failed'; title: string; message: string; retryImport(): void; resetState(): void };

interface PhotoImport {
  state: PhotoImportState;
  isDocumentFull: boolean;
  pickOptions: PickOptions;
  importImages(images: PickedImage[]): Promise<void>;
}

/** Imports photos into the document that is open now, linked to `roomId` and `defectId`. */
export function usePhotoImport(roomId: string | null, defectId: string | null): PhotoImport {
  const { media } = useServices();
  const documentId = useDocument(({ id }) => id);
  const selectionLimit = useDocument(({ photos }) => LIMITS.photoCount - photos.length);
  const [state, setState] = useState<PhotoImportState>({ status: 'idle' });
  const isMountedRef = useRef(false);
  const target = { documentId, roomId, defectId };
  const resetState = (): void => setState({ status: 'idle' });

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function importImages(images: PickedImage[]): Promise<void> {
    const failures = await media.importPhotos(target, images, (index) =>
      setState({ status: 'importing', index, imageCount: images.length }),
    );
    if (failures.length === 0) {
      resetState();
      showToast({ message: `${formatCount(images.length, 'photo')} added`, tone: 'success' });
      return;
    }

    const title =
      images.length === 1
        ? 'Photo not added'
        : `${failures.length} of ${images.length} photos not added`;
    const message = [...new Set(failures.map(({ error }) => describeError(error)))].join('\n');
    const retryImport = (): void => void importImages(failures.map(({ image }) => image));
    // The user can leave the screen while the system is still handing over a large selection.
    if (isMountedRef.current) {
      setState({ status: 'failed', title, message, retryImport, resetState });
    } else {
      showToast({
        message: `${title}. ${message}`,
        tone: 'error',
        action: { label: 'Retry', onPress: retryImport },
      });
    }
  }

  return {
    state,
    isDocumentFull: selectionLimit <= 0,
    pickOptions: { target, selectionLimit },
    importImages,
  };
}
