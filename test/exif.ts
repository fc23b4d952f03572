export type ExifOrientation = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8;

export interface ExifOptions {
  orientation?: ExifOrientation;
  /** Adds a GPS directory whose map datum is `GPS_MARKER`. */
  hasGps?: boolean;
  /** JPEG bytes to embed, less than 64 KB. */
  thumbnail?: Uint8Array;
}

/** Text to search for when checking that location data was removed. */
export const GPS_MARKER = 'WGS-84 TEST LOCATION';

const ASCII = 2;
const SHORT = 3;
const LONG = 4;
const GPS_DIRECTORY_OFFSET = 48;
const THUMBNAIL_DIRECTORY_OFFSET = 72;
const GPS_MARKER_OFFSET = 104;
const THUMBNAIL_OFFSET = 128;

type Entry = [tag: number, type: number, count: number, value: number];

function writeDirectory(
  tiff: Buffer,
  offset: number,
  entries: Entry[],
  nextDirectoryOffset = 0,
): void {
  let position = tiff.writeUInt16LE(entries.length, offset);
  for (const [tag, type, count, value] of entries) {
    position = tiff.writeUInt16LE(tag, position);
    position = tiff.writeUInt16LE(type, position);
    position = tiff.writeUInt32LE(count, position);
    position = tiff.writeUInt32LE(value, position);
  }
  tiff.writeUInt32LE(nextDirectoryOffset, position);
}

/** Returns `jpeg` with an APP1 segment after its start marker. */
export function insertExif(jpeg: Uint8Array, options: ExifOptions): Uint8Array {
  const { orientation = 1, hasGps, thumbnail } = options;
  const tiff = Buffer.alloc(THUMBNAIL_OFFSET + (thumbnail?.length ?? 0));
  tiff.write('II*\0\x08\0\0\0', 'latin1');
  const entries: Entry[] = [[0x0112, SHORT, 1, orientation]];
  if (hasGps) {
    entries.push([0x8825, LONG, 1, GPS_DIRECTORY_OFFSET]);
    writeDirectory(tiff, GPS_DIRECTORY_OFFSET, [
      [0x0012, ASCII, GPS_MARKER.length + 1, GPS_MARKER_OFFSET],
    ]);
    tiff.write(GPS_MARKER, GPS_MARKER_OFFSET, 'latin1');
  }
  if (thumbnail) {
    writeDirectory(tiff, THUMBNAIL_DIRECTORY_OFFSET, [
      [0x0201, LONG, 1, THUMBNAIL_OFFSET],
      [0x0202, LONG, 1, thumbnail.length],
    ]);
    tiff.set(thumbnail, THUMBNAIL_OFFSET);
  }
  writeDirectory(tiff, 8, entries, thumbnail ? THUMBNAIL_DIRECTORY_OFFSET : 0);

  const header = Buffer.from('\xff\xe1\0\0Exif\0\0', 'latin1');
  header.writeUInt16BE(header.length - 2 + tiff.length, 2);
  return new Uint8Array(
    Buffer.concat([jpeg.subarray(0, 2), header, tiff, jpeg.subarray(2)]),
  );
}
