import {
  formatByteSize,
  formatDuration,
  formatEstimate,
  formatRelativeDate,
} from './format';

test.each([
  [999, '0:00'],
  [204_900, '3:24'],
  [3_599_999, '59:59'],
  [3_723_000, '1:02:03'],
])('formatDuration(%d) is %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [0, '5 seconds'],
  [22_000, '25 seconds'],
  [57_000, '1 minute'],
  [3_590_000, '1 hour'],
  [4_200_000, '1 hour 10 minutes'],
])('formatEstimate(%d) is %s', (durationMs, expected) => {
  expect(formatEstimate(durationMs)).toBe(expected);
});

test.each([
  [0, '0 KB'],
  [739_400, '739 KB'],
  [999_900, '1 MB'],
  [6_420_000, '6.4 MB'],
  [2_600_000_000, '2.6 GB'],
])('formatByteSize(%d) is %s', (byteCount, expected) => {
  expect(formatByteSize(byteCount)).toBe(expected);
});

test.each([
  ['2027-01-09T00:29:30', 'Just now'],
  ['2027-01-09T00:00:00', 'Today'],
  ['2027-01-08T23:59:00', 'Yesterday'],
  ['2027-01-04T12:00:00', 'Jan 4'],
  ['2026-12-31T12:00:00', 'Dec 31, 2026'],
])(
  'formatRelativeDate(%s) is %s half an hour after midnight',
  (date, expected) => {
    expect(formatRelativeDate(date, Date.parse('2027-01-09T00:30:00'))).toBe(
      expected,
    );
  },
);
