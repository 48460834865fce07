import { type CaseOrder, STATE_LABELS } from '@pannier/domain';
import { alertCircle, checkmarkCircle, closeCircle } from 'ionicons/icons';
import type { ReactElement } from 'react';

import { Icon, type Tone } from '../../shared';
import { Clock } from '../parts';
import styles from './Case.module.css';
import { ProofPhoto } from './ProofPhoto';

interface Moment {
  label: string;
  icon: string;
  tone: Tone;
  at: string;
  note: string | null;
  photoId?: string | null;
}

function momentsOf({ events, proof, refusedWork }: CaseOrder): Moment[] {
  const taken = events.map(({ state, at, note }): Moment => {
    const label = STATE_LABELS[state];
    if (state === 'cancelled' || state === 'failed') {
      return { label, at, note, icon: closeCircle, tone: 'neutral' };
    }
    const step: Moment = { label, at, note, icon: checkmarkCircle, tone: 'success' };
    if (state !== 'delivered' || !proof) return step;
    return { ...step, ...proof, label: `${label}, proof by ${proof.byPin ? 'PIN' : 'photo'}` };
  });
  const refused = refusedWork.map((work): Moment => ({
    ...work,
    label: `Rider reported "${STATE_LABELS[work.state]}", not recorded`,
    icon: alertCircle,
    tone: 'warning',
  }));
  return [...taken, ...refused];
}

interface OrderTimelineProps {
  order: CaseOrder;
}

/** The order's steps and proof, then any work of the rider's that the server turned down. */
export function OrderTimeline({ order }: OrderTimelineProps): ReactElement {
  return (
    <ol aria-label="Timeline" className={styles.timeline}>
      {momentsOf(order).map(({ label, icon, tone, at, note, photoId }, place) => (
        <li key={place} data-tone={tone}>
          <Icon icon={icon} />
          <div>
            <p>{label}</p>
            {note && <p className="quiet">{note}</p>}
            {photoId && <ProofPhoto photoId={photoId} />}
          </div>
          <span className="quiet">
            <Clock at={at} />
          </span>
        </li>
      ))}
    </ol>
  );
}
