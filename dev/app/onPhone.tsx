import { registerRootComponent } from 'expo';

import { AppRoot } from '@/src/AppRoot';
import { deviceServices } from '@/src/device';
import { startRuntime } from '@/src/store';

const serverUrl = process.env.EXPO_PUBLIC_DEV_SERVER_URL;
if (!serverUrl) throw new Error('To serve a phone, run: npm run dev -- --phone');

// The real adapters. Unlike the production entry, this one lets them use plain HTTP.
const runtime = startRuntime(deviceServices(serverUrl));
registerRootComponent(() => <AppRoot runtime={runtime} />);
