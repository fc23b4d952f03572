export interface GcmParameters {
  /** 32 bytes. */
  key: Uint8Array;
  /** 12 bytes. */
  nonce: Uint8Array;
  associatedData: Uint8Array;
}

export interface ScryptParameters {
  cost: number;
  blockSize: number;
  parallelization: number;
}

export interface CryptoProvider {
  getRandomBytes(byteCount: number): Uint8Array;
  /** AES-256-GCM. The result is the ciphertext followed by a 16-byte tag. */
  encrypt(
    parameters: GcmParameters,
    plaintext: Uint8Array,
  ): Promise<Uint8Array>;
  /** Rejects when authentication fails. */
  decrypt(
    parameters: GcmParameters,
    ciphertext: Uint8Array,
  ): Promise<Uint8Array>;
  computeSha256(bytes: Uint8Array): Promise<Uint8Array>;
  /** HKDF-SHA-256 with a 32-byte output. */
  deriveSubkey(
    key: Uint8Array,
    salt: Uint8Array,
    info: Uint8Array,
  ): Promise<Uint8Array>;
  /** scrypt with a 32-byte output. */
  derivePasswordKey(
    password: Uint8Array,
    salt: Uint8Array,
    parameters: ScryptParameters,
  ): Promise<Uint8Array>;
}
