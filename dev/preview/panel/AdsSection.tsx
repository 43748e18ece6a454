import type { ReactNode } from 'react';

import { adSourceSetting } from '../stand-ins/ads';
import { ownershipSetting, paymentResultSetting } from '../stand-ins/billing';
import { PanelSection } from './PanelSection';
import { SettingSelect } from './SettingSelect';

export function AdsSection(): ReactNode {
  return (
    <PanelSection title="Ads and store">
      <SettingSelect
        label="Ads"
        setting={adSourceSetting}
        optionLabels={{
          placeholder: 'Placeholder',
          campaign: 'Sample campaign',
          server: 'From the server',
          failure: 'Fail to load',
        }}
      />
      <SettingSelect
        label="Payment"
        setting={paymentResultSetting}
        optionLabels={{
          purchased: 'Succeeds',
          pending: 'Needs approval',
          cancelled: 'Is cancelled',
          failed: 'Fails',
        }}
      />
      <SettingSelect
        label="Purchase"
        setting={ownershipSetting}
        optionLabels={{ not_purchased: 'None or refunded', pending: 'Pending', purchased: 'Owned' }}
      />
    </PanelSection>
  );
}
