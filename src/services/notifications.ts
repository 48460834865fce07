import type { Device } from '@pannier/domain';

import type { Permission } from './permission';
import type { Stop } from './subscription';

export interface NotificationTap {
  /** The same for one notification, however often the system reports its tap. */
  id: string;
  /** An app link, such as `pannier://orders/<id>`. */
  url: string;
}

export interface OfferRing extends NotificationTap {
  title: string;
  body: string;
}

export interface Notifications {
  permission(): Promise<Permission>;
  ask(): Promise<void>;
  /** This phone's APNs or FCM token. Rejects where the build or the phone has no push. */
  device(): Promise<Device>;
  onDeviceChange(listener: (device: Device) => void): Stop;
  /** Also reports the tap that started the app. */
  onTap(listener: (tap: NotificationTap) => void): Stop;
  /** Shows an offer with its ring, as its push would. */
  ring(offer: OfferRing): Promise<void>;
  dismiss(id: string): Promise<void>;
  /** Clears the pushes that the system shows, too. */
  dismissAll(): Promise<void>;
}
