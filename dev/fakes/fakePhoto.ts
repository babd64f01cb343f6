import type { Photo } from '@/domain/photos/schema';

/** Returns a photo whose files are named after `id` and do not exist. */
export function buildFakePhoto(id: string): Photo {
  return {
    id,
    roomId: null,
    defectId: null,
    filePath: `photos/${id}.jpg`,
    printImagePath: `photos/${id}-print.jpg`,
    thumbnailPath: `photos/${id}-thumbnail.jpg`,
    widthPx: 2000,
    heightPx: 1500,
    caption: '',
    annotations: [],
    takenAt: '2027-01-08T09:00:00.000Z',
  };
}
