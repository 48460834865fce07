import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppRoot } from '@/src/AppRoot';
import { secureServerUrl } from '@/src/config/serverUrl';
import { deviceServices } from '@/src/device';
import { startRuntime } from '@/src/store';

// The splash stays up until the app knows who is signed in.
void preventAutoHideAsync();

const serverUrl = secureServerUrl(Constants.expoConfig?.extra?.serverUrl);

// Started here and not in a component, since the system also runs the app with no screen.
const runtime = startRuntime(deviceServices(serverUrl));

registerRootComponent(() => <AppRoot runtime={runtime} />);
