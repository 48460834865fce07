import type { Network, ServerLink } from './connection';
import type { LocationService } from './location';
import type { Notifications } from './notifications';
import type { Camera, PhotoFiles } from './photos';
import type { Keychain, KeyValueStorage } from './storage';
import type { Clock, Haptics, KeepAwake, Lifecycle, Links, Speech } from './system';

/** The services that work with no screen mounted. The store runs on these alone. */
export interface PhoneServices {
  server: ServerLink;
  network: Network;
  storage: KeyValueStorage;
  keychain: Keychain;
  clock: Clock;
  /** A random UUID. */
  newId: () => string;
  lifecycle: Lifecycle;
  location: LocationService;
  camera: Camera;
  photos: PhotoFiles;
  notifications: Notifications;
  links: Links;
  speech: Speech;
  haptics: Haptics;
  keepAwake: KeepAwake;
}
