import { currencyDecimals } from '@pannier/domain';
import type { ReactElement } from 'react';

import { useScene } from '../scene';

export interface AmountFieldProps {
  label: string;
  /** In minor units, as is the changed amount. */
  initial: number;
  onChange(amount: number): void;
}

export function AmountField({ label, initial, onChange }: AmountFieldProps): ReactElement {
  const { currency } = useScene().zone;
  const decimals = currencyDecimals(currency);
  const perUnit = 10 ** decimals;
  return (
    <label className="field">
      {label} ({currency})
      <input
        type="number"
        min={0}
        step="any"
        defaultValue={(initial / perUnit).toFixed(decimals)}
        onChange={({ target }) => onChange(Math.round(target.valueAsNumber * perUnit))}
      />
    </label>
  );
}
