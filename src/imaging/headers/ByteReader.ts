type ByteOrder = 'bigEndian' | 'littleEndian';

/** Reading a number outside `bytes` throws a RangeError. */
export class ByteReader {
  readonly bytes: Uint8Array;
  private readonly view: DataView;
  private readonly isLittleEndian: boolean;

  constructor(bytes: Uint8Array, byteOrder: ByteOrder) {
    this.bytes = bytes;
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    this.isLittleEndian = byteOrder === 'littleEndian';
  }

  readUint8(offset: number): number {
    return this.view.getUint8(offset);
  }

  readUint16(offset: number): number {
    return this.view.getUint16(offset, this.isLittleEndian);
  }

  readUint32(offset: number): number {
    return this.view.getUint32(offset, this.isLittleEndian);
  }

  readInt32(offset: number): number {
    return this.view.getInt32(offset, this.isLittleEndian);
  }
}

/** For signatures and tags. The text is shorter when `bytes` ends first. */
export function readAscii(
  bytes: Uint8Array,
  offset: number,
  length: number,
): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}
