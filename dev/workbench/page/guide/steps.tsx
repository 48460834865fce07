import { CODE_LIFE_S, type OrderState, SECOND_MS } from '@pannier/domain';
import type { ReactNode } from 'react';

import { DEMO_AGENT, DEMO_PASSWORD } from '../../../demo/logins';
import { RideButton } from '../controls/RideButton';
import type { Scene } from '../scene';
import { Copyable, LinkButton } from '../ui';
import type { Ride } from '../useRide';
import { signInCodeIn } from '../watch/messages';

export interface GuideStep {
  title: string;
  help: ReactNode;
}

const STEP_AT: Partial<Record<OrderState, number>> = {
  accepted: 2,
  at_store: 2,
  picked_up: 3,
  near_customer: 4,
  delivered: 5,
};

export function currentStep({ rider, order }: Scene): number {
  return rider ? ((order && STEP_AT[order.state]) ?? 1) : 0;
}

export function guideSteps({ riders, order, serverUrl, inbox }: Scene, ride: Ride): GuideStep[] {
  const [login] = riders;
  const sent = inbox.find(({ to }) => to === login?.email || to === login?.phone);
  const code = sent && Date.now() - sent.atMs < CODE_LIFE_S * SECOND_MS && signInCodeIn(sent.text);
  return [
    {
      title: 'Sign in on the phone',
      help: login ? (
        <p>
          Use <Copyable text={login.email} /> with the password <Copyable text={DEMO_PASSWORD} />
          <br />
          {code ? (
            <>
              The latest code in the inbox is <Copyable text={code} />
            </>
          ) : (
            'The six-digit code arrives in the inbox.'
          )}
        </p>
      ) : (
        <p>Make a fresh rider under People, below.</p>
      ),
    },
    {
      title: 'Go online and accept an order',
      help: (
        <p>
          Turn on <b>Online</b> on Home. An offer comes within seconds: open it and tap{' '}
          <b>Accept</b>.
        </p>
      ),
    },
    {
      title: 'Collect the bags',
      help: (
        <>
          <p>
            Tap <b>Navigate</b> and ride to {order?.storeName}. Then tap <b>Arrived at store</b> and{' '}
            <b>Picked up</b>.
          </p>
          <RideButton ride={ride} label="Ride to the store" />
        </>
      ),
    },
    {
      title: 'Take them to the customer',
      help: (
        <>
          <p>
            {order?.customerFirstName} can follow you now. At the door, tap{' '}
            <b>Arrived at customer</b>.
          </p>
          <RideButton ride={ride} label="Ride to the door" />
          <LinkButton href={`${serverUrl}/t/${order?.trackingToken}`}>
            Watch as the customer
          </LinkButton>
        </>
      ),
    },
    {
      title: 'Prove the delivery',
      help: (
        <p>
          Tap <b>Delivered</b>. Take a photo, or type the PIN from the customer’s page:{' '}
          <Copyable text={order?.deliveryPin ?? ''} />
        </p>
      ),
    },
    {
      title: 'Look around',
      help: (
        <p>
          The pay is in <b>Earnings</b>. Rate the delivery on the customer’s page, or write to{' '}
          <b>Support</b> and answer in the console as <Copyable text={DEMO_AGENT.email} />
        </p>
      ),
    },
  ];
}
