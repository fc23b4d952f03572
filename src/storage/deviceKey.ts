import { KEY_LENGTH } from '../encryption/primitives';
import type { Services } from '../services';

function getEntryName(generationId: string): string {
  return `findmark.key.${generationId}`;
}

/** Null when the keychain has no entry for `generationId`. */
export async function readDeviceKey(
  { keyStorage, codec }: Services,
  generationId: string,
): Promise<Uint8Array | null> {
  const secret = await keyStorage.readSecret(getEntryName(generationId));
  return secret === null ? null : codec.toBytes(secret, 'base64');
}

/** Reads the key back, so that nothing is encrypted under an unsaved key. */
export async function createDeviceKey(
  { keyStorage, codec, crypto }: Services,
  generationId: string,
): Promise<Uint8Array> {
  const entryName = getEntryName(generationId);
  const key = crypto.getRandomBytes(KEY_LENGTH);
  const secret = codec.toText(key, 'base64');
  await keyStorage.writeSecret(entryName, secret);
  if ((await keyStorage.readSecret(entryName)) !== secret) {
    throw new Error(`Keychain did not store entryName=${entryName}`);
  }
  return key;
}

export function deleteDeviceKey(
  { keyStorage }: Services,
  generationId: string,
): Promise<void> {
  return keyStorage.removeSecret(getEntryName(generationId));
}
