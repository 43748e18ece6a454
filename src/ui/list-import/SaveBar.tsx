import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listSelectedSongs, type ReviewItem } from '../../list-import/review';
import { AppText } from '../components/AppText';
import { BottomBar } from '../components/BottomBar';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { Touchable } from '../components/Touchable';
import { colors } from '../theme/colors';
import { CONTROL_HEIGHT, radii, spacing } from '../theme/metrics';
import { useEffectiveWidth } from '../theme/TextScaleProvider';
import { DESTINATION_ICONS, DestinationSheet } from './DestinationSheet';
import { formatDestination, type Destination } from './use-destination';
import { useListSave } from './use-list-save';

const MIN_WIDTH_FOR_ICON = 340;

interface SaveBarProps {
  items: readonly ReviewItem[];
  /** The folders that the list names. */
  folderNames: string[];
  destination: Destination;
  onChangeDestination: (destination: Destination) => void;
  onSaved: () => void;
}

/** The destination and the main action, with the sheets that they open. */
export function SaveBar({
  items,
  folderNames,
  destination,
  onChangeDestination,
  onSaved,
}: SaveBarProps): ReactNode {
  const { t } = useTranslation();
  const songs = useMemo(() => listSelectedSongs(items), [items]);
  const { selectedCount, fittingCount, limitMessages, saveSongs } = useListSave(songs, destination);
  const [openSheet, setOpenSheet] = useState<'destination' | 'limit'>();
  const [isSaving, setIsSaving] = useState(false);
  const labelKey = destination.kind === 'queue' ? 'listImport.queueSongs' : 'listImport.saveSongs';
  const destinationName = formatDestination(t, destination);
  const showsIcon = useEffectiveWidth() >= MIN_WIDTH_FOR_ICON;
  const DestinationIcon = DESTINATION_ICONS[destination.kind];
  const closeSheet = (): void => setOpenSheet(undefined);

  async function submitSongs(): Promise<void> {
    closeSheet();
    setIsSaving(true);
    if (await saveSongs()) {
      onSaved();
    } else {
      setIsSaving(false);
    }
  }

  return (
    <BottomBar>
      <Touchable
        aria-label={`${t('listImport.saveTo')}: ${destinationName}`}
        onPress={() => setOpenSheet('destination')}
        style={styles.destination}
      >
        {showsIcon && <DestinationIcon size={20} color={colors.textPrimary} />}
        <AppText variant="title" numberOfLines={1} style={styles.destinationName}>
          {destinationName}
        </AppText>
        <ChevronDown size={18} color={colors.textPrimary} />
      </Touchable>
      <Button
        label={t(labelKey, { count: selectedCount })}
        isDisabled={selectedCount === 0}
        isBusy={isSaving}
        onPress={limitMessages.length > 0 ? () => setOpenSheet('limit') : submitSongs}
        style={styles.saveButton}
      />
      <DestinationSheet
        isVisible={openSheet === 'destination'}
        destination={destination}
        folderNames={folderNames}
        onChoose={onChangeDestination}
        onClose={closeSheet}
      />
      <Sheet
        isVisible={openSheet === 'limit'}
        title={t('common.limitReached')}
        footer={
          <>
            {fittingCount > 0 && (
              <Button label={t(labelKey, { count: fittingCount })} onPress={submitSongs} />
            )}
            <Button label={t('common.cancel')} variant="secondary" onPress={closeSheet} />
          </>
        }
        onClose={closeSheet}
      >
        <AppText color="textSecondary">{limitMessages.join('\n\n')}</AppText>
      </Sheet>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  destination: {
    maxWidth: '50%',
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.row,
    backgroundColor: colors.outline,
  },
  destinationName: { flexShrink: 1 },
  saveButton: { flex: 1, paddingHorizontal: spacing.md },
});
