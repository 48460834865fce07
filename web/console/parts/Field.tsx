import { type ComponentProps, type ReactElement, useId } from 'react';

import styles from './Field.module.css';

interface FieldProps extends ComponentProps<'input'> {
  label: string;
  hint?: string;
  error?: string | undefined;
}

export function Field({ label, hint, error, ...input }: FieldProps): ReactElement {
  const id = useId();
  return (
    <div className={styles.field}>
      <label htmlFor={id}>{label}</label>
      <input id={id} aria-invalid={Boolean(error)} aria-describedby={`${id}-note`} {...input} />
      <p id={`${id}-note`} aria-live="polite" className={error ? styles.error : 'small'}>
        {error ?? hint}
      </p>
    </div>
  );
}
