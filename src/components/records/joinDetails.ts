const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff]/;
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';

/**
 * "Main panel · Plant room", without the absent parts. Beside right-to-left
 * text each part is isolated, or its digits would move into the next part.
 */
export function joinDetails(parts: (string | null | undefined)[]): string {
  const presentParts = parts.filter(part => part?.trim());
  const needsIsolation = RIGHT_TO_LEFT_LETTER.test(presentParts.join(''));
  return presentParts
    .map(part =>
      needsIsolation ? FIRST_STRONG_ISOLATE + part + POP_ISOLATE : part,
    )
    .join(' · ');
}
