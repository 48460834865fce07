import { type ReactElement, type ReactNode, useId } from 'react';

import styles from './Segments.module.css';

interface SegmentsProps<Value> {
  label: string;
  options: { value: Value; label: ReactNode; shortcut?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A choice of one, as radio buttons drawn side by side. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  const group = useId();
  return (
    <div role="radiogroup" aria-label={label} className={styles.segments}>
      {options.map((option) => (
        <label key={option.value}>
          <input
            type="radio"
            name={group}
            aria-keyshortcuts={option.shortcut}
            checked={option.value === value}
            onChange={() => onChange(option.value)}
          />
          {option.label}
        </label>
      ))}
    </div>
  );
}
