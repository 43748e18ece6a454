import { normalizeText } from '../../songs/normalize';
import { removeSpokenWords } from './spoken-words';

const BRANDS_BY_KOREAN_NAME: Record<string, string> = {
  태진: 'TJ',
  티제이: 'TJ',
  금영: 'KY',
  케이와이: 'KY',
};
const DIGIT = /\d/;
const BRAND_AND_NUMBER = /^(\D+?)0*(\d{1,9})$/;
const BRAND_SUFFIX = /(?:노래방|미디어)?(?:곡?번호|no|number)?$/;

/** Returns the brand of `brands` that the normalized `text` names, as `tj` or `금영노래방번호` does. */
export function parseBrandName(text: string, brands: readonly string[]): string | undefined {
  const name = text.replace(BRAND_SUFFIX, '');
  return brands.find(brand => [name.toUpperCase(), BRANDS_BY_KOREAN_NAME[name]].includes(brand));
}

/** Returns the brand of `brands` and the number that `query` consists of, as `TJ 11491` or `금영 9431번` does. */
export function parseBrandNumber(
  query: string,
  brands: readonly string[],
): { brand: string; number: string } | undefined {
  const fullText = normalizeText(query);
  for (const text of DIGIT.test(fullText) ? [fullText, ...removeSpokenWords(fullText)] : []) {
    const [, name = '', number = ''] = BRAND_AND_NUMBER.exec(text) ?? [];
    const brand = parseBrandName(name, brands);
    if (brand !== undefined) {
      return { brand, number };
    }
  }
  return undefined;
}
