import AsyncStorage from '@react-native-async-storage/async-storage';

import { network } from '@/src/device/network';
import type { AppServices } from '@/src/services';

import { browserMap } from '../map';
import { cuttableLink, cuttableNetwork } from './connection';
import { location } from './location';
import { notifications } from './notifications';
import { camera, photos } from './photos';
import * as system from './system';

/** The real adapters that work in a browser, and a stand-in for each of the others. */
export function browserServices(serverUrl: string): AppServices {
  return {
    ...system,
    server: cuttableLink(serverUrl),
    network: cuttableNetwork(network),
    storage: AsyncStorage,
    newId: () => crypto.randomUUID(),
    Map: browserMap(serverUrl),
    location,
    camera,
    photos,
    notifications,
  };
}
