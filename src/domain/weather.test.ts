import { formatDegrees, isSnapshotFresh } from './weather';

const LEEDS = { city: 'Leeds' };

describe('isSnapshotFresh', () => {
  it.each([
    ['is fresh after exactly 3 hours', '2027-01-15T09:00', '2027-01-15T12:00', true],
    ['is stale after more than 3 hours', '2027-01-15T09:00', '2027-01-15T12:01', false],
    ['is stale after midnight', '2027-01-15T23:30', '2027-01-16T00:30', false],
  ])('%s', (_title, fetchTime, currentTime, expectedResult) => {
    const snapshot = { location: LEEDS, days: [], fetchedAt: Date.parse(fetchTime) };

    expect(isSnapshotFresh(snapshot, LEEDS, Date.parse(currentTime))).toBe(expectedResult);
  });

  it('is stale for another location', () => {
    const nowMs = Date.now();

    expect(isSnapshotFresh({ location: LEEDS, days: [], fetchedAt: nowMs }, { city: 'York' }, nowMs)).toBe(
      false,
    );
  });
});

describe('formatDegrees', () => {
  it('shows no sign on a temperature that rounds to zero', () => {
    expect(formatDegrees(-0.3, 'C')).toBe('0°');
  });
});
