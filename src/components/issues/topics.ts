import {
  CATEGORY_LABELS,
  CUSTOMER_WAIT_MIN,
  ISSUE_CATEGORIES,
  type IssueKind,
} from '@pannier/domain';

import { CATEGORY_ICONS } from '@/src/components/support/looks';
import type { IconName } from '@/src/components/ui';

export type Topic = IssueKind | 'cannot_continue';

interface TopicWords {
  title: string;
  icon: IconName;
  /** What happens once it is sent. */
  outcome: string;
  reasons: string[];
  needsReason: boolean;
  action: string;
}

function asItsTicket(kind: IssueKind): Pick<TopicWords, 'title' | 'icon'> {
  const category = ISSUE_CATEGORIES[kind];
  return { title: CATEGORY_LABELS[category], icon: CATEGORY_ICONS[category] };
}

export const TOPICS: Record<Topic, TopicWords> = {
  running_late: {
    ...asItsTicket('running_late'),
    outcome: 'Support will know, and the order stays yours. Ride safely.',
    reasons: ['Heavy traffic', 'Waiting at the store', 'Bad weather', 'Vehicle trouble'],
    needsReason: false,
    action: 'Tell support',
  },
  store_problem: {
    ...asItsTicket('store_problem'),
    outcome: 'Support will tell you what to do next.',
    reasons: ['Order not ready', 'Store is closed', 'Order not found', 'Items damaged'],
    needsReason: true,
    action: 'Tell support',
  },
  customer_unreachable: {
    ...asItsTicket('customer_unreachable'),
    outcome: `We tell the customer that you are at the door. If nobody comes within ${CUSTOMER_WAIT_MIN} minutes, you can mark the order as not delivered.`,
    reasons: ['Nobody answers', "Can't get in", 'Wrong address'],
    needsReason: false,
    action: `Start ${CUSTOMER_WAIT_MIN}-minute wait`,
  },
  cannot_continue: {
    title: "Can't continue",
    icon: 'close-circle-outline',
    outcome: 'This ends the order. It also works without a connection.',
    reasons: [
      'Vehicle broke down',
      "I'm unwell",
      "It isn't safe",
      'Order is damaged',
      'Customer refused it',
    ],
    needsReason: true,
    action: 'End this order',
  },
};
