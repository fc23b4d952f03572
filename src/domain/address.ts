/** Joins the lines of `address` with commas. */
export function formatAddressLine(address: string): string {
  return address.trim().replace(/,?\s*\n\s*/g, ', ');
}
