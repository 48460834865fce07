import * as z from 'zod';

import { idSchema, instantSchema, pointSchema } from '../common/fields';

export const vehicleSchema = z.enum(['bike', 'motorbike', 'car']);
export type Vehicle = z.infer<typeof vehicleSchema>;

export const VEHICLE_LABELS: Record<Vehicle, string> = {
  bike: 'Bike',
  motorbike: 'Motorbike',
  car: 'Car',
};

const zoneSchema = z.object({
  id: z.string(),
  name: z.string(),
  center: pointSchema,
  radiusKm: z.number(),
  timezone: z.string(),
  currency: z.string(),
  country: z.string(),
  emergencyNumber: z.string(),
});
export type Zone = z.infer<typeof zoneSchema>;

export const riderSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  phone: z.string(),
  email: z.string().nullable(),
  vehicleType: vehicleSchema,
  status: z.enum(['offline', 'online', 'busy']),
  /** The Online switch. A busy rider may have it off, which means "no more offers". */
  onDuty: z.boolean(),
  /** When the server switched a silent rider off; cleared by their next use of the switch. */
  setOfflineAt: instantSchema.nullable(),
  zoneId: z.string(),
  zone: zoneSchema,
  emergencyContactName: z.string().nullable(),
  emergencyContactPhone: z.string().nullable(),
  emergencyDialsFirst: z.enum(['services', 'contact']),
  notifyOffers: z.boolean(),
  notifySupport: z.boolean(),
  notifyEarnings: z.boolean(),
  ratingAvg: z.number().nullable(),
  createdAt: instantSchema,
});
export type Rider = z.infer<typeof riderSchema>;

export const dutySchema = z.object({ status: z.enum(['online', 'offline']) });
export type Duty = z.infer<typeof dutySchema>;
