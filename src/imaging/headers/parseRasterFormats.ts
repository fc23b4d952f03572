import { ByteReader, readAscii } from './ByteReader';
import type { ImageStructure } from './imageStructure';

/** Length, type and checksum. */
const PNG_CHUNK_OVERHEAD = 12;
const GIF_EXTENSION = 0x21;
const GIF_FRAME = 0x2c;

export function parsePng(bytes: Uint8Array): ImageStructure {
  const reader = new ByteReader(bytes, 'bigEndian');
  let offset = 8;
  while (readAscii(bytes, offset + 4, 4) !== 'IEND') {
    offset += PNG_CHUNK_OVERHEAD + reader.readUint32(offset);
  }
  return {
    width: reader.readUint32(16),
    height: reader.readUint32(20),
    isComplete: offset + PNG_CHUNK_OVERHEAD <= bytes.length,
  };
}

export function parseWebp(bytes: Uint8Array): ImageStructure {
  const reader = new ByteReader(bytes, 'littleEndian');
  const isComplete = reader.readUint32(4) + 8 <= bytes.length;
  switch (readAscii(bytes, 12, 4)) {
    case 'VP8X':
      return {
        width: (reader.readUint32(24) % 2 ** 24) + 1,
        height: (reader.readUint32(27) % 2 ** 24) + 1,
        isComplete,
      };
    case 'VP8L': {
      const packedSize = reader.readUint32(21);
      return {
        width: (packedSize % 2 ** 14) + 1,
        height: (Math.floor(packedSize / 2 ** 14) % 2 ** 14) + 1,
        isComplete,
      };
    }
    default:
      return {
        width: reader.readUint16(26) % 2 ** 14,
        height: reader.readUint16(28) % 2 ** 14,
        isComplete,
      };
  }
}

function getGifPaletteLength(flags: number): number {
  return flags >= 0x80 ? 3 * 2 ** ((flags % 8) + 1) : 0;
}

/** Returns the offset after the empty block that ends the sequence. */
function skipGifBlocks(reader: ByteReader, startOffset: number): number {
  let offset = startOffset;
  while (reader.readUint8(offset) > 0) {
    offset += reader.readUint8(offset) + 1;
  }
  return offset + 1;
}

/** Only the first frame is shown. A decoder enlarges the image to fit it. */
export function parseGif(bytes: Uint8Array): ImageStructure {
  const reader = new ByteReader(bytes, 'littleEndian');
  let offset = 13 + getGifPaletteLength(reader.readUint8(10));
  while (reader.readUint8(offset) === GIF_EXTENSION) {
    offset = skipGifBlocks(reader, offset + 2);
  }
  const frameRight =
    reader.readUint16(offset + 1) + reader.readUint16(offset + 5);
  const frameBottom =
    reader.readUint16(offset + 3) + reader.readUint16(offset + 7);
  const pixelsOffset =
    offset + 11 + getGifPaletteLength(reader.readUint8(offset + 9));
  return {
    width: Math.max(reader.readUint16(6), frameRight),
    height: Math.max(reader.readUint16(8), frameBottom),
    isComplete:
      reader.readUint8(offset) === GIF_FRAME &&
      skipGifBlocks(reader, pixelsOffset) <= bytes.length,
  };
}

export function parseBmp(bytes: Uint8Array): ImageStructure {
  const reader = new ByteReader(bytes, 'littleEndian');
  return {
    width: reader.readInt32(18),
    // A negative height means that the top row comes first.
    height: Math.abs(reader.readInt32(22)),
    isComplete: reader.readUint32(2) <= bytes.length,
  };
}
