import type { ReactElement } from 'react';

import { Icon } from './Icon';
import styles from './IconTile.module.css';
import type { Tone } from './tone';

export interface IconTileProps {
  icon: string;
  tone?: Tone;
  large?: boolean;
}

export function IconTile({ icon, tone = 'accent', large = false }: IconTileProps): ReactElement {
  return (
    <span className={large ? styles.large : styles.tile} data-tone={tone}>
      <Icon icon={icon} size={large ? 32 : 24} />
    </span>
  );
}
