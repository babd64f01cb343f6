import type { DocumentType } from '@/domain/document/documentTypes';
import type { Collections, DocumentFields } from '@/domain/document/schema';
import type { Photo } from '@/domain/photos/schema';
import type { SampleImageName } from './sampleImages';

interface SamplePhoto<ImageName> extends Partial<
  Pick<Photo, 'roomId' | 'defectId' | 'caption' | 'annotations'>
> {
  /** Identifies the image, and is also the photo's id. */
  imageName: ImageName;
}

/** What an engineer enters for one document. */
export interface SampleJob<ImageName extends string = SampleImageName> {
  type: DocumentType;
  photos: SamplePhoto<ImageName>[];
  /** `meterId` and `instrumentId` name equipment of the sample company. */
  content: Partial<DocumentFields & Omit<Collections, 'photos' | 'signatures' | 'equipment'>>;
}
