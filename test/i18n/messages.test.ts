import { createI18n } from '../../src/i18n/create-i18n';
import { en } from '../../src/i18n/en/messages';
import { ko } from '../../src/i18n/ko/messages';

/** Returns one `key: placeholder` entry for each placeholder outside the plural forms that Korean lacks. */
function listPlaceholders(messages: object, prefix = ''): string[] {
  return Object.entries(messages).flatMap(([key, value]) => {
    if (typeof value !== 'string') {
      return listPlaceholders(value, `${prefix}${key}.`);
    }
    const names = /_(one|two|few)$/.test(key) ? [] : (value.match(/(?<={{)\w+/g) ?? []);
    return names.map(name => `${prefix}${key}: ${name}`);
  });
}

it('has the same placeholders in Korean and English', () => {
  expect(new Set(listPlaceholders(ko))).toEqual(new Set(listPlaceholders(en)));
});

it.each([
  ['ko', 'ko'],
  ['ko-KR', 'ko'],
  ['en-KR', 'en'],
  ['kok-IN', 'en'],
])('maps deviceLocale=%s to language=%s', (deviceLocale, expectedLanguage) => {
  expect(createI18n(deviceLocale).language).toBe(expectedLanguage);
});

it('inserts a value as plain text', () => {
  const text = createI18n('en').t('catalog.song.allSongsBy', {
    artist: '<$t(common.back) {{date}} $&>',
  });

  expect(text).toBe('All songs by <$t(common.back) {{date}} $&>');
});
