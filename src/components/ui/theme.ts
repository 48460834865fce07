import { createContext, useContext } from 'react';

import { type Palette, palettes, type Scheme } from '@/src/design-system';

export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

/** Colours as values, for what takes no class: icons, maps and animated views. */
export function usePalette(): Palette {
  return palettes[useScheme()];
}
