import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBrands } from '../../catalog/use-brands';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useBrandName } from './use-brand-name';

/** Selects the machine brand for the whole app. Hidden unless the catalog has several brands. */
export function BrandSwitch(): ReactNode {
  const { t } = useTranslation();
  const getBrandName = useBrandName();
  const { brands, selectedBrand, selectBrand } = useBrands();
  if (brands.length < 2) {
    return null;
  }

  return (
    <View role="radiogroup" aria-label={t('catalog.brandSwitch')} style={styles.track}>
      {brands.map(brand => {
        const isSelected = brand === selectedBrand;
        return (
          <Touchable
            key={brand}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectBrand(brand)}
            style={styles.option}
          >
            <View style={[styles.capsule, isSelected && styles.selectedCapsule]}>
              <AppText
                variant="button"
                color={isSelected ? 'primary' : 'textSecondary'}
                maxFontSizeMultiplier={1.2}
              >
                {getBrandName(brand)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.capsule,
    backgroundColor: colors.surfaceInset,
  },
  option: { paddingVertical: spacing.xs },
  capsule: {
    flexGrow: 1,
    minWidth: 46,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  selectedCapsule: { backgroundColor: colors.primaryContainer, borderColor: colors.primaryOutline },
});
