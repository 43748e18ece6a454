import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../settings/SettingsProvider';
import { RowCard } from '../components/Card';
import { Section } from '../components/Section';
import { AccountRow } from './AccountRow';
import { AutomaticBackupRow } from './AutomaticBackupRow';
import { BackupRow } from './BackupRow';
import { DeleteAccountRow } from './DeleteAccountRow';
import { RestoreRow } from './RestoreRow';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const email = useSettings(settings => (settings.userId === null ? null : settings.userEmail));
  // It stays on, paused, when the session expires.
  const isAutomatic = useSettings(settings => settings.automaticBackup === 'on');

  return (
    <Section title={t('account.sectionTitle')}>
      <RowCard>
        <AccountRow email={email} />
        <BackupRow />
        {(email !== null || isAutomatic) && <AutomaticBackupRow />}
        <RestoreRow />
        {email !== null && <DeleteAccountRow email={email} />}
      </RowCard>
    </Section>
  );
}
