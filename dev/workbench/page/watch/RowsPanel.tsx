import { hasEnded } from '@pannier/domain';
import type { ReactElement } from 'react';

import type { OrderRow } from '../../rows';
import { send } from '../commands';
import { useScene } from '../scene';
import { Action, LinkButton, Tabs } from '../ui';
import { clockTime } from './clockTime';
import { Table } from './Table';

function stateOf({ state }: { state: string }): ReactElement {
  return <code data-state={state}>{state}</code>;
}

function orderOf({
  storeName,
  platformRef,
}: Pick<OrderRow, 'storeName' | 'platformRef'>): ReactElement {
  return (
    <>
      {storeName}
      <small>{platformRef}</small>
    </>
  );
}

export function RowsPanel(): ReactElement {
  const { orders, events, tickets, deletions, zone, serverUrl } = useScene();

  const actionsOf = ({ id, state, trackingToken }: OrderRow): ReactElement => (
    <span className="row-actions">
      <LinkButton look="plain" href={`${serverUrl}/t/${trackingToken}`}>
        Track
      </LinkButton>
      {!hasEnded(state) && (
        <Action
          look="plain"
          task={() => send('cancelOrder', { id }).then(() => 'Order cancelled.')}
        >
          Cancel
        </Action>
      )}
    </span>
  );

  const panes = {
    Orders: (
      <Table
        rows={orders}
        empty="No orders yet. The dispatcher adds one when a rider goes online."
        columns={{
          Order: orderOf,
          State: stateOf,
          Rider: ({ rider }) => rider ?? 'none',
          PIN: ({ deliveryPin }) => deliveryPin,
          Actions: actionsOf,
        }}
      />
    ),
    Events: (
      <Table
        rows={events}
        empty="No status events yet."
        columns={{
          Order: orderOf,
          State: stateOf,
          Happened: ({ at }) => clockTime(at, zone),
          Received: ({ receivedAt }) => clockTime(receivedAt, zone),
        }}
      />
    ),
    Tickets: (
      <Table
        rows={tickets}
        empty="No tickets yet. Open one under Support, or tap Emergency."
        columns={{
          Rider: ({ rider }) => rider,
          Category: ({ category }) => stateOf({ state: category }),
          State: stateOf,
          Opened: ({ createdAt }) => clockTime(createdAt, zone),
        }}
      />
    ),
    Deletions: (
      <Table
        rows={deletions}
        empty="No rider has asked for their data to be deleted."
        columns={{
          Rider: ({ rider }) => rider,
          State: stateOf,
          Requested: ({ requestedAt }) => clockTime(requestedAt, zone),
        }}
      />
    ),
  };
  return <Tabs title="Database" panes={panes} />;
}
