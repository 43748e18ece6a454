import type { ReactNode } from 'react';
import { usePreviewSetting, type PreviewSetting } from '../preview-setting';

export interface SettingControlProps<Value extends string> {
  label: string;
  setting: PreviewSetting<Value>;
  optionLabels: Record<Value, string>;
}

export function SettingControl<Value extends string>({
  label,
  setting,
  optionLabels,
}: SettingControlProps<Value>): ReactNode {
  const selectedValue = usePreviewSetting(setting);
  const values = Object.keys(optionLabels) as Value[];

  return (
    <div className="setting-control" role="group" aria-label={label}>
      <span>{label}</span>
      <div className="setting-options">
        {values.map(value => (
          <button
            key={value}
            type="button"
            aria-pressed={value === selectedValue}
            onClick={() => setting.setValue(value)}
          >
            {optionLabels[value]}
          </button>
        ))}
      </div>
    </div>
  );
}
