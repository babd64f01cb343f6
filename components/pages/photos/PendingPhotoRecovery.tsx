import { useEffect } from 'react';
import { showToast } from '@/components/common/showToast';
import { useServices } from '@/components/hooks/useServices';
import { formatCount } from '@/domain/format/text';
import { describeError } from '@/services/errors';
import type { MediaService } from '@/services/media/mediaService';

async function recoverPhotos(media: MediaService): Promise<void> {
  try {
    const photoCount = await media.recoverPendingPhotos();
    if (photoCount > 0) {
      showToast({
        message: `${formatCount(photoCount, 'photo')} added to your draft`,
        tone: 'success',
      });
    }
  } catch (error) {
    showToast({
      message: `Your last photo wasn’t added. ${describeError(error)}`,
      tone: 'error',
      action: { label: 'Retry', onPress: () => recoverPhotos(media) },
    });
  }
}

/** Finishes, at launch, a pick during which Android killed the app. */
export function PendingPhotoRecovery(): null {
  const { media } = useServices();
  useEffect(() => void recoverPhotos(media), [media]);
  return null;
}
