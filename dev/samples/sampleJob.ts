import type { DocumentType } from '@/domain/document/documentTypes';
import type { Collections, DocumentFields } from '@/domain/document/schema';
import type { Photo } from '@/domain/photos/schema';
import type { PictureName } from './sampleImages';

export interface SamplePhoto<Picture> extends Partial<
  Pick<Photo, 'roomId' | 'defectId' | 'caption' | 'annotations'>
> {
  /** Identifies the image, and is also the photo's id. */
  picture: Picture;
}

/** What an engineer enters for one document. */
export interface SampleJob<Picture extends string = PictureName> {
  type: DocumentType;
  photos: SamplePhoto<Picture>[];
  /** `meterId` and `instrumentId` name equipment of the sample company. */
  content: Partial<DocumentFields & Omit<Collections, 'photos' | 'signatures' | 'equipment'>>;
}
