import type { TicketCategory, TicketState } from '@pannier/domain';

import type { BadgeProps, IconName } from '@/src/components/ui';

export const CATEGORY_ICONS: Record<TicketCategory, IconName> = {
  delay: 'time-outline',
  store_issue: 'storefront-outline',
  customer_unreachable: 'call-outline',
  payment: 'wallet-outline',
  app_problem: 'phone-portrait-outline',
  emergency: 'warning-outline',
};

export const STATE_BADGES: Record<TicketState, BadgeProps> = {
  open: { label: 'Waiting for support', tone: 'warning' },
  waiting_agent: { label: 'Waiting for support', tone: 'warning' },
  waiting_rider: { label: 'Support replied', tone: 'success' },
  closed: { label: 'Closed', tone: 'neutral' },
};
