import { findSingerError } from '../../src/queue/singers';

const SINGERS = [{ id: '1', name: 'Min Su' }];

it.each([
  ['지은', undefined],
  ['🎤', undefined],
  ['\u200b', 'empty'],
  ['minsu', 'duplicate'],
  ['ME', 'duplicate'],
  ['가'.repeat(13), 'tooLong'],
])('gives name=%j the errorCode=%s', (name, expectedCode) => {
  expect(findSingerError(name, SINGERS, 'Me')).toBe(expectedCode);
});

it('refuses a 13th singer', () => {
  const singers = Array.from({ length: 12 }, (_, index) => ({ id: `${index}`, name: `${index}` }));

  expect(findSingerError('지은', singers, 'Me')).toBe('limit');
});
