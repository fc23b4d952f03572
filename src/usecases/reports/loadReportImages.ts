import type { Annotation } from '../../domain/annotation';
import type { BusinessProfile } from '../../domain/businessProfile';
import { hasErrorCode, type ErrorCode } from '../../domain/errors';
import type { Photo } from '../../domain/photo';
import { getRotatedSize, getWorkingSize } from '../../domain/photoGeometry';
import { throwIfCancelled } from '../../domain/progress';
import type { ReportOptions } from '../../domain/report';
import { openEncryptedReader } from '../../encryption/encryptedReader';
import {
  REPORT_FORMATS,
  type RenditionFormat,
} from '../../imaging/RenditionCache';
import type {
  LegendEntry,
  PhotoImageContent,
  ReportImage,
} from '../../reports/reportContent';
import { readAnnotations } from '../../repositories/annotations';
import { getMediaPath } from '../../storage/MediaStore';
import type { AppContext } from '../appContext';

/** The phone's renderer holds the whole HTML in memory. */
export const MAX_JPEG_BYTE_COUNT = 11_000_000;
/** With fonts and text, this many Standard photos stay under 10 MB. */
const EMAIL_BUDGET = { photoCount: 40, byteCount: 9_200_000 };
/** Reduced sizes are multiples of this, so that later renders find them cached. */
const LONG_EDGE_STEP = 100;

const UNREADABLE_CODES: ErrorCode[] = [
  'annotationsUnreadable',
  'dataUnreadable',
  'imageCorrupt',
];

/** Null for damaged data. Other failures, such as a full disk, still reject. */
async function findReadable<Value>(
  read: () => Promise<Value>,
): Promise<Value | null> {
  try {
    return await read();
  } catch (error) {
    if (UNREADABLE_CODES.some(code => hasErrorCode(error, code))) {
      return null;
    }
    throw error;
  }
}

function getLegend(annotations: Annotation[]): LegendEntry[] {
  return annotations
    .flatMap(({ number, color, text }) =>
      number !== null && text.trim() !== ''
        ? [{ number, color, note: text }]
        : [],
    )
    .sort((first, second) => first.number - second.number);
}

function getByteBudget(
  photoCount: number,
  photoQuality: ReportOptions['photoQuality'],
): number {
  return photoQuality === 'standard' && photoCount <= EMAIL_BUDGET.photoCount
    ? EMAIL_BUDGET.byteCount
    : MAX_JPEG_BYTE_COUNT;
}

/** A JPEG's size is roughly proportional to its pixel count. */
function reduceFormat(
  { longEdge, quality }: RenditionFormat,
  byteRatio: number,
): RenditionFormat {
  const stepCount = Math.floor(
    (longEdge * Math.sqrt(byteRatio)) / LONG_EDGE_STEP,
  );
  return { longEdge: Math.max(1, stepCount) * LONG_EDGE_STEP, quality };
}

export function loadLogo(
  { services, mediaStore }: AppContext,
  { fileId, width, height }: NonNullable<BusinessProfile['logo']>,
): Promise<ReportImage | null> {
  return findReadable(async () => {
    const bytes = await mediaStore.readFile(fileId);
    return {
      width,
      height,
      jpegBase64: services.codec.toText(bytes, 'base64'),
    };
  });
}

export interface PhotoImageRequest {
  /** A photo that prints twice is listed twice. */
  photos: Photo[];
  photoQuality: ReportOptions['photoQuality'];
  /** JPEG data that the report embeds besides `photos`. */
  reservedByteCount: number;
  /** Called before each photo, from 0 to 1. It may throw to cancel. */
  onProgress(progress: number): void;
}

/** By photo id, without unreadable photos, scaled down until they fit the budget. */
export async function loadPhotoImages(
  context: AppContext,
  request: PhotoImageRequest,
  format: RenditionFormat = REPORT_FORMATS[request.photoQuality],
): Promise<Map<string, PhotoImageContent>> {
  const { services, database, renditions } = context;
  const { photos, photoQuality, reservedByteCount, onProgress } = request;
  const budget = getByteBudget(photos.length, photoQuality) - reservedByteCount;
  const images = new Map<string, PhotoImageContent>();
  let byteCount = 0;
  for (const [index, photo] of photos.entries()) {
    onProgress(index / photos.length);
    const image = await findReadable(async () => ({
      // Read even when the rendition is cached: it proves the masks are known.
      legend: getLegend(
        await readAnnotations(services, database.reader, photo),
      ),
      bytes: await renditions.getFlattenedImage(photo, format),
    }));
    if (image === null) {
      continue;
    }
    byteCount += image.bytes.length;
    if (byteCount > budget) {
      const projectedByteCount = (byteCount * photos.length) / (index + 1);
      images.clear();
      return loadPhotoImages(
        context,
        request,
        reduceFormat(format, budget / projectedByteCount),
      );
    }
    images.set(photo.id, {
      ...getRotatedSize(getWorkingSize(photo), photo.rotation),
      jpegBase64: services.codec.toText(image.bytes, 'base64'),
      legend: image.legend,
    });
  }
  return images;
}

/** Authenticates every chunk of each original, holding one chunk at a time. */
export async function findDamagedPhotoIds(
  { services, mediaStore }: AppContext,
  photos: Photo[],
  signal?: AbortSignal,
): Promise<string[]> {
  const damagedIds: string[] = [];
  for (const { id, fileId } of photos) {
    throwIfCancelled(signal);
    const isIntact = await findReadable(async () => {
      const file = mediaStore.locateFile(getMediaPath(fileId));
      const reader = await openEncryptedReader(services, file);
      for (let index = 0; index < reader.chunkCount; index += 1) {
        await reader.readChunk(index);
      }
      return true;
    });
    if (!isIntact) {
      damagedIds.push(id);
    }
  }
  return damagedIds;
}
