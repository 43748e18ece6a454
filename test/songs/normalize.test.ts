import { normalizeText } from '../../src/songs/normalize';

describe('normalizeText', () => {
  it.each([
    { rule: 'lowercases', text: 'Dynamite', expected: 'dynamite' },
    { rule: 'removes whitespace', text: ' 사랑\t했\u3000지만\n', expected: '사랑했지만' },
    { rule: 'removes punctuation', text: "Don't|Stop, (Me)~", expected: 'dontstopme' },
    { rule: 'removes emoji', text: '사랑❤️😀', expected: '사랑' },
    { rule: 'maps full-width forms', text: 'ＢＴＳ２', expected: 'bts2' },
    { rule: 'removes Latin diacritics', text: 'Beyoncé İ', expected: 'beyoncei' },
    { rule: 'maps katakana to hiragana', text: 'ガラガラ', expected: 'がらがら' },
    { rule: 'composes half-width kana', text: 'ｶﾞﾗｶﾞﾗ', expected: 'がらがら' },
    { rule: 'keeps letters above U+FFFF', text: '𠮷田', expected: '𠮷田' },
    { rule: 'composes decomposed Hangul', text: '밤편지'.normalize('NFD'), expected: '밤편지' },
    { rule: 'keeps initials as typed', text: 'ㅅㄹ', expected: 'ㅅㄹ' },
    { rule: 'splits consonant clusters', text: 'ㅅㅀㅄ', expected: 'ㅅㄹㅎㅂㅅ' },
    { rule: 'keeps punctuation that stands alone', text: '! !！', expected: '!!!' },
  ])('$rule', ({ text, expected }) => {
    expect(normalizeText(text)).toBe(expected);
  });
});
