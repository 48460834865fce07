import { checkmark } from 'ionicons/icons';
import type { ReactElement } from 'react';

import { useScene } from '../scene';
import { Icon } from '../ui';
import type { Ride } from '../useRide';
import { currentStep, guideSteps } from './steps';

export interface GuideProps {
  ride: Ride;
}

/** Follows a delivery as it happens, and says what to do next. */
export function Guide({ ride }: GuideProps): ReactElement {
  const scene = useScene();
  const current = currentStep(scene);
  return (
    <details className="panel guide" open>
      <summary>
        <h2>Your first delivery</h2>
        <span>About two minutes</span>
      </summary>
      <ol>
        {guideSteps(scene, ride).map(({ title, help }, index) => (
          <li
            key={title}
            className={index < current ? 'done' : undefined}
            aria-current={index === current && 'step'}
          >
            <span className="mark">
              {index < current ? <Icon icon={checkmark} size={16} /> : index + 1}
            </span>
            <strong>{title}</strong>
            {index === current && <div className="help">{help}</div>}
          </li>
        ))}
      </ol>
    </details>
  );
}
