import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useSettings } from '../settings/SettingsProvider';
import { useCatalog } from './CatalogProvider';

interface BrandSelection {
  /** Those of the catalog, or of the last one while there is none. */
  brands: string[];
  /** The remembered brand if `brands` has it, otherwise the first. `null` before the first catalog. */
  selectedBrand: string | null;
  selectBrand: (brand: string) => void;
}

export function useBrands(): BrandSelection {
  const knownBrands = useSettings(settings => settings.knownBrands);
  const brands = useCatalog(useShallow(state => state.catalog?.summary.brands ?? knownBrands));
  const rememberedBrand = useSettings(settings => settings.selectedBrand);
  const updateSettings = useSettings(settings => settings.updateSettings);
  const selectBrand = useCallback(
    (brand: string) => {
      updateSettings({ selectedBrand: brand });
    },
    [updateSettings],
  );
  const selectedBrand = brands.find(brand => brand === rememberedBrand) ?? brands[0] ?? null;
  return { brands, selectedBrand, selectBrand };
}
