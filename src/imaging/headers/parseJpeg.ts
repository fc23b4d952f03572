import { ByteReader, readAscii } from './ByteReader';
import type { ImageStructure } from './imageStructure';

const MARKER_PREFIX = 0xff;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const APP1 = 0xe1;
/** Baseline, extended and progressive. */
const START_OF_FRAME_MARKERS = [0xc0, 0xc1, 0xc2, 0xc9, 0xca];
const EXIF_SIGNATURE = 'Exif\0';
const EXIF_HEADER_LENGTH = 6;
const EXIF_ENTRY_LENGTH = 12;
const ORIENTATION_TAG = 0x0112;

/** Like a decoder, this treats damaged EXIF data as "no rotation". */
function readOrientation(tiff: Uint8Array): number {
  const reader = new ByteReader(
    tiff,
    readAscii(tiff, 0, 2) === 'II' ? 'littleEndian' : 'bigEndian',
  );
  try {
    const directoryOffset = reader.readUint32(4);
    const entryCount = reader.readUint16(directoryOffset);
    for (let index = 0; index < entryCount; index += 1) {
      const offset = directoryOffset + 2 + index * EXIF_ENTRY_LENGTH;
      if (reader.readUint16(offset) === ORIENTATION_TAG) {
        return reader.readUint16(offset + 8);
      }
    }
    return 1;
  } catch {
    return 1;
  }
}

/** Searches backwards, because only a trailer can follow the marker. */
function hasEndMarker(bytes: Uint8Array, scanOffset: number): boolean {
  let offset = bytes.lastIndexOf(END_OF_IMAGE);
  while (offset > scanOffset && bytes[offset - 1] !== MARKER_PREFIX) {
    offset = bytes.lastIndexOf(END_OF_IMAGE, offset - 1);
  }
  return offset > scanOffset;
}

/** The size is upright: EXIF orientations 5 to 8 swap the stored sides. */
export function parseJpeg(bytes: Uint8Array): ImageStructure {
  const reader = new ByteReader(bytes, 'bigEndian');
  let width = 0;
  let height = 0;
  let orientation: number | undefined;
  let offset = 2;
  for (;;) {
    // Decoders skip stray bytes and padding between segments.
    offset = bytes.indexOf(MARKER_PREFIX, offset);
    const marker = offset === -1 ? END_OF_IMAGE : reader.readUint8(offset + 1);
    if (marker === START_OF_SCAN || marker === END_OF_IMAGE) {
      const isTransposed = [5, 6, 7, 8].includes(orientation ?? 1);
      return {
        width: isTransposed ? height : width,
        height: isTransposed ? width : height,
        isComplete: marker === START_OF_SCAN && hasEndMarker(bytes, offset),
      };
    }
    if (marker === MARKER_PREFIX || marker === 0) {
      offset += 1;
      continue;
    }
    const dataOffset = offset + 4;
    const endOffset = offset + 2 + reader.readUint16(offset + 2);
    if (START_OF_FRAME_MARKERS.includes(marker) && width === 0) {
      height = reader.readUint16(dataOffset + 1);
      width = reader.readUint16(dataOffset + 3);
    } else if (
      marker === APP1 &&
      readAscii(bytes, dataOffset, EXIF_SIGNATURE.length) === EXIF_SIGNATURE
    ) {
      orientation ??= readOrientation(
        bytes.subarray(dataOffset + EXIF_HEADER_LENGTH, endOffset),
      );
    }
    offset = endOffset;
  }
}
