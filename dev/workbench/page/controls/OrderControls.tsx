import { addOutline } from 'ionicons/icons';
import { type ReactElement, useState } from 'react';

import type { OrderTerms } from '../../../demo/orders';
import { handset } from '../../../handset';
import { send } from '../commands';
import { useScene } from '../scene';
import { Action, Switch } from '../ui';
import { useTask } from '../useTask';
import { AmountField } from './AmountField';

const USUAL_TERMS: OrderTerms = { dueInMinutes: 20, urgent: false, chilled: false, pay: 650 };

export function OrderControls(): ReactElement {
  const { rider, home, dispatcherPaused } = useScene();
  const { mutate } = useTask();
  const [terms, setTerms] = useState(USUAL_TERMS);
  const change = (changes: Partial<OrderTerms>): void => setTerms({ ...terms, ...changes });

  async function addOrder(): Promise<string> {
    const near = handset.get('position') ?? home;
    await send('addOrder', { ...terms, near, riderId: rider?.id ?? null });
    if (!rider) return 'Offered to whoever is online, for 60 seconds.';
    return rider.status === 'offline'
      ? 'Order added. Go online within 60 seconds to see it.'
      : `Offered to ${rider.displayName}.`;
  }

  return (
    <div className="stack">
      <Switch
        label="The dispatcher keeps offering orders"
        on={!dispatcherPaused}
        onChange={(on) => mutate(() => send('pauseDispatcher', { paused: !on }))}
      />
      <h3>An order of your own</h3>
      <div className="pair">
        <label className="field">
          Due in (minutes)
          <input
            type="number"
            defaultValue={USUAL_TERMS.dueInMinutes}
            onChange={({ target }) => change({ dueInMinutes: target.valueAsNumber })}
          />
        </label>
        <AmountField label="Pay" initial={USUAL_TERMS.pay} onChange={(pay) => change({ pay })} />
        <Switch label="Urgent" on={terms.urgent} onChange={(urgent) => change({ urgent })} />
        <Switch
          label="Chilled items"
          on={terms.chilled}
          onChange={(chilled) => change({ chilled })}
        />
      </div>
      <Action icon={addOutline} task={addOrder}>
        Add order
      </Action>
    </div>
  );
}
