export type TextEncoding = 'utf8' | 'base64' | 'hex';

/** Native conversions: Hermes has no TextDecoder and no JIT for byte loops. */
export interface ByteCodec {
  toBytes(text: string, encoding: TextEncoding): Uint8Array;
  toText(bytes: Uint8Array, encoding: TextEncoding): string;
}
