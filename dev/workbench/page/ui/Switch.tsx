import type { ReactElement } from 'react';

export interface SwitchProps {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}

export function Switch({ label, on, onChange }: SwitchProps): ReactElement {
  return (
    <label className="setting">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={on}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  );
}
