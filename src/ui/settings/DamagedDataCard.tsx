import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { logError } from '../../logging/logger';
import { useServices } from '../../services/ServicesContext';
import { readDamagedData, removeDamagedData } from '../../storage/damaged-data';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { RowCard } from '../components/Card';
import { CardRow } from '../components/CardRow';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { Sheet } from '../components/Sheet';
import { showToast } from '../components/show-toast';
import { useShareText } from '../components/use-share-text';
import { ROW_GAP } from '../theme/metrics';

/** Lets the user share or delete the stored text that the app could not read, if there is any. */
export function DamagedDataCard(): ReactNode {
  const { t } = useTranslation();
  const { keyValueStorage } = useServices();
  const [openSheet, setOpenSheet] = useState<'details' | 'deletion'>();
  const { data: parts = [], refetch } = useQuery({
    queryKey: ['damagedData'],
    queryFn: () => readDamagedData(keyValueStorage),
    // Reads again each time the screen receives focus.
    enabled: useIsFocused(),
    networkMode: 'always',
  });

  async function confirmDeletion(): Promise<void> {
    setOpenSheet(undefined);
    try {
      await removeDamagedData(keyValueStorage);
    } catch (error) {
      logError(error);
      showToast({ message: t('settings.damagedData.deleteFailed'), icon: TriangleAlert });
    }
    await refetch();
  }

  return (
    <>
      {parts.length > 0 && (
        <View style={styles.card}>
          <RowCard>
            <CardRow
              icon={FileExclamationPoint}
              title={t('settings.damagedData.title')}
              detail={t('settings.damagedData.detail')}
              onPress={() => setOpenSheet('details')}
            />
          </RowCard>
        </View>
      )}
      <Sheet
        isVisible={openSheet === 'details'}
        title={t('settings.damagedData.title')}
        onClose={() => setOpenSheet(undefined)}
        footer={
          <>
            <ShareButton parts={parts} />
            <Button
              label={t('settings.damagedData.delete')}
              variant="secondary"
              onPress={() => setOpenSheet('deletion')}
            />
          </>
        }
      >
        <AppText color="textSecondary">{t('settings.damagedData.message')}</AppText>
      </Sheet>
      <ConfirmSheet
        isVisible={openSheet === 'deletion'}
        title={t('settings.damagedData.deleteTitle')}
        message={t('settings.damagedData.deleteMessage')}
        confirmLabel={t('settings.damagedData.delete')}
        isDestructive
        onConfirm={confirmDeletion}
        onClose={() => setOpenSheet(undefined)}
      />
    </>
  );
}

/** Each press shares the next of `parts`. */
function ShareButton({ parts }: { parts: string[] }): ReactNode {
  const { t } = useTranslation();
  const shareText = useShareText();
  const [partIndex, setPartIndex] = useState(0);

  async function sharePart(): Promise<void> {
    await shareText(parts[partIndex] ?? '');
    setPartIndex((partIndex + 1) % parts.length);
  }

  const label = t(`settings.damagedData.${parts.length > 1 ? 'sharePart' : 'share'}`, {
    partNumber: partIndex + 1,
    partCount: parts.length,
  });
  return <Button label={label} icon={Share} onPress={sharePart} />;
}

const styles = StyleSheet.create({
  card: { marginTop: ROW_GAP },
});
