import type { ReactNode } from 'react';

import { usePreviewSetting } from '../preview-setting';
import type { SettingControlProps } from './SettingControl';

/** A `SettingControl` for options that do not fit on one line. */
export function SettingSelect<Value extends string>({
  label,
  setting,
  optionLabels,
}: SettingControlProps<Value>): ReactNode {
  const selectedValue = usePreviewSetting(setting);
  return (
    <label className="setting-control">
      <span>{label}</span>
      <select
        value={selectedValue}
        onChange={event => setting.setValue(event.target.value as Value)}
      >
        {Object.entries<string>(optionLabels).map(([value, optionLabel]) => (
          <option key={value} value={value}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
