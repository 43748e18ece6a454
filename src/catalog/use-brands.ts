import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useSettings } from '../settings/SettingsProvider';
import { useCatalog } from './CatalogProvider';

interface BrandSelection {
  brands: string[];
  /** The remembered brand if the catalog has it, otherwise the first. `null` without a catalog. */
  selectedBrand: string | null;
  selectBrand: (brand: string) => void;
}

export function useBrands(): BrandSelection {
  const brands = useCatalog(useShallow(state => state.catalog?.summary.brands ?? []));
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
