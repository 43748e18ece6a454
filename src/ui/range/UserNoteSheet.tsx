import Music from 'lucide-react-native/icons/music';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNote } from '../../browse/notes';
import { useSettings } from '../../settings/SettingsProvider';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { RowCard } from '../components/Card';
import { CardRow } from '../components/CardRow';
import { Sheet } from '../components/Sheet';
import { TextButton } from '../components/TextButton';
import { usePushScreen } from '../navigation/use-push-screen';
import { MIN_TARGET_SIZE, spacing } from '../theme/metrics';
import { NotePicker } from './NotePicker';

/** A4, near the highest note of most songs. */
const DEFAULT_INITIAL_NOTE = 69;

interface UserNoteSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Sets the user's highest note. A tap on a key stores it at once. */
export function UserNoteSheet({ isVisible, onClose }: UserNoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();

  function chooseSong(): void {
    onClose();
    pushScreen('NoteFromSong', undefined);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('range.userNote')}
      subtitle={t('range.sheet.instruction')}
      footer={<Button label={t('favorites.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <UserNoteField />
      <RowCard>
        <CardRow
          icon={Music}
          title={t('range.sheet.chooseSong')}
          detail={t('range.sheet.chooseSongDetail')}
          onPress={chooseSong}
        />
      </RowCard>
    </Sheet>
  );
}

function UserNoteField(): ReactNode {
  const { t } = useTranslation();
  const userNote = useSettings(settings => settings.highestNote);
  const updateSettings = useSettings(settings => settings.updateSettings);
  const [initialNote] = useState(userNote ?? DEFAULT_INITIAL_NOTE);
  return (
    <View style={styles.field}>
      <View style={styles.value}>
        <AppText
          aria-live="polite"
          variant="title"
          color={userNote === null ? 'textSecondary' : 'textPrimary'}
          style={styles.valueText}
        >
          {userNote === null ? t('range.notSet') : formatNote(userNote)}
        </AppText>
        {userNote !== null && (
          <TextButton
            label={t('range.sheet.remove')}
            onPress={() => updateSettings({ highestNote: null })}
          />
        )}
      </View>
      <NotePicker
        selectedNote={userNote}
        initialNote={initialNote}
        onSelect={highestNote => updateSettings({ highestNote })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginBottom: spacing.xs },
  value: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
  valueText: { flex: 1 },
});
