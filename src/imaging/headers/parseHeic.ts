import type { Size } from '../../domain/photoGeometry';
import { ByteReader, readAscii } from './ByteReader';

const BOX_HEADER_LENGTH = 8;
/** The version and flags that start `meta` and `ispe`. */
const VERSION_LENGTH = 4;

function findBoxContents(bytes: Uint8Array, type: string): Uint8Array[] {
  const reader = new ByteReader(bytes, 'bigEndian');
  const contents: Uint8Array[] = [];
  let offset = 0;
  while (offset + BOX_HEADER_LENGTH <= bytes.length) {
    const length = reader.readUint32(offset);
    // Lengths 0 and 1 mark the media data, which follows the metadata.
    if (length < BOX_HEADER_LENGTH) {
      break;
    }
    if (readAscii(bytes, offset + 4, 4) === type) {
      contents.push(
        bytes.subarray(offset + BOX_HEADER_LENGTH, offset + length),
      );
    }
    offset += length;
  }
  return contents;
}

/** The stored size of the largest image in the file, or 0 x 0 without one. */
export function readHeicSize(bytes: Uint8Array): Size {
  return findBoxContents(bytes, 'meta')
    .flatMap(meta => findBoxContents(meta.subarray(VERSION_LENGTH), 'iprp'))
    .flatMap(properties => findBoxContents(properties, 'ipco'))
    .flatMap(container => findBoxContents(container, 'ispe'))
    .map(extents => new ByteReader(extents, 'bigEndian'))
    .map(reader => ({
      width: reader.readUint32(VERSION_LENGTH),
      height: reader.readUint32(VERSION_LENGTH + 4),
    }))
    .reduce(
      (largest, size) =>
        size.width * size.height > largest.width * largest.height
          ? size
          : largest,
      { width: 0, height: 0 },
    );
}
