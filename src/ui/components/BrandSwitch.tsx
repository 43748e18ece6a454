import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBrands } from '../../catalog/use-brands';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { useEffectiveWidth } from '../theme/TextScaleProvider';
import { AppText } from './AppText';
import { SectionLabel } from './SectionLabel';
import { Touchable } from './Touchable';
import { useBrandName } from './use-brand-name';

// In a narrower header the brand switch would truncate even a short title.
const MIN_WIDTH_FOR_HEADER_SWITCH = 295;

/** Returns whether the switch fits in a header that also has Back and a menu button. */
export function useHasHeaderSwitch(): boolean {
  return useEffectiveWidth() >= MIN_WIDTH_FOR_HEADER_SWITCH;
}

/** The row above a list: its `label`, if any, and the switch if the header has no room for it. */
export function BrandSwitchRow({ label }: { label?: string }): ReactNode {
  const labelElement = label !== undefined && <SectionLabel text={label} />;
  return useHasHeaderSwitch() ? (
    labelElement
  ) : (
    <View style={styles.row}>
      <View style={styles.label}>{labelElement}</View>
      <BrandSwitch />
    </View>
  );
}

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
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.sm },
  label: { flex: 1 },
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
