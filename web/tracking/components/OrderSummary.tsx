import { countOf, type Tracking } from '@pannier/domain';
import { chevronDown, homeOutline, storefrontOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';

import { Card, Icon } from '../../shared';
import { FactRow } from './FactRow';
import styles from './OrderSummary.module.css';

export interface OrderSummaryProps {
  tracking: Tracking;
}

export function OrderSummary({ tracking }: OrderSummaryProps): ReactElement {
  const { storeName, platformRef, maskedAddress, items } = tracking;
  const itemCount = items.reduce((sum, item) => sum + item.qty, 0);
  return (
    <Card title="Your order">
      <FactRow icon={storefrontOutline} title={storeName} detail={`Order ${platformRef}`} />
      <FactRow icon={homeOutline} title={maskedAddress} detail="House number hidden" />
      {itemCount > 0 && (
        <details className={styles.items}>
          <summary>
            {countOf(itemCount, 'item')}
            <Icon icon={chevronDown} />
          </summary>
          <ul>
            {items.map(({ name, qty }, index) => (
              <li key={index}>
                <b>{qty} ×</b> {name}
              </li>
            ))}
          </ul>
        </details>
      )}
    </Card>
  );
}
