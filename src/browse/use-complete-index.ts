import { useBrands } from '../catalog/use-brands';
import { useCatalogStatus } from '../catalog/use-catalog-status';
import type { BrandIndex } from '../search/brand-index';
import { useBrandIndex } from '../search/SearchProvider';

/** Returns `null` during the first download, when requesting an index rebuilds it after each page. */
export function useCompleteIndex(): BrandIndex | null {
  const { selectedBrand } = useBrands();
  const { availability } = useCatalogStatus();
  return useBrandIndex(availability === 'complete' ? selectedBrand : null);
}
