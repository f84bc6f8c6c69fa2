import { pickedInstant } from '.';

const STORED = '2025-03-31T18:29:42.500Z';

test.each([
  ['the same minute keeps its seconds', '2025-03-31T23:59', STORED],
  ['another day keeps them', '2025-03-30T23:59', '2025-03-30T18:29:42.500Z'],
  ['a bare date keeps the time', '2025-03-30', '2025-03-30T18:29:42.500Z'],
  [
    'another minute starts at 0',
    '2025-04-01T00:00',
    '2025-03-31T18:30:00.000Z',
  ],
  ['a day that does not exist is empty', '2025-02-30T10:00', ''],
  ['a cleared field is empty', '', ''],
])('%s', (_, picked, instant) => {
  expect(pickedInstant(picked, STORED)).toBe(instant);
});
