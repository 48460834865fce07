import * as z from 'zod';

import { textSchema } from '../common/fields';

/** `PUT /me/device`: the phone's own APNs or FCM token. */
export const deviceSchema = z.object({
  platform: z.enum(['ios', 'android']),
  token: textSchema(2048).min(1),
});
export type Device = z.infer<typeof deviceSchema>;

export type CustomerPushKind = 'en_route' | 'approaching' | 'delivered' | 'rider_waiting';
export type RiderPushKind =
  'offer' | 'order_cancelled' | 'set_offline' | 'support_reply' | 'earnings';
export type PushKind = CustomerPushKind | RiderPushKind;

export const APP_SCHEME = 'pannier';

/** The link that opens a screen of the rider app, such as `orders/<id>`. */
export function appLink(path: string): string {
  return `${APP_SCHEME}://${path}`;
}
