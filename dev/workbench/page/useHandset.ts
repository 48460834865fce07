import { useEffect, useState } from 'react';

import { handset, type HandsetState } from '../../handset';

export function useHandset<Part extends keyof HandsetState>(part: Part): HandsetState[Part] {
  const [value, setValue] = useState(() => handset.get(part));
  useEffect(() => handset.watch(part, setValue), [part]);
  return value;
}
