import './design-system/tailwind.css';

import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesProvider } from '@/src/providers/ServicesProvider';
import type { AppServices } from '@/src/services';
import type { Runtime } from '@/src/store';

const routes = require.context('../app', true, /\.tsx$/);

export interface AppRootProps {
  runtime: Runtime<AppServices>;
}

export function AppRoot({ runtime }: AppRootProps): ReactElement {
  return (
    <ServicesProvider runtime={runtime}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
