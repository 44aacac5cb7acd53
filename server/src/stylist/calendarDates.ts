// Calendar dates are "YYYY-MM-DD" strings, which `Date` reads as midnight UTC.
const DAY_MS = 86_400_000;

export function countDaysBetween(earlierDate: string, laterDate: string): number {
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / DAY_MS;
}
