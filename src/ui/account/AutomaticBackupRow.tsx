import CloudSync from 'lucide-react-native/icons/cloud-sync';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';

import { useBackup } from '../../backup/BackupProvider';
import { useSettings } from '../../settings/SettingsProvider';
import { Button } from '../components/Button';
import { CardRow } from '../components/CardRow';
import { colors } from '../theme/colors';
import { spacing } from '../theme/metrics';

const TRACK_COLORS = { false: colors.outlineStrong, true: colors.primary };

/** The switch, or the offer in its place after the first backup or restore. */
export function AutomaticBackupRow(): ReactNode {
  const { t } = useTranslation();
  const setting = useSettings(settings => settings.automaticBackup);
  const hasBackup = useSettings(settings => settings.backupHash !== null);
  const updateSettings = useSettings(settings => settings.updateSettings);
  const isPaused = useBackup(state => state.isPaused);
  const isOn = setting === 'on';

  function setIsOn(nextIsOn: boolean): void {
    updateSettings({ automaticBackup: nextIsOn ? 'on' : 'off' });
  }

  if (setting === 'unasked' && hasBackup) {
    return (
      <>
        <CardRow
          icon={CloudSync}
          title={t('account.automatic.offerTitle')}
          detail={t('account.automatic.offerMessage')}
        />
        <View style={styles.buttons}>
          <Button
            label={t('account.automatic.decline')}
            variant="secondary"
            onPress={() => setIsOn(false)}
            style={styles.button}
          />
          <Button
            label={t('account.automatic.accept')}
            onPress={() => setIsOn(true)}
            style={styles.button}
          />
        </View>
      </>
    );
  }
  return (
    <CardRow
      icon={CloudSync}
      title={t('account.automatic.title')}
      detail={t(isPaused ? 'account.automatic.pausedDetail' : 'account.automatic.detail')}
      isSwitch
      isChecked={isOn}
      showsChevron={false}
      onPress={() => setIsOn(!isOn)}
    >
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={isOn}
          trackColor={TRACK_COLORS}
          thumbColor={colors.textPrimary}
          ios_backgroundColor={TRACK_COLORS.false}
        />
      </View>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingBottom: spacing.md },
  button: { flexGrow: 1 },
  // The whole row is the control.
  indicator: { pointerEvents: 'none' },
});
