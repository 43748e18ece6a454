import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { logError } from '../../logging/logger';
import { useServices } from '../../services/ServicesContext';
import { useVoiceSearch } from '../../voice/use-voice-search';
import { RoundButton } from '../components/IconButton';
import { showToast } from '../components/show-toast';
import { ListeningSheet } from './ListeningSheet';

interface VoiceSearchButtonProps {
  onTranscript: (transcript: string) => void;
}

export function VoiceSearchButton({ onTranscript }: VoiceSearchButtonProps): ReactNode {
  const { t } = useTranslation();
  const { microphonePermission } = useServices();
  const { phase, startSearch, retrySearch, restartSearch, acceptTranscript, cancelSearch } =
    useVoiceSearch();

  function showPermissionToast(): void {
    showToast({
      icon: MicOff,
      message: t('voice.permissionDenied'),
      action: {
        label: t('voice.openSettings'),
        onPress: () => microphonePermission.openSystemSettings().catch(logError),
      },
    });
  }

  return (
    <>
      <RoundButton
        icon={Mic}
        label={t('voice.start')}
        onPress={() => startSearch({ onTranscript, onPermissionDenied: showPermissionToast })}
      />
      <ListeningSheet
        phase={phase}
        onAccept={acceptTranscript}
        onRetry={retrySearch}
        onRestart={restartSearch}
        onClose={cancelSearch}
      />
    </>
  );
}
