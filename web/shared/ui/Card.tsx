import type { ReactElement, ReactNode } from 'react';

import styles from './Card.module.css';

export interface CardProps {
  title?: string;
  className?: string | undefined;
  children: ReactNode;
}

export function Card({ title, className = '', children }: CardProps): ReactElement {
  return (
    <section className={`${styles.card} ${className}`}>
      {title && <h2>{title}</h2>}
      {children}
    </section>
  );
}
