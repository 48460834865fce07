import type { Order } from '@pannier/domain';
import type { ReactElement } from 'react';

import { Row, RowGroup } from '@/src/components/ui';

import { type Topic, TOPICS } from './topics';

interface TopicListProps {
  order: Order;
  onChoose: (topic: Topic) => void;
}

export function TopicList({ order, onChoose }: TopicListProps): ReactElement {
  return (
    <RowGroup>
      {(Object.keys(TOPICS) as Topic[]).map((topic) => {
        const tooEarly = topic === 'customer_unreachable' && order.state !== 'near_customer';
        return (
          <Row
            key={topic}
            title={TOPICS[topic].title}
            icon={TOPICS[topic].icon}
            danger={topic === 'cannot_continue'}
            disabled={tooEarly}
            detail={tooEarly ? 'Once you are at the door' : undefined}
            onPress={() => onChoose(topic)}
          />
        );
      })}
    </RowGroup>
  );
}
