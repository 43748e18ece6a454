import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { VoiceLocale } from '../../settings/settings';
import { useSettings } from '../../settings/SettingsProvider';
import type { VoicePhase } from '../../voice/voice-search-store';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { ListeningView } from './ListeningView';
import { VoiceFailureView } from './VoiceFailureView';
import { VoiceLocaleSwitch } from './VoiceLocaleSwitch';

interface ListeningSheetProps {
  phase: VoicePhase;
  onAccept: () => void;
  onRetry: () => void;
  onRestart: () => void;
  onClose: () => void;
}

export function ListeningSheet({
  phase,
  onAccept,
  onRetry,
  onRestart,
  onClose,
}: ListeningSheetProps): ReactNode {
  const { t } = useTranslation();
  const locale = useSettings(settings => settings.voiceLocale);
  const updateSettings = useSettings(settings => settings.updateSettings);
  const isVisible = phase.status !== 'idle' && phase.status !== 'requesting_permission';
  const canRetry = phase.status === 'failed' && phase.failure !== 'unavailable';

  function selectLocale(voiceLocale: VoiceLocale): void {
    if (voiceLocale !== locale) {
      updateSettings({ voiceLocale });
      onRestart();
    }
  }

  const buttons = (
    <>
      <VoiceLocaleSwitch locale={locale} onSelect={selectLocale} />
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
