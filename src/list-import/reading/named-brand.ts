import { parseBrandName } from '../../search/query/brand-number';
import { normalizeText } from '../../songs/normalize';

const WORD_SEPARATOR = /[^a-z가-힣]+/i;

/** Returns the brand that the words of `text` name, such as `KY` for `금영 애창곡`, if it is only one. */
export function findNamedBrand(text: string, brands: readonly string[]): string | undefined {
  const words = text.split(WORD_SEPARATOR);
  const [brand, ...otherBrands] = new Set(
    words.flatMap(word => parseBrandName(normalizeText(word), brands) ?? []),
  );
  return otherBrands.length === 0 ? brand : undefined;
}
