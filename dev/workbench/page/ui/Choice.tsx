import { type ReactElement, useId } from 'react';

export interface ChoiceProps<Value> {
  label: string;
  options: readonly (readonly [value: Value, label: string])[];
  value: unknown;
  onChange(value: Value): void;
}

export function Choice<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const id = useId();
  return (
    <div className="setting" role="radiogroup" aria-labelledby={id}>
      <span id={id}>{label}</span>
      <div className="choice">
        {options.map(([option, name]) => (
          <label key={name}>
            <input
              type="radio"
              name={id}
              checked={option === value}
              onChange={() => onChange(option)}
            />
            {name}
          </label>
        ))}
      </div>
    </div>
  );
}
