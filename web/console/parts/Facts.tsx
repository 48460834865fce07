import { Fragment, type ReactElement, type ReactNode } from 'react';

import styles from './Facts.module.css';

interface FactsProps {
  /** Values by their label. An empty one is left out. */
  facts: Record<string, ReactNode>;
  /** Puts short values at the far edge. */
  spread?: boolean;
}

export function Facts({ facts, spread }: FactsProps): ReactElement {
  return (
    <dl className={spread ? styles.spread : styles.facts}>
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Fragment key={label}>
            <dt className="quiet">{label}</dt>
            <dd>{value}</dd>
          </Fragment>
        ))}
    </dl>
  );
}
