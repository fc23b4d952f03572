import { z } from 'zod';
import {
  hashSchema,
  idSchema,
  positionSchema,
  textSchema,
  timestampSchema,
} from './fieldSchemas';

/** Everything that determines a photo's flattened pixels. */
export const photoImageSchema = z.object({
  id: idSchema,
  fileId: idSchema,
  /** After EXIF orientation and before `rotation`. */
  width: z.int().positive(),
  height: z.int().positive(),
  /** Clockwise degrees. */
  rotation: z.literal([0, 90, 180, 270]),
  /** Identifies the annotations without loading them. */
  annotationsHash: hashSchema,
});

export const photoSchema = photoImageSchema.extend({
  recordId: idSchema,
  source: z.enum(['camera', 'import']),
  position: positionSchema,
  caption: textSchema,
  /** In a follow-up: the previous record's photo of the same subject. */
  pairedPhotoId: idSchema.nullable(),
  createdAt: timestampSchema,
});

export type PhotoImage = z.infer<typeof photoImageSchema>;
export type Photo = z.infer<typeof photoSchema>;
export type Rotation = Photo['rotation'];

export function getPhotoImage(photo: PhotoImage): PhotoImage {
  const { id, fileId, width, height, rotation, annotationsHash } = photo;
  return { id, fileId, width, height, rotation, annotationsHash };
}
