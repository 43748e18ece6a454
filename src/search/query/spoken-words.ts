// Whitespace and punctuation are already removed from the text that these expressions see.
const REQUEST_VERB = '(?:찾아|틀어|알려|보여|들려|불러|검색해?|예약해?|재생해?)';
const REQUEST_ENDING = '(?:줘|줘요|줘봐|주세요|주라|줄래|봐|해줘)';
const QUESTION =
  '(?:몇번|뭐|뭔지|어디|있)(?:이야|이지|이에요|인가요|인지|이니|야|지|예요|에요|더라|어|어요|나요|니|나)?';
const WISH = '(?:부르|듣|찾)고싶(?:어|어요|다|은데)|부를래|부를게|부르자|부탁해요?|부탁합니다';
const SONG_NOUN =
  '노래방|노래|번호[가는]?|(?<=\\d)번|반주|곡|제목|가사|주제[가곡]|삽입곡|오프닝|엔딩|ost|오에스티';

/** A word at the end that is about the search and not part of a name. */
const TRAILING_WORD = new RegExp(
  `(?:[을를]?${REQUEST_VERB}${REQUEST_ENDING}?|해줘|주세요|${QUESTION}|${WISH}|좀|이?라는|(?:${SONG_NOUN})(?:[을를들]|중에)?)$`,
);
/** The same at the start, or between an artist or series and the title. */
const INNER_WORDS =
  /^(?:노래방|가수|드라마|영화|애니|혹시)|[이가]?(?:부른|부르는|불렀던)|에?나(?:오는|온)|노래중에서?|(?<=[가-힣])ost/g;

/**
 * Returns `text` with the words of a spoken request removed one by one, because each may also end
 * a title: 오래된노래찾아줘 gives 오래된노래 and then 오래된.
 */
export function removeSpokenWords(text: string): string[] {
  const texts = [text];
  let remainder = text;
  while (TRAILING_WORD.test(remainder)) {
    remainder = remainder.replace(TRAILING_WORD, '');
    texts.push(remainder);
  }
  texts.push(remainder.replace(INNER_WORDS, ''));
  return Array.from(new Set(texts)).filter(candidate => candidate !== '');
}
