import { useState } from 'react';

import { useServices } from '@/src/providers/ServicesProvider';

export interface Dialler {
  dial: (phoneNumber: string) => void;
  /** The number that the phone could not open a dialler for. */
  undialled: string | undefined;
}

export function useDialler(): Dialler {
  const { links } = useServices();
  const [undialled, setUndialled] = useState<string>();
  const dial = (phoneNumber: string): void => {
    setUndialled(undefined);
    links.dial(phoneNumber).catch(() => setUndialled(phoneNumber));
  };
  return { dial, undialled };
}
