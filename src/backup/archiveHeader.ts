import { normalizePassword } from '../domain/backup';
import { AppError } from '../domain/errors';
import type { EncryptedFile, FileServices } from '../encryption/chunkFormat';
import { concatenateBytes } from '../encryption/primitives';
import type { ScryptParameters } from '../services/cryptoProvider';

// The layout is specified in docs/backup-format.md.
const MAGIC = 'FINDMARK';
const FORMAT_VERSION = 1;
const VERSION_OFFSET = 8;
const SCRYPT_OFFSET = 12;
const SALT_OFFSET = 24;
const PASSWORD_CHECK_OFFSET = 56;
const CHECKSUM_OFFSET = 88;
export const ARCHIVE_HEADER_LENGTH = 120;

const SCRYPT_PARAMETERS: ScryptParameters = {
  cost: 2 ** 16,
  blockSize: 8,
  parallelization: 2,
};
const MAX_SCRYPT_MEMORY = 256 * 1024 * 1024;
const MAX_PARALLELIZATION = 16;

/** A header and the encrypted stream that follows it. */
export interface Archive {
  header: Uint8Array;
  stream: EncryptedFile;
}

export function createUnreadableError(reason: string): AppError {
  return new AppError('backupUnreadable', `Backup archive ${reason}`);
}

async function deriveKeys(
  { crypto, codec }: FileServices,
  password: string,
  salt: Uint8Array,
  parameters: ScryptParameters,
): Promise<{ key: Uint8Array; passwordCheck: Uint8Array }> {
  const passwordBytes = codec.toBytes(normalizePassword(password), 'utf8');
  const key = await crypto.derivePasswordKey(passwordBytes, salt, parameters);
  const info = codec.toBytes('findmark password check v1', 'utf8');
  return { key, passwordCheck: await crypto.deriveSubkey(key, salt, info) };
}

/** The checksum is the stream's file id, which authenticates the header. */
function toArchive(
  { codec }: FileServices,
  path: string,
  header: Uint8Array,
  key: Uint8Array,
): Archive {
  const fileId = codec.toText(header.subarray(CHECKSUM_OFFSET), 'hex');
  return { header, stream: { path, key, fileId } };
}

/** Derives the key of a new archive at `path`. It writes nothing. */
export async function prepareArchive(
  services: FileServices,
  path: string,
  password: string,
): Promise<Archive> {
  const { crypto, codec } = services;
  const salt = crypto.getRandomBytes(PASSWORD_CHECK_OFFSET - SALT_OFFSET);
  const { key, passwordCheck } = await deriveKeys(
    services,
    password,
    salt,
    SCRYPT_PARAMETERS,
  );

  const fields = new Uint8Array(CHECKSUM_OFFSET);
  const view = new DataView(fields.buffer);
  fields.set(codec.toBytes(MAGIC, 'utf8'));
  view.setUint32(VERSION_OFFSET, FORMAT_VERSION);
  view.setUint32(SCRYPT_OFFSET, SCRYPT_PARAMETERS.cost);
  view.setUint32(SCRYPT_OFFSET + 4, SCRYPT_PARAMETERS.blockSize);
  view.setUint32(SCRYPT_OFFSET + 8, SCRYPT_PARAMETERS.parallelization);
  fields.set(salt, SALT_OFFSET);
  fields.set(passwordCheck, PASSWORD_CHECK_OFFSET);
  const header = concatenateBytes([fields, await crypto.computeSha256(fields)]);
  return toArchive(services, path, header, key);
}

function readScryptParameters(header: Uint8Array): ScryptParameters {
  const view = new DataView(header.buffer, header.byteOffset);
  const cost = view.getUint32(SCRYPT_OFFSET);
  const blockSize = view.getUint32(SCRYPT_OFFSET + 4);
  const parallelization = view.getUint32(SCRYPT_OFFSET + 8);
  const isSupported =
    cost > 1 &&
    Number.isInteger(Math.log2(cost)) &&
    blockSize >= 1 &&
    parallelization >= 1 &&
    parallelization <= MAX_PARALLELIZATION &&
    128 * blockSize * Math.max(cost, parallelization) <= MAX_SCRYPT_MEMORY;
  if (!isSupported) {
    throw createUnreadableError(
      `has unsupported scrypt parameters N=${cost} r=${blockSize} p=${parallelization}`,
    );
  }
  return { cost, blockSize, parallelization };
}

/** Checks everything that needs no password. */
export async function readArchiveHeader(
  { crypto, codec, fileSystem }: FileServices,
  path: string,
): Promise<Uint8Array> {
  const fileSize = (await fileSystem.getFileSize(path)) ?? 0;
  if (fileSize < ARCHIVE_HEADER_LENGTH) {
    throw createUnreadableError(`is truncated at fileSize=${fileSize}`);
  }
  const header = await fileSystem.readBytes(path, 0, ARCHIVE_HEADER_LENGTH);
  const checksum = await crypto.computeSha256(
    header.subarray(0, CHECKSUM_OFFSET),
  );
  if (
    codec.toText(header.subarray(0, VERSION_OFFSET), 'utf8') !== MAGIC ||
    codec.toText(header.subarray(CHECKSUM_OFFSET), 'hex') !==
      codec.toText(checksum, 'hex')
  ) {
    throw createUnreadableError('has an invalid magic or checksum');
  }
  const version = new DataView(header.buffer, header.byteOffset).getUint32(
    VERSION_OFFSET,
  );
  if (version > FORMAT_VERSION) {
    throw new AppError(
      'backupNewerVersion',
      `Backup version=${version} exceeds FORMAT_VERSION=${FORMAT_VERSION}`,
    );
  }
  readScryptParameters(header);
  return header;
}

export async function unlockArchive(
  services: FileServices,
  path: string,
  password: string,
): Promise<Archive> {
  const { codec } = services;
  const header = await readArchiveHeader(services, path);
  const salt = header.subarray(SALT_OFFSET, PASSWORD_CHECK_OFFSET);
  const { key, passwordCheck } = await deriveKeys(
    services,
    password,
    salt,
    readScryptParameters(header),
  );
  const storedCheck = header.subarray(PASSWORD_CHECK_OFFSET, CHECKSUM_OFFSET);
  if (codec.toText(passwordCheck, 'hex') !== codec.toText(storedCheck, 'hex')) {
    throw new AppError('passwordIncorrect', 'Password check value differs');
  }
  return toArchive(services, path, header, key);
}
