import type { Size } from '../../domain/photoGeometry';

export interface ImageStructure extends Size {
  /** Skia draws a truncated file without an error, so this is checked here. */
  isComplete: boolean;
}
