import { StyleSheet } from 'react-native';

import { colors } from './colors';
import { radii } from './metrics';

export const surfaces = StyleSheet.create({
  /** The header, the tab bar, cards and chips. */
  translucent: {
    backgroundColor: colors.surfaceTranslucent,
    borderWidth: 1,
    borderColor: colors.outline,
    borderTopColor: colors.outlineStrong,
  },
  /** A list row. */
  row: {
    backgroundColor: colors.surfaceRow,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.row,
  },
});
