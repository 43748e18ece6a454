import { getNight } from '../../src/services/night';

it.each([
  [new Date(2027, 0, 8, 6, 0), '2027-01-08'],
  [new Date(2027, 0, 8, 23, 59), '2027-01-08'],
  [new Date(2027, 0, 9, 5, 59), '2027-01-08'],
  [new Date(2027, 0, 1, 2, 0), '2026-12-31'],
])('assigns the local time %s to night=%s', (time, expectedNight) => {
  expect(getNight(time.getTime())).toBe(expectedNight);
});
