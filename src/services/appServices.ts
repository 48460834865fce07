import type { MapComponent } from './map';
import type { PhoneServices } from './phoneServices';

/** Everything that the app needs from outside. An entry hands it in. */
export interface AppServices extends PhoneServices {
  Map: MapComponent;
}
