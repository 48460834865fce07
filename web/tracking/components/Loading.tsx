import type { ReactElement } from 'react';

import { Frame } from './Frame';
import styles from './Loading.module.css';

export function Loading(): ReactElement {
  return (
    <Frame title="Your order" map={<div />}>
      <div role="status" className={styles.bones}>
        <div />
        <div />
        <div />
        <div />
        <h1 className="visually-hidden">Loading your order</h1>
      </div>
    </Frame>
  );
}
