/** "Main panel · Plant room", without the absent parts. */
export function joinDetails(parts: (string | null | undefined)[]): string {
  return parts.filter(part => part?.trim()).join(' · ');
}
