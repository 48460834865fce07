import type { Order } from '@pannier/domain';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Banner, Button, useAnnouncement } from '@/src/components/ui';
import { useServices } from '@/src/providers/ServicesProvider';
import { describeError } from '@/src/store';
import { useRequestCallMutation } from '@/src/store/api/callsApi';

export interface CallCustomerButtonProps {
  order: Order;
}

/** Dials a relay number, so that neither side learns the other's own. */
export function CallCustomerButton({ order }: CallCustomerButtonProps): ReactElement {
  const router = useRouter();
  const { links } = useServices();
  const [requestCall, { isLoading }] = useRequestCallMutation();
  const [problem, setProblem] = useState<string>();
  useAnnouncement(problem);

  async function call(): Promise<void> {
    setProblem(undefined);
    const { data, error } = await requestCall(order.id);
    if (!data) return setProblem(describeError(error));
    await links
      .dial(data.dialNumber)
      .catch(() => setProblem(`The dialler did not open. Call ${data.dialNumber} yourself.`));
  }

  function askSupport(): void {
    setProblem(undefined);
    router.push({
      pathname: '/support/new',
      params: { orderId: order.id, category: 'customer_unreachable' },
    });
  }

  return (
    <>
      {/* Above the button, since what lies below it may be out of sight. */}
      {problem !== undefined && (
        <Banner
          tone="warning"
          title="The call could not be placed"
          message={problem}
          action={{ label: 'Ask support', onPress: askSupport }}
        />
      )}
      <Button
        variant="secondary"
        icon="call-outline"
        label="Call customer"
        busy={isLoading}
        onPress={call}
      />
    </>
  );
}
