/** Returns the local calendar date of `date` as YYYY-MM-DD. */
export function toCalendarDate(date: Date): string {
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${date.getFullYear()}-${month}-${day}`;
}

/** Returns local noon of a YYYY-MM-DD date, which no time zone change moves to another day. */
export function parseCalendarDate(calendarDate: string): Date {
  return new Date(`${calendarDate}T12:00:00`);
}
