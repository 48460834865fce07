import { formatMoney } from '@pannier/domain';
import { type ReactElement, useState } from 'react';

import { send } from '../commands';
import { useScene } from '../scene';
import { Action, Choice } from '../ui';
import { useTask } from '../useTask';
import { AmountField } from './AmountField';

const USUAL_AMOUNT = 250;

const PROVIDER_MODES = [
  ['pay', 'Pays'],
  ['fail', 'Fails'],
  ['hang', 'Hangs'],
] as const;

export function MoneyControls(): ReactElement {
  const { rider, zone, payoutMode } = useScene();
  const { mutate } = useTask();
  const [amount, setAmount] = useState(USUAL_AMOUNT);

  async function credit(type: 'tip' | 'bonus'): Promise<string> {
    if (!rider) throw new Error('Sign in on the phone first.');
    await send('credit', { riderId: rider.id, type, amount });
    return `${rider.displayName} got a ${type} of ${formatMoney(amount, zone.currency)}.`;
  }

  return (
    <div className="stack">
      <Choice
        label="The payout provider"
        options={PROVIDER_MODES}
        value={payoutMode}
        onChange={(mode) => mutate(() => send('setPayoutMode', { mode }))}
      />
      <h3>A tip or a bonus</h3>
      <AmountField label="Amount" initial={USUAL_AMOUNT} onChange={setAmount} />
      <div className="actions">
        <Action task={() => credit('tip')}>Add tip</Action>
        <Action task={() => credit('bonus')}>Add bonus</Action>
      </div>
    </div>
  );
}
