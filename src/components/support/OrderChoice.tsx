import { type LinkableOrders, STATE_LABELS } from '@pannier/domain';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { QueryView } from '@/src/components/layout';
import { ChoiceRow, Row, RowGroup, Sheet, Text } from '@/src/components/ui';
import { useTimes } from '@/src/hooks/useTimes';
import { useGetLinkableOrdersQuery } from '@/src/store/api/supportApi';

const NO_ORDER = 'Not about an order';

interface OrderChoiceProps {
  orderId: string | null;
  onChange: (orderId: string | null) => void;
}

export function OrderChoice({ orderId, onChange }: OrderChoiceProps): ReactElement {
  const query = useGetLinkableOrdersQuery();
  const { dayAndClock } = useTimes();
  const [choosing, setChoosing] = useState(false);
  const chosen = query.data?.orders.find(({ id }) => id === orderId);

  const wordsFor = (
    order: LinkableOrders['orders'][number],
  ): { title: string; detail: string } => ({
    title: order.storeName,
    detail: `${dayAndClock(order.acceptedAt)} · ${STATE_LABELS[order.state]}`,
  });
  const choose = (id: string | null): void => {
    onChange(id);
    setChoosing(false);
  };

  return (
    <View className="gap-2">
      <Text variant="label">Which order?</Text>
      <RowGroup>
        <Row
          icon="bag-handle-outline"
          {...(chosen
            ? wordsFor(chosen)
            : { title: orderId ? 'The order you were viewing' : NO_ORDER })}
          onPress={() => setChoosing(true)}
        />
      </RowGroup>
      <Sheet visible={choosing} title="Which order?" onClose={() => setChoosing(false)}>
        <QueryView query={query}>
          {({ orders }) => (
            <RowGroup role="radiogroup">
              <ChoiceRow title={NO_ORDER} selected={!orderId} onPress={() => choose(null)} />
              {orders.map((order) => (
                <ChoiceRow
                  key={order.id}
                  {...wordsFor(order)}
                  selected={order === chosen}
                  onPress={() => choose(order.id)}
                />
              ))}
            </RowGroup>
          )}
        </QueryView>
      </Sheet>
    </View>
  );
}
