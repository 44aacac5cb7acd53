import { execFileSync } from 'node:child_process';
import { formatDayTitle, getMonthWeeks, getWeekdayInitials, shiftMonth } from './calendarDates';

/** A process reads its time zone once, and Jest does not pass changes of `TZ` on, so this starts a new one. */
function evaluateInTimeZone(timeZone: string, expression: string, locale = 'en_US'): string {
  const script = `
    const { toIsoDate } = require('./dates.ts');
    const { countDaysSince, formatSpokenDate } = require('./calendarDates.ts');
    console.log(String(${expression}));`;
  return execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    cwd: __dirname,
    env: { ...process.env, TZ: timeZone, LC_ALL: `${locale}.UTF-8` },
    encoding: 'utf8',
  }).trim();
}

describe('time zones', () => {
  it.each([
    ['America/Los_Angeles', '2026-01-15T23:30:00-08:00'],
    ['Pacific/Auckland', '2026-01-15T00:30:00+13:00'],
  ])('takes the calendar date in %s at %s', (timeZone, timestamp) => {
    expect(evaluateInTimeZone(timeZone, `toIsoDate(new Date('${timestamp}'))`)).toBe('2026-01-15');
  });

  it.each(['America/Los_Angeles', 'Pacific/Auckland'])('shows a stored date unchanged in %s', (timeZone) => {
    expect(evaluateInTimeZone(timeZone, `formatSpokenDate('2026-01-15')`)).toBe('Thursday, January 15, 2026');
  });

  it('counts whole days across a change to daylight saving time', () => {
    expect(evaluateInTimeZone('America/Los_Angeles', `countDaysSince('2026-01-15', '2026-04-15')`)).toBe(
      '90',
    );
  });
});

describe('getMonthWeeks', () => {
  it('starts the weeks on the given weekday', () => {
    expect(getMonthWeeks('2026-02', 1)[0]).toEqual([null, null, null, null, null, null, '2026-02-01']);
  });

  it('has only as many weeks as the month needs', () => {
    expect(getMonthWeeks('2026-02', 0)).toHaveLength(4);
  });

  it('includes a leap day', () => {
    expect(getMonthWeeks('2028-02', 0).flat().filter(Boolean).at(-1)).toBe('2028-02-29');
  });
});

it('orders the weekday initials from the first weekday', () => {
  expect(getWeekdayInitials(6).join('')).toBe('SSMTWTF');
});

it('shifts a month across the turn of the year', () => {
  expect(shiftMonth('2026-01', -1)).toBe('2025-12');
});

it.each([
  ['2026-01-15', 'Today, Jan 15'],
  ['2026-01-14', 'Yesterday, Jan 14'],
  ['2026-01-16', 'Tomorrow, Jan 16'],
  ['2026-01-05', 'Mon, Jan 5'],
  ['2025-12-24', 'Wed, Dec 24, 2025'],
])('titles %s as "%s"', (date, expected) => {
  expect(formatDayTitle(date, '2026-01-15')).toBe(expected);
});

it('formats Gregorian dates, like the month grid, in a locale that defaults to another calendar', () => {
  expect(evaluateInTimeZone('UTC', "formatSpokenDate('2027-01-15')", 'th_TH')).toMatch('2027');
});
