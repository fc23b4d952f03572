/** The `YYYY-MM-DD` date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date): string {
  const month = String(instant.getMonth() + 1).padStart(2, '0');
  const day = String(instant.getDate()).padStart(2, '0');
  return `${instant.getFullYear()}-${month}-${day}`;
}

/** Local noon, which exists on every day of a daylight saving change. */
export function fromCalendarDate(calendarDate: string): Date {
  const [year, month, day] = calendarDate.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export function addDays(calendarDate: string, dayCount: number): string {
  const date = fromCalendarDate(calendarDate);
  date.setDate(date.getDate() + dayCount);
  return toCalendarDate(date);
}
