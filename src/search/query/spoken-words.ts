// Whitespace and punctuation are already removed from the text that these expressions see.
const VERB_ENDING = '[가-힣]{0,4}';
const REQUEST = `[을를]?(?:찾아|틀어|알려|보여|들려|불러|넣어|눌러|검색|예약|재생|부탁)${VERB_ENDING}|해?줘요?|해?주세요`;
const QUESTION = `(?:몇번|뭐|뭔지)${VERB_ENDING}|(?:어디)?있(?:어|어요|나요|니|나)`;
const WISH = `(?:부르|듣|찾)고싶${VERB_ENDING}|부를[래게까]요?|부르자`;
const FILLER = '좀|한번|한곡|그거|이?라는';
const SONG_NOUN =
  '노래방|노래|번호[가는]?|(?<=\\d)번|반주|곡|제목|가사|버전|주제[가곡]|삽입곡|오프닝|엔딩|오에스티|ost|(?<![a-z])(?:op|ed)';
const MEDIUM = '드라마|영화|애니|만화|뮤지컬';

/** A word at the end that is about the search and not part of a name. */
const TRAILING_WORD = new RegExp(
  `(?:${REQUEST}|${QUESTION}|${WISH}|${FILLER}|${MEDIUM}|(?:${SONG_NOUN})(?:[을를들]|중에|으?로)?)$`,
);
/** The same at the start, or between an artist or series and the title. */
const INNER_WORDS = new RegExp(
  `^(?:노래방|가수|혹시|그거|${MEDIUM})|[이가]?(?:부른|부르는|불렀던)|에?나(?:오는|온)|노래중에서?|(?<=[가-힣])ost`,
  'g',
);

/**
 * Returns `text` with the words of a spoken request removed one by one, because each may also end
 * a title: 오래된노래찾아줘 gives 오래된노래 and then 오래된.
 */
export function removeSpokenWords(text: string): string[] {
  const texts: string[] = [];
  let remainder = text;
  while (TRAILING_WORD.test(remainder)) {
    remainder = remainder.replace(TRAILING_WORD, '');
    texts.push(remainder);
  }
  texts.push(remainder.replace(INNER_WORDS, ''));
  return Array.from(new Set(texts)).filter(candidate => candidate !== '' && candidate !== text);
}
