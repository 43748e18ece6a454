import type { LucideIcon } from 'lucide-react-native';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Favorite } from '../../favorites/collection';
import type { FavoriteSort } from '../../settings/settings';
import { AppText } from '../components/AppText';
import { BrandSwitch } from '../components/BrandSwitch';
import { IconButton } from '../components/IconButton';
import { MenuSheet, type MenuItem } from '../components/MenuSheet';
import { TextButton } from '../components/TextButton';
import { Touchable } from '../components/Touchable';
import { colors } from '../theme/colors';
import { SCREEN_MARGIN, spacing } from '../theme/metrics';
import type { SortControl } from './use-favorite-list';
import type { Selection } from './use-selection';

const SORT_ICONS: Record<FavoriteSort, LucideIcon> = {
  manual: GripVertical,
  title: ArrowDownAZ,
  artist: UserRound,
  dateAdded: CalendarPlus,
  mostSung: MicVocal,
};

interface ListToolbarProps {
  sortControl: SortControl;
  selection: Selection;
  /** What "Select all" selects. */
  listedFavorites: Favorite[];
  practiceAction: MenuItem;
  showsBrandSwitch: boolean;
}

export function ListToolbar({
  sortControl,
  selection: { selectedIds, selectIds },
  listedFavorites,
  practiceAction,
  showsBrandSwitch,
}: ListToolbarProps): ReactNode {
  const { t } = useTranslation();

  function renderSelectAll(currentIds: ReadonlySet<string>): ReactNode {
    const listedIds = listedFavorites.map(({ id }) => id);
    return listedIds.every(id => currentIds.has(id)) ? (
      <TextButton label={t('favorites.deselectAll')} onPress={() => selectIds([])} />
    ) : (
      <TextButton
        label={t('favorites.selectAll')}
        onPress={() => selectIds([...currentIds, ...listedIds])}
      />
    );
  }

  function renderSelect(): ReactNode {
    const action = { label: t('favorites.select'), onPress: () => selectIds([]) };
    return showsBrandSwitch ? (
      <>
        <IconButton icon={ListChecks} color="primary" {...action} />
        <BrandSwitch />
      </>
    ) : (
      <TextButton {...action} />
    );
  }

  return (
    <View style={styles.toolbar}>
      <SortButton {...sortControl} />
      {!selectedIds && !showsBrandSwitch && listedFavorites.length > 0 && (
        <TextButton label={practiceAction.label} onPress={practiceAction.onPress} />
      )}
      {selectedIds ? renderSelectAll(selectedIds) : renderSelect()}
    </View>
  );
}

function SortButton({ sort, sortOptions, selectSort }: SortControl): ReactNode {
  const { t } = useTranslation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const sortName = t(`favorites.sorts.${sort}`);
  return (
    <View style={styles.sort}>
      <Touchable
        aria-label={`${t('favorites.sortBy')}, ${sortName}`}
        onPress={() => setIsMenuVisible(true)}
        style={styles.sortButton}
      >
        <ArrowUpDown size={16} color={colors.textSecondary} />
        <AppText variant="button" color="textSecondary" style={styles.sortName}>
          {sortName}
        </AppText>
      </Touchable>
      <MenuSheet
        isVisible={isMenuVisible}
        title={t('favorites.sortBy')}
        items={sortOptions.map(option => ({
          icon: SORT_ICONS[option],
          label: t(`favorites.sorts.${option}`),
          isChecked: option === sort,
          onPress: () => selectSort(option),
        }))}
        onClose={() => setIsMenuVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    // The list starts with its own padding, under this row's lower edge.
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: spacing.xs,
  },
  sort: { flex: 1, flexDirection: 'row' },
  sortButton: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  sortName: { flexShrink: 1 },
});
