import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { AppServices } from '@/src/services';

import { camera } from './camera';
import { haptics, keepAwake, speech } from './feedback';
import { keychain } from './keychain';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { location } from './location';
import { NativeMap } from './map';
import { network } from './network';
import { notifications } from './notifications';
import { photoFiles } from './photoFiles';
import { serverLink } from './serverLink';

export function deviceServices(serverUrl: string): AppServices {
  return {
    server: serverLink(serverUrl),
    network,
    storage: AsyncStorage,
    keychain,
    clock: { nowMs: Date.now },
    newId: randomUUID,
    lifecycle,
    location,
    camera,
    photos: photoFiles,
    notifications,
    links,
    speech,
    haptics,
    keepAwake,
    Map: NativeMap,
  };
}
