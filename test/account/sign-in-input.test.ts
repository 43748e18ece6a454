import { parseCodeInput, parseEmail } from '../../src/account/sign-in-input';

describe('parseEmail', () => {
  it('removes surrounding spaces and letter case', () => {
    expect(parseEmail(' Singer+TJ@Example.com ')).toBe('singer+tj@example.com');
  });

  it.each(['', 'singer', 'singer@example', 'a b@example.com'])('rejects %j', text => {
    expect(parseEmail(text)).toBeUndefined();
  });
});

describe('parseCodeInput', () => {
  it.each([
    ['a typed digit', '483', '48', '483'],
    ['pasted text', 'Code: 482 913.', '', '482913'],
    ['too many digits', '48291377', '', '482913'],
    ['a deleted digit', '48291', '482913', '48291'],
    ['a digit after a complete code', '4829137', '482913', '7'],
    ['a code pasted after a complete code', '482913555000', '482913', '555000'],
  ])('handles %s', (_description, text, previousCode, expected) => {
    expect(parseCodeInput(text, previousCode)).toBe(expected);
  });
});
