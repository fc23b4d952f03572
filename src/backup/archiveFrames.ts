import { hasErrorCode } from '../domain/errors';
import type { FileServices } from '../encryption/chunkFormat';
import { openEncryptedReader } from '../encryption/encryptedReader';
import { createEncryptedWriter } from '../encryption/encryptedWriter';
import { concatenateBytes } from '../encryption/primitives';
import {
  ARCHIVE_HEADER_LENGTH,
  createUnreadableError,
  type Archive,
} from './archiveHeader';

/** A frame's type byte is its index here, plus one. */
const FRAME_TYPES = [
  'manifest',
  'row',
  'fileStart',
  'fileData',
  'fileEnd',
  'fileAbort',
] as const;
const FRAME_HEADER_LENGTH = 5;
const MAX_FRAME_LENGTH = 4 * 1024 * 1024;

export type FrameType = (typeof FRAME_TYPES)[number];

export interface Frame {
  type: FrameType;
  /** Consecutive slices of the body, which may span encrypted chunks. */
  parts: Uint8Array[];
}

export interface FrameWriter {
  writeFrame(type: FrameType, body?: Uint8Array): Promise<void>;
  writeJsonFrame(type: FrameType, value: object): Promise<void>;
  finish(): Promise<void>;
}

export interface FrameReader {
  /** Null only after the final chunk has been authenticated. */
  readFrame(): Promise<Frame | null>;
  /** From 0 to 1. */
  getProgress(): number;
}

export async function createFrameWriter(
  services: FileServices,
  archive: Archive,
): Promise<FrameWriter> {
  const writer = await createEncryptedWriter(
    services,
    archive.stream,
    archive.header,
  );

  async function writeFrame(
    type: FrameType,
    body: Uint8Array = new Uint8Array(0),
  ): Promise<void> {
    const frameHeader = new Uint8Array(FRAME_HEADER_LENGTH);
    frameHeader[0] = FRAME_TYPES.indexOf(type) + 1;
    new DataView(frameHeader.buffer).setUint32(1, body.length);
    await writer.write(frameHeader);
    await writer.write(body);
  }

  return {
    writeFrame,
    writeJsonFrame: (type, value) =>
      writeFrame(type, services.codec.toBytes(JSON.stringify(value), 'utf8')),
    finish: writer.finish,
  };
}

function rethrowAsUnreadable(error: Error): never {
  throw hasErrorCode(error, 'dataUnreadable')
    ? createUnreadableError(`is damaged: ${error.message}`)
    : error;
}

export async function openFrameReader(
  services: FileServices,
  archive: Archive,
): Promise<FrameReader> {
  const reader = await openEncryptedReader(
    services,
    archive.stream,
    ARCHIVE_HEADER_LENGTH,
  ).catch(rethrowAsUnreadable);
  let nextChunkIndex = 0;
  let unreadBytes: Uint8Array = new Uint8Array(0);

  /** False at the end of the stream. */
  async function fillBuffer(): Promise<boolean> {
    while (unreadBytes.length === 0 && nextChunkIndex < reader.chunkCount) {
      unreadBytes = await reader
        .readChunk(nextChunkIndex)
        .catch(rethrowAsUnreadable);
      nextChunkIndex += 1;
    }
    return unreadBytes.length > 0;
  }

  async function readParts(length: number): Promise<Uint8Array[]> {
    const parts: Uint8Array[] = [];
    for (let remainingLength = length; remainingLength > 0;) {
      if (!(await fillBuffer())) {
        throw createUnreadableError('ends inside a frame');
      }
      const part = unreadBytes.subarray(0, remainingLength);
      unreadBytes = unreadBytes.subarray(part.length);
      remainingLength -= part.length;
      parts.push(part);
    }
    return parts;
  }

  return {
    async readFrame() {
      if (!(await fillBuffer())) {
        return null;
      }
      const frameHeader = concatenateBytes(
        await readParts(FRAME_HEADER_LENGTH),
      );
      const type = FRAME_TYPES[frameHeader[0] - 1];
      const length = new DataView(frameHeader.buffer).getUint32(1);
      if (type === undefined || length > MAX_FRAME_LENGTH) {
        throw createUnreadableError(
          `has a frame with type=${frameHeader[0]} and length=${length}`,
        );
      }
      return { type, parts: await readParts(length) };
    },
    getProgress: () => nextChunkIndex / reader.chunkCount,
  };
}
