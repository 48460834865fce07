import type { Order } from '@pannier/domain';
import { type ReactElement, useState } from 'react';
import * as z from 'zod';

import { Button, Card, Text } from '@/src/components/ui';
import { defineKept, useKept } from '@/src/store';

import { ItemChoices } from './ItemChoices';
import { MissingItemsSheet } from './MissingItemsSheet';

const keptTicks = defineKept('ticks', z.array(z.number()), { perOrder: true });

export interface ItemChecklistProps {
  order: Order;
}

/** An aid at the store. Picking up never depends on it. */
export function ItemChecklist({ order }: ItemChecklistProps): ReactElement {
  const [ticked = [], keepTicks] = useKept(keptTicks, order.id);
  const [reporting, setReporting] = useState(false);
  const unticked = [...order.items.keys()].filter((place) => !ticked.includes(place));
  const found = order.items.length - unticked.length;
  return (
    <Card title="Items">
      <Text variant="detail" color="muted" className="-my-2">
        {found > 0 ? `${found} of ${order.items.length} ticked` : 'Tick them off if it helps.'}
      </Text>
      <ItemChoices items={order.items} ticked={ticked} onChange={keepTicks} />
      <Button
        label="Report missing items"
        variant="secondary"
        disabled={unticked.length === 0}
        onPress={() => setReporting(true)}
      />
      {reporting && (
        <MissingItemsSheet
          order={order}
          likely={found > 0 ? unticked : []}
          onClose={() => setReporting(false)}
        />
      )}
    </Card>
  );
}
