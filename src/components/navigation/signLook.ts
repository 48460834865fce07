import { type TextColor, useScheme } from '@/src/components/ui';

/** The look of a road sign. At night a card of the bright accent would dazzle. */
export function useSignLook(): { ground: string; color: TextColor } {
  return useScheme() === 'dark'
    ? { ground: 'border border-line bg-accent-soft', color: 'ink' }
    : { ground: 'border border-accent bg-accent', color: 'onAccent' };
}
