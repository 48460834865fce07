import type { ReactElement } from 'react';

import { Banner, type BannerProps } from '@/src/components/ui';
import { type RootState, useAppSelector } from '@/src/store';
import { selectConfirmedAlert, selectIsAlertWaiting } from '@/src/store/support';

const STAGES = {
  sending: {
    icon: 'radio-outline',
    title: 'Alerting support…',
    message: 'If you are hurt or in danger, call now.',
  },
  noSignal: {
    tone: 'warning',
    icon: 'cloud-offline',
    title: 'Support has not been reached yet',
    message: 'Your alert will be sent as soon as there is a connection. Calls may still work.',
  },
  confirmed: {
    tone: 'success',
    title: 'Support has been alerted',
    message: 'If you are hurt or in danger, call now.',
  },
  acknowledged: {
    tone: 'success',
    title: 'Support has been alerted',
    message: 'An agent has seen your alert.',
  },
  refused: {
    tone: 'danger',
    title: 'Support could not be alerted',
    message: 'Call for help, then try Emergency again.',
  },
} satisfies Record<string, BannerProps>;

function selectStage(state: RootState): keyof typeof STAGES {
  if (selectIsAlertWaiting(state)) return state.connection.reachable ? 'sending' : 'noSignal';
  const ticket = selectConfirmedAlert(state);
  if (!ticket) return 'refused';
  return ticket.alert?.acknowledgedAt ? 'acknowledged' : 'confirmed';
}

export function AlertProgress(): ReactElement {
  return <Banner {...STAGES[useAppSelector(selectStage)]} />;
}
