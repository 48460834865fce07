import type { ReactElement } from 'react';

import mark from '../../../assets/pannier.svg';
import styles from './Brand.module.css';

export function Brand(): ReactElement {
  return (
    <span className={styles.brand}>
      <img src={mark} alt="" />
      Pannier
    </span>
  );
}
