import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { VoicePhase } from '../../voice/voice-search-store';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { ListeningView } from './ListeningView';
import { VoiceFailureView } from './VoiceFailureView';

interface ListeningSheetProps {
  phase: VoicePhase;
  onAccept: () => void;
  onRetry: () => void;
  onClose: () => void;
}

export function ListeningSheet({
  phase,
  onAccept,
  onRetry,
  onClose,
}: ListeningSheetProps): ReactNode {
  const { t } = useTranslation();
  const isVisible = phase.status !== 'idle' && phase.status !== 'requesting_permission';
  const canRetry = phase.status === 'failed' && phase.failure !== 'unavailable';
  const buttons = (
    <>
      {canRetry && <Button label={t('common.tryAgain')} onPress={onRetry} />}
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </>
  );

  return (
    <Sheet isVisible={isVisible} onClose={onClose} footer={buttons}>
      {phase.status === 'failed' ? (
        <VoiceFailureView failure={phase.failure} />
      ) : (
        <ListeningView
          isRecording={phase.status === 'listening'}
          transcript={phase.status === 'listening' ? phase.transcript : ''}
          onAccept={onAccept}
        />
      )}
    </Sheet>
  );
}
