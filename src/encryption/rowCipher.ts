import {
  concatenateBytes,
  NONCE_LENGTH,
  type CryptoServices,
} from './primitives';

/** `tableName` and `id` are authenticated, so a payload fits only its row. */
export interface RowCipher {
  encryptPayload(tableName: string, id: string, value: object): Promise<string>;
  /** Rejects when `payload` does not authenticate. */
  decryptPayload(
    tableName: string,
    id: string,
    payload: string,
  ): Promise<object>;
}

export async function createRowCipher(
  { crypto, codec }: CryptoServices,
  deviceKey: Uint8Array,
): Promise<RowCipher> {
  const key = await crypto.deriveSubkey(
    deviceKey,
    new Uint8Array(32),
    codec.toBytes('findmark row key v1', 'utf8'),
  );
  const getAssociatedData = (tableName: string, id: string): Uint8Array =>
    codec.toBytes(`${tableName}/${id}`, 'utf8');

  return {
    async encryptPayload(tableName, id, value) {
      const nonce = crypto.getRandomBytes(NONCE_LENGTH);
      const ciphertext = await crypto.encrypt(
        { key, nonce, associatedData: getAssociatedData(tableName, id) },
        codec.toBytes(JSON.stringify(value), 'utf8'),
      );
      return codec.toText(concatenateBytes([nonce, ciphertext]), 'base64');
    },

    async decryptPayload(tableName, id, payload) {
      const bytes = codec.toBytes(payload, 'base64');
      const plaintext = await crypto.decrypt(
        {
          key,
          nonce: bytes.subarray(0, NONCE_LENGTH),
          associatedData: getAssociatedData(tableName, id),
        },
        bytes.subarray(NONCE_LENGTH),
      );
      return JSON.parse(codec.toText(plaintext, 'utf8'));
    },
  };
}
