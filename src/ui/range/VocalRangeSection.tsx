import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNote } from '../../browse/notes';
import { useCompleteIndex } from '../../browse/use-complete-index';
import { hasHighestNotes } from '../../search/index/search-index';
import { useSettings } from '../../settings/SettingsProvider';
import { RowCard } from '../components/Card';
import { CardRow } from '../components/CardRow';
import { Section } from '../components/Section';
import { UserNoteSheet } from './UserNoteSheet';

/** The row in Settings. It is hidden if neither the user nor any song has a highest note. */
export function VocalRangeSection(): ReactNode {
  const { t } = useTranslation();
  const userNote = useSettings(settings => settings.highestNote);
  const brandIndex = useCompleteIndex();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (userNote === null && !isSheetVisible && !(brandIndex && hasHighestNotes(brandIndex.index))) {
    return null;
  }

  return (
    <Section title={t('range.settingsHeading')}>
      <RowCard>
        <CardRow
          icon={AudioLines}
          title={t('range.userNote')}
          detail={userNote === null ? t('range.notSet') : formatNote(userNote)}
          onPress={() => setIsSheetVisible(true)}
        />
      </RowCard>
      <UserNoteSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Section>
  );
}
