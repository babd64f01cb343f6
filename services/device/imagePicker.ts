export interface PickedImage {
  uri: string;
  /** The EXIF capture time as a UTC instant, or null when the image has none. */
  takenAt: string | null;
}

export type ImagePickResult =
  { status: 'picked'; images: PickedImage[] } | { status: 'cancelled' } | { status: 'denied' };

export interface ImagePicker {
  takePhoto(): Promise<ImagePickResult>;
  /** `selectionLimit` must be at least 1. */
  pickImages(selectionLimit: number): Promise<ImagePickResult>;
  /** Returns the images of a pick during which Android killed the app. Best effort. */
  getPendingImages(): Promise<PickedImage[]>;
}
