import { randomUUID } from 'node:crypto';

import { idSchema, pointSchema, vehicleSchema } from '@pannier/domain';
import * as z from 'zod';

import { startSession } from '../../server/src/auth/sessions';
import { dispatchOrder } from '../demo/orders';
import { addFreshRider } from '../demo/riders';
import { clearTraffic, closeRoad, jamRoad } from '../traffic';
import type { Bench } from './bench';
import { takeSnapshot } from './snapshot';
import { findWay } from './way';

export type Command<Input, Output> = (bench: Bench, input: Input) => Promise<Output>;

function command<Shape extends z.ZodRawShape, Output>(
  shape: Shape,
  run: Command<z.infer<z.ZodObject<Shape>>, Output>,
): typeof run {
  const schema = z.object(shape);
  return (bench, input) => run(bench, schema.parse(input));
}

const amountSchema = z.int('Give an amount above zero, and a believable one.').min(1).max(1e8);

/** All that the workbench's page can ask for. The page takes its types from here. */
export const commands = {
  snapshot: command({ token: z.string().nullable() }, (bench, { token }) =>
    takeSnapshot(bench, token),
  ),

  addRider: command({ vehicle: vehicleSchema, withPast: z.boolean() }, ({ db, places }, wish) =>
    addFreshRider(db, places, wish),
  ),

  startSession: command({ accountId: idSchema }, async ({ db }, { accountId }) => ({
    accountId,
    token: await db.transaction((tx) => startSession(tx, accountId)),
  })),

  unlockSignIn: command({}, async ({ db }) => {
    await db.run('UPDATE accounts SET wrong_codes = 0, locked_until = NULL');
    await db.run('DELETE FROM password_attempts');
  }),

  pauseDispatcher: command({ paused: z.boolean() }, async ({ dispatcher }, { paused }) => {
    dispatcher.paused = paused;
  }),

  addOrder: command(
    {
      riderId: idSchema.nullable(),
      near: pointSchema,
      dueInMinutes: z
        .int('Give the due time in whole minutes, from -60 to 1440.')
        .min(-60)
        .max(1440),
      urgent: z.boolean(),
      chilled: z.boolean(),
      pay: amountSchema,
    },
    ({ db, places }, order) => dispatchOrder(db, places, { ...order, series: 'HAND' }),
  ),

  cancelOrder: command({ id: idSchema }, ({ db }, { id }) =>
    db.run("UPDATE orders SET state = 'cancelled' WHERE id = $1", [id]),
  ),

  findWay: command({ token: z.string().nullable(), from: pointSchema }, (bench, { token, from }) =>
    findWay(bench, token, from),
  ),

  obstruct: command(
    { kind: z.enum(['jam', 'closure']), points: z.array(pointSchema).min(2) },
    ({ db }, { kind, points }) => (kind === 'jam' ? jamRoad : closeRoad)(db, points),
  ),

  clearTraffic: command({}, ({ db }) => clearTraffic(db)),

  setFleet: command({ riding: z.boolean() }, async ({ fleet }, { riding }) =>
    fleet.setRiding(riding),
  ),

  credit: command(
    { riderId: idSchema, type: z.enum(['tip', 'bonus']), amount: amountSchema },
    ({ db }, { riderId, type, amount }) =>
      db.run(
        `INSERT INTO transactions (platform_ref, rider_id, type, amount, order_id)
         VALUES ($1, $2, $3, $4, (
           SELECT id FROM orders WHERE rider_id = $2 AND state = 'delivered' AND $3 = 'tip'
            ORDER BY ended_at DESC LIMIT 1
         ))`,
        [randomUUID(), riderId, type, amount],
      ),
  ),

  setPayoutMode: command(
    { mode: z.enum(['pay', 'fail', 'hang']) },
    async ({ payouts }, { mode }) => {
      payouts.mode = mode;
    },
  ),
};

export type Commands = typeof commands;
