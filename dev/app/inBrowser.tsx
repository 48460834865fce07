import { registerRootComponent } from 'expo';

import { AppRoot } from '@/src/AppRoot';
import { openSession, permissionsExplained, startRuntime } from '@/src/store';

import { handset } from '../handset';
import { browserServices } from './standIns';

const runtime = startRuntime(browserServices(`${window.location.origin}/api`));

async function skipSignIn(): Promise<void> {
  const session = handset.get('startSignedIn');
  if (!session) return;
  await runtime.ready;
  runtime.store.dispatch(permissionsExplained());
  await runtime.store.dispatch(openSession(session));
  handset.set('startSignedIn', null);
}

void skipSignIn().then(() => registerRootComponent(() => <AppRoot runtime={runtime} />));
