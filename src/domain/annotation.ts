import { z } from 'zod';
import { idSchema, textSchema } from './fieldSchemas';
import { COUNT_LIMITS } from './limits';

export const ANNOTATION_KINDS = [
  'arrow',
  'circle',
  'highlight',
  'text',
  'number',
  'mask',
] as const;

const annotationSchema = z.object({
  id: idSchema,
  kind: z.enum(ANNOTATION_KINDS),
  /**
   * `[x1, y1, x2, y2]` as fractions of the EXIF-upright photo: an arrow's tail
   * and tip, or opposite corners. A text or a number has only its center.
   */
  points: z.array(z.number().min(0).max(1)).min(2).max(4),
  color: z.string().regex(/^#[0-9A-F]{6}$/),
  /** A text's content, or a numbered point's note. */
  text: textSchema,
  number: z.int().positive().nullable(),
  /** Multiplies the default size of a text or a number. */
  scale: z.number().positive(),
  /** Drawing order. Masks are drawn above everything regardless. */
  z: z.int(),
});

/** All annotations of one photo. `id` equals `photoId`. */
export const photoAnnotationsSchema = z.object({
  id: idSchema,
  photoId: idSchema,
  annotations: z.array(annotationSchema).max(COUNT_LIMITS.annotationLimit),
});

export type Annotation = z.infer<typeof annotationSchema>;
export type AnnotationKind = Annotation['kind'];

/** The canonical form that a photo's `annotationsHash` covers. */
export function serializeAnnotations(annotations: Annotation[]): string {
  return JSON.stringify(
    annotations.map(
      ({ id, kind, points, color, text, number, scale, z: order }) => [
        id,
        kind,
        points,
        color,
        text,
        number,
        scale,
        order,
      ],
    ),
  );
}
