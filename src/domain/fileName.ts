/** At 4 UTF-8 bytes each, this stays below the 255 bytes of a file name. */
const MAX_STEM_LENGTH = 60;

/** Separators, reserved and control characters, and what breaks a file URI. */
const UNSAFE_CHARACTERS =
  /[\p{Cc}\p{Cs}\u200e\u200f\u202a-\u202e\u2066-\u2069/\\:*?"<>|%#\s]+/gu;

/** One path segment. `prefix` is the app's own; `text` is the user's. */
export function createFileName(
  prefix: string,
  text: string,
  extension: string,
): string {
  const safeStem = `${prefix} ${text}`
    .normalize('NFC')
    .replace(UNSAFE_CHARACTERS, ' ');
  const stem = Array.from(safeStem).slice(0, MAX_STEM_LENGTH).join('');
  return `${stem.replace(/[. ]+$/, '')}.${extension}`;
}
