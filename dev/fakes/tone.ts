const SAMPLES_PER_MS = 8;
const HEADER_BYTE_COUNT = 44;

/** An 8 kHz, 8-bit mono WAV file with a quiet 440 Hz tone. */
export function createTone(durationMs: number): Uint8Array {
  const sampleCount = Math.round(durationMs * SAMPLES_PER_MS);
  const sampleRate = SAMPLES_PER_MS * 1000;
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + sampleCount);
  const header = new DataView(bytes.buffer);
  const encoder = new TextEncoder();
  bytes.set(encoder.encode('RIFF'), 0);
  header.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  header.setUint32(16, 16, true); // Format chunk size
  header.setUint16(20, 1, true); // PCM
  header.setUint16(22, 1, true); // Channel count
  header.setUint32(24, sampleRate, true);
  header.setUint32(28, sampleRate, true); // Byte rate
  header.setUint16(32, 1, true); // Block size
  header.setUint16(34, 8, true); // Bits per sample
  bytes.set(encoder.encode('data'), 36);
  header.setUint32(40, sampleCount, true);
  const { sin, PI } = Math;
  for (let index = 0; index < sampleCount; index++) {
    bytes[HEADER_BYTE_COUNT + index] =
      128 + 12 * sin((2 * PI * 440 * index) / sampleRate);
  }
  return bytes;
}
