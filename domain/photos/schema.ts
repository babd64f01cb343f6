import { z } from 'zod';
import { filePathSchema, idSchema, instantSchema, pointSchema } from '@/domain/primitives';

/** `start` and `end` are the ends of the drag, as fractions of the photo's width and height. */
const annotationSchema = z.object({
  shape: z.enum(['arrow', 'circle']),
  start: pointSchema,
  end: pointSchema,
});
export type Annotation = z.infer<typeof annotationSchema>;

export const photoSchema = z.object({
  id: idSchema,
  roomId: idSchema.nullable(),
  defectId: idSchema.nullable(),
  filePath: filePathSchema,
  printImagePath: filePathSchema,
  thumbnailPath: filePathSchema,
  widthPx: z.int(),
  heightPx: z.int(),
  caption: z.string(),
  annotations: z.array(annotationSchema),
  takenAt: instantSchema,
});
export type Photo = z.infer<typeof photoSchema>;
