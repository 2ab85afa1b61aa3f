import {
  formatJobTitle,
  formatShortJobSource,
  groupJobsByDay,
  hasOutcome,
} from './conversionHistory';

describe('groupJobsByDay', () => {
  it('inserts a heading before each day and marks its first and last job', () => {
    const jobs = ['2026-03-05T09:00', '2026-03-05T00:01', '2026-03-04T23:59'].map((createdAt) => ({
      createdAt,
    }));
    expect(groupJobsByDay(jobs, new Date('2026-03-05T12:00'))).toMatchObject([
      { title: 'Today' },
      { isFirstOfDay: true, isLastOfDay: false },
      { isFirstOfDay: false, isLastOfDay: true },
      { title: 'Yesterday' },
      { isFirstOfDay: true, isLastOfDay: true },
    ]);
  });
});

describe('hasOutcome', () => {
  it('is false during a first attempt', () => {
    expect(hasOutcome({ state: 'loading', error: null })).toBe(false);
  });

  it('is true during a retry', () => {
    expect(hasOutcome({ state: 'loading', error: 'Not enough space.' })).toBe(true);
  });
});

describe('formatShortJobSource', () => {
  it('keeps the start and the extension of a long file name', () => {
    const source = 'annual-report-of-the-commission-final.zip';
    expect(formatShortJobSource({ sourceType: 'file', source })).toBe(
      'annual-report-of…n-final.zip',
    );
  });
});

describe('formatJobTitle', () => {
  it.each([
    ['url', 'https://www.railway.example/booking?id=7', 'railway.example/booking'],
    ['file', 'report.zip', 'report.zip'],
    ['code', '', 'Code editor'],
  ] as const)('names a %s job', (sourceType, source, expectedTitle) => {
    expect(formatJobTitle({ sourceType, source })).toBe(expectedTitle);
  });
});
