import { CUSTOMER_WAIT_MIN, ISSUE_LABELS, type IssueKind } from '@pannier/domain';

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

export const TOPICS: Record<Topic, TopicWords> = {
  running_late: {
    title: ISSUE_LABELS.running_late,
    icon: 'time-outline',
    outcome: 'Support will know, and the order stays yours. Ride safely.',
    reasons: ['Heavy traffic', 'Waiting at the store', 'Bad weather', 'Vehicle trouble'],
    needsReason: false,
    action: 'Tell support',
  },
  store_problem: {
    title: ISSUE_LABELS.store_problem,
    icon: 'storefront-outline',
    outcome: 'Support will tell you what to do next.',
    reasons: ['Order not ready', 'Store is closed', 'Order not found', 'Items damaged'],
    needsReason: true,
    action: 'Tell support',
  },
  customer_unreachable: {
    title: ISSUE_LABELS.customer_unreachable,
    icon: 'call-outline',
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
