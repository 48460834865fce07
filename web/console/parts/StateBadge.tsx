import type { InboxTicket, TicketState } from '@pannier/domain';
import type { ReactElement } from 'react';

import { Badge, type Tone } from '../../shared';

type Look = [label: string, tone: Tone];

const STATES: Record<TicketState, Look> = {
  open: ['New', 'accent'],
  waiting_agent: ['To answer', 'warning'],
  waiting_rider: ['Replied', 'success'],
  closed: ['Closed', 'neutral'],
};

function lookOf({ state, alert }: InboxTicket): Look {
  if (!alert || state === 'closed') return STATES[state];
  if (!alert.acknowledgedAt) return ['Not acknowledged', 'danger'];
  return alert.safeAt ? ['Says safe', 'success'] : ['Acknowledged', 'warning'];
}

interface StateBadgeProps {
  ticket: InboxTicket;
}

export function StateBadge({ ticket }: StateBadgeProps): ReactElement {
  const [label, tone] = lookOf(ticket);
  return <Badge tone={tone}>{label}</Badge>;
}
