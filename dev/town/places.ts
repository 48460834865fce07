import type { Point, Zone } from '@pannier/domain';

export interface Address extends Point {
  address: string;
  /** The district. */
  area: string;
}

export interface Store extends Address {
  name: string;
}

/** Where the demo's orders come from and go to. */
export interface Places {
  zone: Zone;
  /** Nearest the zone's centre first. */
  stores: Store[];
  addresses: Address[];
}
