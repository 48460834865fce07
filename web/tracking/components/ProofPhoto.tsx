import type { Tracking } from '@pannier/domain';
import type { ReactElement } from 'react';

import { Card } from '../../shared';
import { TRACKING_PATH } from '../link';
import { riderName } from '../wording';
import styles from './ProofPhoto.module.css';

const PHOTO_PATH = `${TRACKING_PATH}/photo`;

export interface ProofPhotoProps {
  tracking: Tracking;
}

export function ProofPhoto({ tracking }: ProofPhotoProps): ReactElement {
  return (
    <Card title="Delivery photo">
      <a href={PHOTO_PATH} target="_blank" rel="noreferrer" className={styles.photo}>
        <img src={PHOTO_PATH} alt={`Your order, where ${riderName(tracking)} left it`} />
      </a>
    </Card>
  );
}
