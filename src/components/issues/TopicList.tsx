import type { Order } from '@pannier/domain';
import type { ReactElement } from 'react';

import { Row, RowGroup } from '@/src/components/ui';

import { type Topic, TOPICS } from './topics';
import { useWaitEndsAt } from './useWaitEndsAt';

interface TopicListProps {
  order: Order;
  onChoose: (topic: Topic) => void;
}

export function TopicList({ order, onChoose }: TopicListProps): ReactElement {
  const waitStarted = useWaitEndsAt(order) && 'Your wait has started';
  const whyNoWait = order.state === 'near_customer' ? waitStarted : 'Once you are at the door';
  return (
    <RowGroup>
      {(Object.keys(TOPICS) as Topic[]).map((topic) => {
        const whyNot = topic === 'customer_unreachable' ? whyNoWait : undefined;
        return (
          <Row
            key={topic}
            title={TOPICS[topic].title}
            icon={TOPICS[topic].icon}
            danger={topic === 'cannot_continue'}
            disabled={whyNot !== undefined}
            detail={whyNot}
            onPress={() => onChoose(topic)}
          />
        );
      })}
    </RowGroup>
  );
}
