import { bufferToString, stringToBuffer } from 'react-native-quick-crypto';
import type { ByteCodec } from '../byteCodec';

export const nativeCodec: ByteCodec = {
  toBytes: (text, encoding) => new Uint8Array(stringToBuffer(text, encoding)),

  toText: ({ buffer, byteOffset, byteLength }, encoding) =>
    bufferToString(
      buffer as ArrayBuffer,
      encoding,
      byteOffset,
      byteOffset + byteLength,
    ),
};
