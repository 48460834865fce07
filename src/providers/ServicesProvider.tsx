import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { Provider } from 'react-redux';

import type { AppServices } from '@/src/services';
import type { Runtime } from '@/src/store';

const ServicesContext = createContext<AppServices | null>(null);

export interface ServicesProviderProps {
  runtime: Runtime<AppServices>;
  children: ReactNode;
}

/** Gives screens the store and the services that the entry started it with. */
export function ServicesProvider({ runtime, children }: ServicesProviderProps): ReactElement {
  return (
    <ServicesContext value={runtime.services}>
      <Provider store={runtime.store}>{children}</Provider>
    </ServicesContext>
  );
}

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesProvider above it.');
  return services;
}
