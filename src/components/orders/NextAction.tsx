import { type DeliveryStep, nextStep, type Order, STATE_LABELS } from '@pannier/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/src/components/ui';
import { useFailureToast } from '@/src/hooks/useFailureToast';
import { useSettled } from '@/src/hooks/useSettled';
import { useServices } from '@/src/providers/ServicesProvider';
import { acceptOffer, type AppThunk, takeStep, useAction } from '@/src/store';

function advanceTo(
  orderId: string,
  step: Exclude<DeliveryStep, 'delivered'>,
): AppThunk<Promise<unknown>> {
  return step === 'accepted' ? acceptOffer(orderId) : takeStep(orderId, step);
}

export interface NextActionProps {
  order: Order;
  className?: string;
}

/** The one button that moves an order on. It only ever offers the next step, so none is skipped. */
export function NextAction({ order, className }: NextActionProps): ReactElement | null {
  const router = useRouter();
  const { haptics } = useServices();
  const showFailure = useFailureToast();
  const advance = useAction(advanceTo);
  const settled = useSettled(`${order.id} ${order.state}`);
  const step = nextStep(order.state);
  if (!step) return null;

  const press = (): void => {
    if (step === 'delivered') router.navigate(`/orders/${order.id}/proof`);
    else advance.run(order.id, step).then(() => haptics.play('success'), showFailure);
  };

  return (
    <Button
      label={step === 'accepted' ? 'Accept' : STATE_LABELS[step]}
      busy={advance.pending && step === 'accepted'}
      held={advance.pending || !settled}
      onPress={press}
      className={className}
    />
  );
}
