import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountProvider } from '../../account/AccountProvider';
import { useSettings } from '../../settings/SettingsProvider';
import { RowCard } from '../components/Card';
import { Section } from '../components/Section';
import { AccountRow } from './AccountRow';
import { BackupRow } from './BackupRow';
import { DeleteAccountRow } from './DeleteAccountRow';
import { RestoreRow } from './RestoreRow';
import { SignInSheet } from './SignInSheet';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const email = useSettings(settings => (settings.userId === null ? null : settings.userEmail));

  return (
    <AccountProvider>
      <Section title={t('account.sectionTitle')}>
        <RowCard>
          <AccountRow email={email} />
          <BackupRow />
          <RestoreRow />
          {email !== null && <DeleteAccountRow email={email} />}
        </RowCard>
        <SignInSheet />
      </Section>
    </AccountProvider>
  );
}
