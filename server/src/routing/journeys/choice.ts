import { distanceM, isActive, type RouteLine, stopsOf } from '@pannier/domain';

import type { Transaction } from '../../database';
import { ApiError, notFound } from '../../http';
import { belongsTo, holdOrder, refusal } from '../../orders';
import { roadMarks } from '../../traffic/grid';
import { FARTHEST_FROM_ROAD_M } from '../valhallaConfig';
import { JOURNEY_FORMAT } from './plan';
import { saveChoice } from './rows';

export interface ChosenRoute {
  riderId: string;
  orderId: string;
  polyline: string;
  line: RouteLine;
}

export async function chooseRoute(tx: Transaction, chosen: ChosenRoute): Promise<void> {
  const { riderId, orderId, polyline, line } = chosen;
  const [order, active] = await Promise.all([
    holdOrder(tx, orderId),
    tx.rows<{ id: string }>(
      `SELECT id FROM orders WHERE rider_id = $1 AND ended_at IS NULL AND state <> 'offered'`,
      [riderId],
    ),
  ]);
  if (!belongsTo(riderId, order)) throw notFound('order');
  if (!isActive(order.state)) throw refusal('order_ended');

  // The phone may be a step ahead of the server, so the line's end says which stop is meant.
  const end = line.at(line.lengthM);
  const [stop] = stopsOf(order).sort((a, b) => distanceM(a.point, end) - distanceM(b.point, end));
  if (!stop || distanceM(stop.point, end) > FARTHEST_FROM_ROAD_M) {
    throw new ApiError(422, 'wrong_route', "This route does not lead to the order's next stop.");
  }

  const choice = {
    format: JOURNEY_FORMAT,
    orderId,
    kind: stop.kind,
    polyline,
    chosenAt: order.readAt,
    orderIds: active.map(({ id }) => id),
  };
  await saveChoice(tx, riderId, choice, roadMarks(line));
}
