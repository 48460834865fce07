import * as z from 'zod';

import { riderSchema } from '../accounts/rider';
import { idSchema, instantSchema, pointSchema } from '../common/fields';
import { payoutSchema } from '../money/payout';
import { orderSchema, orderStateSchema, timelineEntrySchema } from '../orders/order';
import { agentActionKindSchema } from './actions';
import { inboxTicketSchema } from './inbox';

const sightingSchema = pointSchema.extend({ at: instantSchema });
export type Sighting = z.infer<typeof sightingSchema>;

const evidenceSchema = z.object({
  at: instantSchema,
  note: z.string().nullable(),
  photoId: idSchema.nullable(),
});

/** An order as agents see it. The PIN stays with the customer, who must read it out. */
const caseOrderSchema = orderSchema
  .pick({
    id: true,
    platformRef: true,
    state: true,
    riderId: true,
    storeName: true,
    storeAddress: true,
    storeLat: true,
    storeLng: true,
    dropAddress: true,
    dropLat: true,
    dropLng: true,
    customerFirstName: true,
    notes: true,
    items: true,
    urgent: true,
    dueAt: true,
    basePay: true,
    currency: true,
  })
  .extend({
    customerPhone: z.string().nullable(),
    customerErasedAt: instantSchema.nullable(),
    events: z.array(timelineEntrySchema.extend({ note: z.string().nullable() })),
    proof: evidenceSchema.extend({ byPin: z.boolean() }).nullable(),
    /** Steps that this rider took but the server turned down. */
    refusedWork: z.array(evidenceSchema.extend({ id: idSchema, state: orderStateSchema })),
    rating: z.object({ stars: z.number(), feedback: z.string().nullable() }).nullable(),
    /** What this rider has been credited for it so far, adjustments included. */
    paid: z.number(),
  });
export type CaseOrder = z.infer<typeof caseOrderSchema>;

const auditEntrySchema = z.object({
  id: z.number(),
  kind: agentActionKindSchema,
  agentName: z.string(),
  orderRef: z.string().nullable(),
  amount: z.number().nullable(),
  reason: z.string().nullable(),
  at: instantSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

/** `GET /agent/tickets/:id`: all that stands beside a thread. */
export const caseFileSchema = z.object({
  ticket: inboxTicketSchema,
  /** An erased rider has no phone number. */
  rider: riderSchema.extend({ phone: z.string().nullable() }),
  balance: z.number(),
  /** The payout that the ticket is about. The provider knows it by its id. */
  payout: payoutSchema.omit({ currency: true, settledAt: true }).nullable(),
  /** The rider's latest position. Agents see it only until the ticket is closed. */
  position: sightingSchema.nullable(),
  /** The position that came with an emergency alert. */
  alertPosition: sightingSchema.nullable(),
  /** The ticket's order first, then any that the rider carries or that an agent acted on here. */
  orders: z.array(caseOrderSchema),
  trail: z.array(auditEntrySchema),
  otherTickets: z.array(inboxTicketSchema),
});
export type CaseFile = z.infer<typeof caseFileSchema>;
