import { addRecentSearch } from '../../src/settings/recent-searches';

it('puts the trimmed query first', () => {
  expect(addRecentSearch(['가시'], ' 밤편지 ')).toEqual(['밤편지', '가시']);
});

it('replaces an entry that differs only in letter case', () => {
  expect(addRecentSearch(['가시', 'iu'], 'IU')).toEqual(['IU', '가시']);
});

it('keeps the last 10 entries', () => {
  expect(addRecentSearch([...'bcdefghijk'], 'a')).toEqual([...'abcdefghij']);
});

it('ignores a blank query', () => {
  expect(addRecentSearch(['가시'], '  ')).toEqual(['가시']);
});

it('ignores a query of more than 200 characters', () => {
  expect(addRecentSearch([], '가'.repeat(201))).toEqual([]);
});
